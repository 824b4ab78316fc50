import type { Sport } from '../../valuation/types';

/**
 * A key is `[owner, resource, ...parameters]`. Sign-out removes everything
 * under `user`, and src/storage/queryRecords.ts stores queries by `resource`.
 */
export const queryKeys = {
  allPlayers: ['public', 'players'],
  players: (sport: Sport) => ['public', 'players', sport],
  user: ['user'],
  account: ['user', 'account'],
  trades: ['user', 'trades'],
  leagues: ['user', 'leagues'],
  allLeagueDetails: ['user', 'league'],
  league: (leagueId: string) => ['user', 'league', leagueId],
  allInsights: ['user', 'insights'],
  insights: (leagueId: string) => ['user', 'insights', leagueId],
  /** Results derived from a league that are not stored, such as lineup impact. */
  allAnalyses: ['user', 'analysis'],
  analysis: (...parameters: unknown[]) => ['user', 'analysis', ...parameters],
  yahooStatus: ['user', 'yahoo', 'status'],
  yahooLeagues: ['user', 'yahoo', 'leagues'],
  storePlans: ['public', 'storePlans'],
  allReports: ['user', 'report'],
  report: (kind: string, targetId: string) => [
    'user',
    'report',
    targetId,
    kind,
  ],
} as const;

/** Every query whose result depends on a league's rosters or settings. */
export const LEAGUE_QUERY_KEYS = [
  queryKeys.leagues,
  queryKeys.allLeagueDetails,
  queryKeys.allInsights,
  queryKeys.allAnalyses,
];
