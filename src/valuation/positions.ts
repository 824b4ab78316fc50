import type { Asset, LeagueFormat, Sport } from './types';

export const PICK_POSITION = 'PICK';

export const POSITION_GROUPS: Record<Sport, string[]> = {
  NFL: ['QB', 'RB', 'WR', 'TE'],
  MLB: ['C', '1B', '2B', '3B', 'SS', 'OF', 'SP', 'RP'],
};

export function isPick(asset: Pick<Asset, 'position'>): boolean {
  return asset.position === PICK_POSITION;
}

export function hasDraftPicks(sport: Sport, format: LeagueFormat): boolean {
  return sport === 'NFL' && format.leagueType !== 'redraft';
}
