import type { components } from './schema';

/** The API's schemas, generated from server/openapi.json. */
export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AiRequest = Schemas['AiRequest'];
export type Insights = Schemas['Insights'];
export type League = Schemas['League'];
export type LeagueSummary = Schemas['LeagueSummary'];
export type PlayerList = Schemas['PlayerList'];
export type Provider = LeagueSummary['provider'];
export type ProviderLeague = Schemas['ProviderLeague'];
export type SavedTrade = Schemas['SavedTrade'];
export type Team = Schemas['Team'];
export type TeamInsights = Schemas['TeamInsights'];
export type TokenPair = Schemas['TokenPair'];
export type TradeIdea = Schemas['TradeIdea'];
export type TradePage = Schemas['TradePage'];

/** An evaluated trade with its names and values, as History stores it. */
export type TradeSnapshot = Omit<
  SavedTrade,
  'id' | 'createdAt' | 'leagueProvider'
>;
