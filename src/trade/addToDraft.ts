import { t } from '../i18n';
import { findOwner } from '../market/market';
import type { League } from '../store/api/types';
import { MAX_ASSET_COUNT, MAX_TEAM_COUNT } from '../valuation/tradeProblem';
import type { Asset } from '../valuation/types';
import {
  appendAsset,
  createDraftAsset,
  createLeagueDraft,
  createLeagueSide,
  type Draft,
  findAdditionProblem,
} from './draft';

/** The draft with the asset added, or why it was refused, in the user's words. */
export type Addition = { draft: Draft } | { refusal: string };

export function addToSide(
  draft: Draft,
  player: Asset,
  teamKey: string,
): Addition {
  const asset = createDraftAsset(player, teamKey);
  const problem = findAdditionProblem(draft, asset);
  if (problem) {
    const count = MAX_ASSET_COUNT;
    return { refusal: t(`builder.additionProblems.${problem}`, { count }) };
  }
  return {
    draft: { ...draft, assets: appendAsset(draft, asset) },
  };
}

/** Adds `player` from his owner, and brings that team into the trade. */
export function addFromOwner(
  currentDraft: Draft,
  player: Asset,
  league: League,
): Addition {
  const owner = findOwner(league, player.id);
  if (!owner) {
    const names = { name: player.name, league: league.name };
    return { refusal: t('playerCard.notRostered', names) };
  }
  const draft =
    currentDraft.leagueId === league.id
      ? currentDraft
      : createLeagueDraft(league, owner.id);
  if (draft.sides.some(side => side.teamKey === owner.id)) {
    return addToSide(draft, player, owner.id);
  }
  // The owner takes over from partners that give nothing yet.
  const activeSides = draft.sides.filter(
    ({ teamKey }, index) =>
      index === 0 || draft.assets.some(asset => asset.fromTeamKey === teamKey),
  );
  if (activeSides.length === MAX_TEAM_COUNT) {
    return { refusal: t('playerCard.tooManyTeams', { count: MAX_TEAM_COUNT }) };
  }
  const sides = [...activeSides, createLeagueSide(owner)];
  return addToSide({ ...draft, sides }, player, owner.id);
}
