import Download from 'lucide-react-native/icons/download';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '../../components/Feedback/EmptyState';
import QueryContent from '../../components/Feedback/QueryContent';
import CardRow from '../../components/Layout/CardRow';
import SectionHeader from '../../components/Layout/SectionHeader';
import LeagueRow from '../../components/League/LeagueRow';
import YahooAttribution from '../../components/League/YahooAttribution';
import AppText from '../../components/Text/AppText';
import SavedTradeRow from '../../components/Trade/SavedTradeRow';
import { useAppNavigation } from '../../navigation/routes';
import { useSignedInAction } from '../../navigation/useSignedInAction';
import { useIsSignedIn } from '../../runtime/RuntimeContext';
import { useLeagues } from '../../store/api/leaguesApi';
import { useSavedTrades } from '../../store/api/tradesApi';

const ROW_LIMIT = 5;

/** The user's leagues and recent trades, or what to do when there are none. */
export default function SavedSections() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const leagues = useLeagues();
  const trades = useSavedTrades();
  const openImport = useSignedInAction(() =>
    navigation.navigate('LeagueImport'),
  );

  if (
    !isSignedIn ||
    (leagues.data?.length === 0 && trades.data?.length === 0)
  ) {
    return (
      <View className="rounded-3xl border border-divider bg-card">
        <EmptyState
          icon={Trophy}
          tone="gold"
          title={t('home.emptyTitle')}
          hint={t('home.emptyHint')}
          action={{
            label: t('home.importLeague'),
            onPress: openImport,
            variant: 'violet',
          }}
        />
      </View>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('home.leagues')}
        onSeeAll={() => navigation.navigate('Leagues')}
      />
      <QueryContent query={leagues} skeleton="row" isInline>
        {items =>
          items.length > 0 ? (
            items
              .slice(0, ROW_LIMIT)
              .map(league => <LeagueRow key={league.id} league={league} />)
          ) : (
            <CardRow
              icon={Download}
              title={t('home.importLeague')}
              detail={t('home.importHint')}
              onPress={openImport}
            />
          )
        }
      </QueryContent>
      <SectionHeader
        title={t('home.recentTrades')}
        onSeeAll={() => navigation.navigate('History')}
      />
      <QueryContent query={trades} skeleton="row" isInline>
        {items =>
          items.length > 0 ? (
            items
              .slice(0, ROW_LIMIT)
              .map(trade => <SavedTradeRow key={trade.id} trade={trade} />)
          ) : (
            <AppText tone="secondary">{t('home.noTrades')}</AppText>
          )
        }
      </QueryContent>
      <YahooAttribution
        provider={[
          ...(leagues.data ?? []).map(league => league.provider),
          ...(trades.data ?? [])
            .slice(0, ROW_LIMIT)
            .map(trade => trade.leagueProvider),
        ]}
      />
    </>
  );
}
