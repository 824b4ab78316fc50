import type { Schemas } from '../store/api/types';

export type Player = Schemas['Player'];
export type Sport = Player['sport'];
export type LeagueFormat = Schemas['LeagueFormat'];
export type Verdict = Schemas['Evaluation']['verdict'];
export type Rule = Schemas['Reason']['rule'];

/** The fields of a player or draft pick that the rules read. */
export type Asset = Pick<
  Player,
  | 'id'
  | 'name'
  | 'sport'
  | 'position'
  | 'age'
  | 'baseValue'
  | 'dynastyValue'
  | 'rosValue'
>;

export interface TradeAsset<A extends Asset = Asset> {
  player: A;
  fromTeamKey: string;
  toTeamKey: string;
}

export interface Trade<A extends Asset = Asset> {
  format: LeagueFormat;
  teamKeys: string[];
  assets: TradeAsset<A>[];
}

export interface Reason {
  rule: Rule;
  playerId: string | null;
  amount: number;
}

export interface Evaluation {
  receivedByTeam: Record<string, number>;
  givenByTeam: Record<string, number>;
  netByTeam: Record<string, number>;
  /** The largest team gap, from 0 to 1. */
  gap: number;
  verdict: Verdict;
  winnerTeamKey: string | null;
  reasons: Reason[];
}
