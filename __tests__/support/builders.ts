import { buildMarket, type Market } from '../../src/market/market';
import type {
  Account,
  AiRequest,
  Insights,
  League,
  PlayerList,
  SavedTrade,
  Team,
  TeamInsights,
  TokenPair,
  TradeSnapshot,
} from '../../src/store/api/types';
import { createSnapshot } from '../../src/trade/createSnapshot';
import { createDraftAsset, type Draft } from '../../src/trade/draft';
import { resolveDraft } from '../../src/trade/resolveDraft';
import type { LeagueFormat, Player } from '../../src/valuation/types';

const CREATED_AT = '2026-10-05T12:00:00Z';

/** By default, a format in which no multiplier applies. */
export function buildFormat(
  overrides: Partial<LeagueFormat> = {},
): LeagueFormat {
  return {
    leagueType: 'redraft',
    qbFormat: '1QB',
    ppr: 1,
    tePremium: 0,
    ...overrides,
  };
}

/** The player's `name` is also the default `id`. */
export function buildPlayer(
  name: string,
  baseValue: number,
  overrides: Partial<Player> = {},
): Player {
  return {
    id: name,
    name,
    sport: 'NFL',
    team: 'CIN',
    position: 'WR',
    eligiblePositions: [overrides.position ?? 'WR'],
    age: 25,
    injuryStatus: null,
    baseValue,
    dynastyValue: null,
    rosValue: null,
    overallRank: 0,
    positionRank: 0,
    trend30d: [],
    dynastyTrend30d: [],
    providerIds: {},
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPick(name: string, dynastyValue: number): Player {
  return buildPlayer(name, 0, {
    position: 'PICK',
    team: null,
    age: null,
    dynastyValue,
  });
}

export function buildPlayerList(
  players: Player[],
  updatedAt = new Date().toISOString(),
): PlayerList {
  return { players, updatedAt };
}

export function buildMarketOf(
  players: Player[],
  format = buildFormat(),
  league: League | null = null,
): Market {
  const sport = players[0]?.sport ?? 'NFL';
  return buildMarket(buildPlayerList(players), sport, format, league);
}

/** Team N gives `givenPlayers[N - 1]` to the next team, the last to the first. */
export function buildDraft(
  givenPlayers: Player[][],
  overrides: Partial<Draft> = {},
): Draft {
  const getTeamKey = (index: number) =>
    `team${(index % givenPlayers.length) + 1}`;
  return {
    leagueId: null,
    format: buildFormat(),
    sides: givenPlayers.map((_, index) => ({
      teamKey: getTeamKey(index),
      label: null,
    })),
    assets: givenPlayers.flatMap((players, index) =>
      players.map(player =>
        createDraftAsset(player, getTeamKey(index), getTeamKey(index + 1)),
      ),
    ),
    ...overrides,
  };
}

/** Evaluates the draft that `buildDraft` makes from the same arguments. */
export function buildSnapshot(
  givenPlayers: Player[][],
  overrides: Partial<Draft> = {},
): TradeSnapshot {
  const draft = buildDraft(givenPlayers, overrides);
  const market = buildMarketOf(givenPlayers.flat(), draft.format);
  const snapshot = createSnapshot(resolveDraft(draft, market));
  if (!snapshot) {
    throw new Error('Every element of givenPlayers must hold a player.');
  }
  return snapshot;
}

export function buildSavedTrade(
  givenPlayers: Player[][],
  overrides: Partial<SavedTrade> = {},
): SavedTrade {
  return {
    ...buildSnapshot(givenPlayers),
    id: 'trade-1',
    createdAt: CREATED_AT,
    leagueProvider: null,
    ...overrides,
  };
}

export function buildTokens(overrides: Partial<TokenPair> = {}): TokenPair {
  return {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    userId: '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b',
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: buildTokens().userId,
    email: 'alex@example.com',
    plan: 'free',
    aiUsesInPeriod: 0,
    aiUseLimit: 0,
    periodStart: null,
    periodEnd: null,
    billingAccountId: '7b0c1f52-3d5e-4a7b-9c11-2f6e8d4a90b3',
    ...overrides,
  };
}

export function buildProAccount(overrides: Partial<Account> = {}): Account {
  return buildAccount({
    plan: 'pro_monthly',
    aiUseLimit: 150,
    periodStart: CREATED_AT,
    periodEnd: '2099-02-03T12:00:00',
    ...overrides,
  });
}

export function buildTeam(id: string, name: string, players: Player[]): Team {
  return {
    id,
    name,
    managerName: null,
    playerIds: players.map(player => player.id),
    reservePlayerIds: [],
    pickIds: [],
    wins: 0,
    losses: 0,
    ties: 0,
    powerRank: null,
  };
}

export function buildLeague(
  teams: Team[],
  overrides: Partial<League> = {},
): League {
  return {
    id: 'league-1',
    provider: 'sleeper',
    externalId: '1049732316240723968',
    sport: 'NFL',
    name: 'Sunday Syndicate',
    season: 2026,
    ...buildFormat(),
    detected: { leagueType: true, qbFormat: true, ppr: true, tePremium: true },
    myTeamId: teams[0]?.id ?? null,
    myTeamRank: null,
    teamCount: teams.length,
    isSyncing: false,
    hasSyncFailed: false,
    importedAt: CREATED_AT,
    syncedAt: CREATED_AT,
    slots: [{ label: 'WR', eligiblePositions: ['WR'] }],
    rosterLimit: null,
    teams,
    extraAssets: [],
    ...overrides,
  };
}

function buildTeamInsights(team: Team, index: number): TeamInsights {
  const [starterId = null, ...benchIds] = team.playerIds;
  const starterValue = 9000 - 1000 * index;
  return {
    teamId: team.id,
    rank: index + 1,
    totalRank: index + 1,
    outlook: null,
    starterValue,
    benchValue: 0,
    reserveValue: 0,
    pickValue: 0,
    totalValue: starterValue,
    lineup: [{ label: 'WR', playerId: starterId }],
    benchIds,
    reserveIds: [],
    pickIds: [],
    positions: [],
  };
}

export function buildInsights(
  league: League,
  overrides: Partial<Insights> = {},
): Insights {
  return {
    leagueId: league.id,
    myTeamId: league.myTeamId,
    status: 'no_ideas_found',
    computedAt: CREATED_AT,
    neededPositions: [],
    teams: league.teams.map(buildTeamInsights),
    ideas: [],
    ...overrides,
  };
}

export const REPORT_HEADLINE = 'Go all in this season';
export const REPORT_PITCH = 'You need a receiver, and I can spare one.';

export function buildAiRequest(overrides: Partial<AiRequest> = {}): AiRequest {
  const item = {
    title: 'Call Blitz Brigade',
    text: 'They are deep where you are thin.',
    tag: null,
    teamId: null,
    trade: null,
    pitch: REPORT_PITCH,
  };
  return {
    id: 'request-1',
    kind: 'advisor',
    targetId: 'league-1',
    leagueId: 'league-1',
    status: 'done',
    failureCode: null,
    hasLeagueChanged: false,
    createdAt: CREATED_AT,
    output: {
      headline: REPORT_HEADLINE,
      writer: 'rule_based',
      sections: [{ title: 'Next moves', paragraphs: [], items: [item] }],
    },
    ...overrides,
  };
}
