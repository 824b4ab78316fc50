import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { MarketScope } from '../market/market';
import type { IdeaDirection } from '../store/api/insightsApi';
import type { ReportRequest } from '../store/api/reportsApi';
import type { Provider } from '../store/api/types';

export type RouteParameters = {
  Home: undefined;
  TradeBuilder: undefined;
  PlayerSearch: { teamKey: string };
  PlayerCard: { playerId: string; scope: MarketScope; teamKey?: string };
  Rankings: undefined;
  Verdict: undefined;
  History: undefined;
  SavedTrade: { tradeId: string };
  SignIn: undefined;
  Account: undefined;
  Leagues: undefined;
  LeagueImport: { provider: Provider } | undefined;
  ManualLeague: undefined;
  MyTeamPicker: { leagueId: string };
  LeagueSettings: { leagueId: string };
  TeamInsights: { leagueId: string };
  TeamRoster: { leagueId: string; teamId: string };
  RosterEditor: { leagueId: string; teamId: string };
  IdeaAssetPicker: { leagueId: string; direction: IdeaDirection };
  AssetIdeas: { leagueId: string; direction: IdeaDirection; assetId: string };
  /** After a purchase, the user continues to `report`. */
  Paywall: { report?: ReportRequest };
  Report: ReportRequest;
};

export type ScreenProps<Route extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Route>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation();
}
