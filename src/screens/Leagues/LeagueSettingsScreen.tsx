import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import OfflineBanner from '../../components/Feedback/OfflineBanner';
import QueryContent from '../../components/Feedback/QueryContent';
import { useToast } from '../../components/Feedback/useToast';
import Card from '../../components/Layout/Card';
import CardRow from '../../components/Layout/CardRow';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import { useDisclosure } from '../../components/Layout/useDisclosure';
import DeleteLeagueDialog from '../../components/League/DeleteLeagueDialog';
import { useRefreshLeague } from '../../components/League/useRefreshLeague';
import YahooAttribution from '../../components/League/YahooAttribution';
import AppText from '../../components/Text/AppText';
import FormatControls from '../../components/Trade/FormatControls';
import { formatElapsedTime } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/formatText';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useLeague, useUpdateLeague } from '../../store/api/leaguesApi';
import type { League } from '../../store/api/types';
import { colors } from '../../theme/tokens';
import ManualLeagueSettings from './ManualLeagueSettings';

export default function LeagueSettingsScreen({
  route,
}: ScreenProps<'LeagueSettings'>) {
  const { t } = useTranslation();
  const query = useLeague(route.params.leagueId);
  return (
    <Screen>
      <ScreenHeader
        title={t('leagueSettings.title')}
        subtitle={query.data?.name}
      />
      <QueryContent query={query} skeleton="hero">
        {league => <Settings league={league} />}
      </QueryContent>
    </Screen>
  );
}

function Settings({ league }: { league: League }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const update = useUpdateLeague(league.id);
  const { refresh, isPending: isRefreshing } = useRefreshLeague(league);
  const deleteDialog = useDisclosure();
  const myTeam = league.teams.find(team => team.id === league.myTeamId);

  return (
    <ScrollContent>
      <OfflineBanner />
      <Card label={t('format.title')}>
        <FormatControls
          sport={league.sport}
          format={{ ...league, ...(update.isPending && update.variables) }}
          detected={league.detected}
          onChange={changes =>
            update.mutate(changes, { onError: toast.showError })
          }
        />
        <AppText variant="caption" tone="secondary">
          {t('leagueSettings.formatHint')}
        </AppText>
      </Card>
      <CardRow
        icon={UserRound}
        iconTone="gold"
        title={t('leagueSettings.myTeam')}
        detail={myTeam?.name ?? t('leagueSettings.noTeam')}
        onPress={() =>
          navigation.navigate(
            'MyTeamPicker',
            { leagueId: league.id },
            { pop: true },
          )
        }
      />
      {refresh ? (
        <CardRow
          icon={RefreshCw}
          title={t('leagueSettings.refresh')}
          detail={joinDetails(
            t(`providers.${league.provider}`),
            league.season,
            t('leagues.synced', { time: formatElapsedTime(league.syncedAt) }),
          )}
          onPress={() => !isRefreshing && refresh()}
        >
          {isRefreshing && <ActivityIndicator color={colors.violet} />}
        </CardRow>
      ) : (
        <ManualLeagueSettings league={league} />
      )}
      <CardRow
        icon={Trash}
        iconTone="negative"
        title={t('leagues.delete')}
        onPress={deleteDialog.open}
      />
      <YahooAttribution provider={league.provider} />
      <DeleteLeagueDialog league={league} disclosure={deleteDialog} />
    </ScrollContent>
  );
}
