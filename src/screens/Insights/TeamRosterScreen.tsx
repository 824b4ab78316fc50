import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button/Button';
import EmptyState from '../../components/Feedback/EmptyState';
import QueryContent from '../../components/Feedback/QueryContent';
import Footer from '../../components/Layout/Footer';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import { describeTeam } from '../../components/League/describeLeague';
import YahooAttribution from '../../components/League/YahooAttribution';
import { findTeam } from '../../market/market';
import { useLeagueMarket } from '../../market/useLeagueMarket';
import type { ScreenProps } from '../../navigation/routes';
import { useInsights } from '../../store/api/insightsApi';
import { combineLoadables } from '../../store/api/loadable';
import { createLeagueDraft } from '../../trade/draft';
import { useOpenInBuilder } from '../../trade/useOpenInBuilder';
import LeagueBanners from './LeagueBanners';
import RosterCards from './RosterCards';
import TeamSummary from './TeamSummary';

export default function TeamRosterScreen({ route }: ScreenProps<'TeamRoster'>) {
  const { t } = useTranslation();
  const { leagueId, teamId } = route.params;
  const openInBuilder = useOpenInBuilder();
  const marketQuery = useLeagueMarket(leagueId);
  const query = combineLoadables(marketQuery, useInsights(leagueId));
  const team = marketQuery.data && findTeam(marketQuery.data.league, teamId);

  return (
    <Screen>
      <ScreenHeader
        title={team?.name ?? t('insights.title')}
        subtitle={team && describeTeam(team)}
      />
      <QueryContent query={query} skeleton="hero">
        {([market, insights]) => {
          const { league } = market;
          const teamInsights = insights.teams.find(
            other => other.teamId === teamId,
          );
          return teamInsights ? (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <LeagueBanners market={market} />
                <TeamSummary league={league} team={teamInsights} />
                <RosterCards market={market} team={teamInsights} />
                <YahooAttribution provider={league.provider} />
              </ScrollContent>
              <Footer>
                <Button
                  label={t(
                    teamId === league.myTeamId
                      ? 'builder.title'
                      : 'insights.tradeWith',
                  )}
                  icon={ArrowLeftRight}
                  onPress={() =>
                    openInBuilder(
                      league.sport,
                      createLeagueDraft(league, teamId),
                    )
                  }
                />
              </Footer>
            </>
          ) : (
            <EmptyState
              icon={Users}
              title={t('insights.missingTeamTitle')}
              hint={t('insights.missingTeamHint')}
            />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
