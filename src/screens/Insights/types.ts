import type { LeagueMarket } from '../../market/market';
import type { Insights, TeamInsights } from '../../store/api/types';

export interface TabProps {
  market: LeagueMarket;
  insights: Insights;
}

export interface RankedTeam extends TeamInsights {
  name: string;
  isMyTeam: boolean;
}

/** The props of a list or chart of the league's teams. */
export interface TeamListProps {
  teams: RankedTeam[];
  onSelect: (team: RankedTeam) => void;
}
