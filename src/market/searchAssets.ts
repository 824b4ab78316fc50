import type { RankedAsset } from '../valuation/rankAssets';
import type { Player } from '../valuation/types';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES_AND_PERIODS = /['’‘`.]/g;
const WORD_SEPARATORS = /[^a-z0-9]+/;

export interface AssetFilter {
  query: string;
  position: string | null;
}

const searchTextsByList = new WeakMap<RankedAsset[], string[]>();

function splitWords(text: string): string[] {
  const plainText = text.normalize('NFD').replace(COMBINING_MARKS, '');
  return plainText.toLowerCase().split(WORD_SEPARATORS).filter(Boolean);
}

/**
 * Joins the name from each of its words to its end, so that a query matches
 * with or without separators, and appends the team and the positions:
 * "A.J. Brown" gives " ajbrown jbrown brown phi|WR|".
 */
function createSearchText(player: Player): string {
  const words = splitWords(player.name);
  const suffixes = words.map((_, index) => words.slice(index).join(''));
  const terms = ['', ...suffixes, player.team?.toLowerCase() ?? ''].join(' ');
  const positions = new Set([player.position, ...player.eligiblePositions]);
  return [terms, ...positions, ''].join('|');
}

/** One array per list, so that a keystroke reads memory in sequence. */
function getSearchTexts(assets: RankedAsset[]): string[] {
  let searchTexts = searchTextsByList.get(assets);
  if (!searchTexts) {
    searchTexts = assets.map(asset => createSearchText(asset.player));
    searchTextsByList.set(assets, searchTexts);
  }
  return searchTexts;
}

/** Builds the search texts ahead of the first keystroke. */
export function prepareSearch(assets: RankedAsset[]): void {
  getSearchTexts(assets);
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
  const searchTexts = getSearchTexts(assets);
  const fragments = [
    ...words.map(word => ` ${word}`),
    ...(position === null ? [] : [`|${position}|`]),
  ];
  return assets.filter((_asset, index) =>
    fragments.every(fragment => searchTexts[index]?.includes(fragment)),
  );
}
