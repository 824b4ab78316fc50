import ReportRow from '../../components/Pro/ReportRow';
import { getTeamName } from '../../market/market';
import { useAppNavigation } from '../../navigation/routes';
import { hasDraftPicks } from '../../valuation/positions';
import LandscapeChart from './LandscapeChart';
import PositionBars from './PositionBars';
import PowerRankings from './PowerRankings';
import type { RankedTeam, TabProps } from './types';

export default function RankingsTab({ market, insights }: TabProps) {
  const navigation = useAppNavigation();
  const { league, sport, format } = market;
  const leagueId = league.id;
  const teams = insights.teams.map(team => ({
    ...team,
    name: getTeamName(league, team.teamId),
    isMyTeam: team.teamId === league.myTeamId,
  }));
  const openRoster = ({ teamId }: RankedTeam) =>
    navigation.navigate('TeamRoster', { leagueId, teamId });

  return (
    <>
      <LandscapeChart teams={teams} onSelect={openRoster} />
      <PowerRankings
        teams={teams}
        onSelect={openRoster}
        canSortByTotal={format.leagueType !== 'redraft'}
      />
      <PositionBars
        teams={teams}
        onSelect={openRoster}
        sport={sport}
        hasPicks={hasDraftPicks(sport, format)}
      />
      <ReportRow request={{ kind: 'overview', leagueId }} />
    </>
  );
}
