import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Feedback/Badge';
import QueryContent from '../../components/Feedback/QueryContent';
import { useToast } from '../../components/Feedback/useToast';
import CardRow from '../../components/Layout/CardRow';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import SectionHeader from '../../components/Layout/SectionHeader';
import TeamOptions from '../../components/League/TeamOptions';
import YahooAttribution from '../../components/League/YahooAttribution';
import { describeFormat, joinDetails } from '../../i18n/formatText';
import type { ScreenProps } from '../../navigation/routes';
import { useLeague, useUpdateLeague } from '../../store/api/leaguesApi';
import type { Team } from '../../store/api/types';

export default function MyTeamPickerScreen({
  navigation,
  route,
}: ScreenProps<'MyTeamPicker'>) {
  const { t } = useTranslation();
  const { leagueId } = route.params;
  const toast = useToast();
  const query = useLeague(leagueId);
  const {
    mutate: updateLeague,
    isPending,
    variables,
  } = useUpdateLeague(leagueId);

  function selectTeam(team: Team): void {
    updateLeague(
      { myTeamId: team.id },
      {
        onSuccess: () => navigation.popTo('TeamInsights', { leagueId }),
        onError: toast.showError,
      },
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={query.data?.name ?? t('leagueSettings.myTeam')}
        subtitle={
          query.data &&
          joinDetails(
            t(`providers.${query.data.provider}`),
            query.data.season,
            t('leagues.teamCount', { count: query.data.teamCount }),
          )
        }
      />
      <QueryContent query={query} skeleton="rows">
        {league => (
          <ScrollContent>
            <CardRow
              icon={SlidersHorizontal}
              title={describeFormat(league.sport, league)}
              detail={t('leagueSettings.reviewFormat')}
              onPress={() =>
                navigation.navigate('LeagueSettings', { leagueId })
              }
            >
              {Object.values(league.detected).every(Boolean) ? (
                <Badge label={t('format.detected')} tone="positive" />
              ) : undefined}
            </CardRow>
            <SectionHeader title={t('leagueSettings.pickTeamTitle')} />
            <TeamOptions
              teams={league.teams}
              selectedTeamId={isPending ? variables.myTeamId : league.myTeamId}
              onSelect={selectTeam}
            />
            <YahooAttribution provider={league.provider} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
