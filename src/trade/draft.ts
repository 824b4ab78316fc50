import { getLeagueFormat } from '../market/market';
import type { League, Team } from '../store/api/types';
import { isPick } from '../valuation/positions';
import { MAX_ASSET_COUNT } from '../valuation/tradeProblem';
import type { Asset, LeagueFormat } from '../valuation/types';

const COPY_SEPARATOR = '#';

export interface DraftSide {
  teamKey: string;
  /** Null reads as "Team 1", "Team 2" and so on, by the side's index. */
  label: string | null;
}

/** Holds no value: values are looked up each time, so they are never stale. */
export interface DraftAsset {
  playerId: string;
  name: string;
  position: string;
  fromTeamKey: string;
  toTeamKey: string | null;
}

/** A trade under construction. With a league, each `teamKey` is a team's ID. */
export interface Draft {
  leagueId: string | null;
  format: LeagueFormat;
  sides: DraftSide[];
  assets: DraftAsset[];
}

export type AdditionProblem = 'duplicate' | 'too_many_assets';

export function createUnnamedSide(sides: DraftSide[]): DraftSide {
  let number = 1;
  while (sides.some(side => side.teamKey === `team${number}`)) {
    number += 1;
  }
  return { teamKey: `team${number}`, label: null };
}

export function createLeagueSide(team: Team): DraftSide {
  return { teamKey: team.id, label: team.name };
}

export function createEmptyDraft(format: LeagueFormat): Draft {
  const firstSide = createUnnamedSide([]);
  const sides = [firstSide, createUnnamedSide([firstSide])];
  return { leagueId: null, format, sides, assets: [] };
}

/** Starts with the user's team, then the partner or else the next team. */
export function createLeagueDraft(league: League, partnerId?: string): Draft {
  const getPriority = ({ id }: Team) =>
    (id === league.myTeamId ? 2 : 0) + (id === partnerId ? 1 : 0);
  const teams = [...league.teams].sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
  return {
    leagueId: league.id,
    format: getLeagueFormat(league),
    sides: teams.slice(0, 2).map(createLeagueSide),
    assets: [],
  };
}

export function createDraftAsset(
  { id, name, position }: Asset,
  fromTeamKey: string,
  toTeamKey: string | null = null,
): DraftAsset {
  return { playerId: id, name, position, fromTeamKey, toTeamKey };
}

/** The listed asset's ID, also for a further copy of a generic pick. */
export function getSourceId(playerId: string): string {
  return playerId.split(COPY_SEPARATOR)[0] ?? playerId;
}

export function containsAsset(draft: Draft, playerId: string): boolean {
  return draft.assets.some(asset => asset.playerId === playerId);
}

/** Returns the assets with `asset` last, under a copy number if its ID is taken. */
export function appendAsset(draft: Draft, asset: DraftAsset): DraftAsset[] {
  let uniqueId = asset.playerId;
  for (let copy = 2; containsAsset(draft, uniqueId); copy += 1) {
    uniqueId = `${asset.playerId}${COPY_SEPARATOR}${copy}`;
  }
  return [...draft.assets, { ...asset, playerId: uniqueId }];
}

export function findAdditionProblem(
  draft: Draft,
  asset: Pick<DraftAsset, 'playerId' | 'position'>,
): AdditionProblem | null {
  const isGenericPick = draft.leagueId === null && isPick(asset);
  if (containsAsset(draft, asset.playerId) && !isGenericPick) {
    return 'duplicate';
  }
  return draft.assets.length >= MAX_ASSET_COUNT ? 'too_many_assets' : null;
}

/**
 * Drops the assets of teams that left, and repairs recipients: with two teams
 * it is the other team, and otherwise an invalid one becomes null.
 */
export function reconcileAssets({ sides, assets }: Draft): DraftAsset[] {
  const teamKeys = sides.map(side => side.teamKey);
  return assets
    .filter(asset => teamKeys.includes(asset.fromTeamKey))
    .map(asset => {
      const otherKeys = teamKeys.filter(key => key !== asset.fromTeamKey);
      const toTeamKey = otherKeys.find(
        key => otherKeys.length === 1 || key === asset.toTeamKey,
      );
      return { ...asset, toTeamKey: toTeamKey ?? null };
    });
}
