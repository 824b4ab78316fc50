import ReportRow from '../../components/Pro/ReportRow';
import RosterCards from './RosterCards';
import StatusMessage from './StatusMessage';
import TeamSummary from './TeamSummary';
import type { TabProps } from './types';

export default function MyTeamTab({ market, insights }: TabProps) {
  const { league } = market;
  const team = insights.teams.find(({ teamId }) => teamId === league.myTeamId);
  if (!team) {
    return <StatusMessage status="no_team_chosen" league={league} />;
  }
  if (insights.status === 'my_team_empty') {
    return <StatusMessage status={insights.status} league={league} />;
  }
  return (
    <>
      <TeamSummary league={league} team={team}>
        <ReportRow request={{ kind: 'advisor', leagueId: league.id }} />
      </TeamSummary>
      <RosterCards market={market} team={team} />
    </>
  );
}
