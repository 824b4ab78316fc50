import type { RankedAsset } from '../valuation/rankAssets';
import type { Player } from '../valuation/types';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES_AND_PERIODS = /['’‘`.]/g;
const WORD_SEPARATORS = /[^a-z0-9]+/;

export interface AssetFilter {
  query: string;
  position: string | null;
}

const searchTextByPlayer = new WeakMap<Player, string>();

function splitWords(text: string): string[] {
  const plainText = text.normalize('NFD').replace(COMBINING_MARKS, '');
  return plainText.toLowerCase().split(WORD_SEPARATORS).filter(Boolean);
}

/**
 * Joins the name from each of its words to its end, so that a query matches
 * with or without separators: "A.J. Brown" gives " ajbrown jbrown brown phi".
 */
function getSearchText(player: Player): string {
  let searchText = searchTextByPlayer.get(player);
  if (searchText === undefined) {
    const words = splitWords(player.name);
    const suffixes = words.map((_, index) => words.slice(index).join(''));
    searchText = ` ${suffixes.join(' ')} ${player.team?.toLowerCase() ?? ''}`;
    searchTextByPlayer.set(player, searchText);
  }
  return searchText;
}

/** Builds the search texts ahead of the first keystroke. */
export function prepareSearch(assets: RankedAsset[]): void {
  assets.forEach(asset => getSearchText(asset.player));
}

/** Keeps the assets in which every query word starts a name part or the team. */
export function searchAssets(
  assets: RankedAsset[],
  { query, position }: AssetFilter,
): RankedAsset[] {
  const words = splitWords(query.replace(APOSTROPHES_AND_PERIODS, ''));
  if (words.length === 0 && query.trim() !== '') {
    return [];
  }
  const positionMatches =
    position === null
      ? assets
      : assets.filter(
          ({ player }) =>
            player.position === position ||
            player.eligiblePositions.includes(position),
        );
  return words.reduce((matches, word) => {
    const wordStart = ` ${word}`;
    return matches.filter(({ player }) =>
      getSearchText(player).includes(wordStart),
    );
  }, positionMatches);
}
