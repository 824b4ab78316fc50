import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button/Button';
import IconButton from '../../components/Button/IconButton';
import QueryContent from '../../components/Feedback/QueryContent';
import SegmentedControl from '../../components/Input/SegmentedControl';
import Footer from '../../components/Layout/Footer';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import { useRefreshLeague } from '../../components/League/useRefreshLeague';
import YahooAttribution from '../../components/League/YahooAttribution';
import { formatElapsedTime } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/formatText';
import { getTeamAssetIds } from '../../market/market';
import { useLeagueMarket } from '../../market/useLeagueMarket';
import type { ScreenProps } from '../../navigation/routes';
import { useInsights } from '../../store/api/insightsApi';
import { combineLoadables } from '../../store/api/loadable';
import { createLeagueDraft } from '../../trade/draft';
import { useOpenInBuilder } from '../../trade/useOpenInBuilder';
import IdeasTab from './IdeasTab';
import LeagueBanners from './LeagueBanners';
import MyTeamTab from './MyTeamTab';
import RankingsTab from './RankingsTab';
import StatusMessage from './StatusMessage';

const TABS = { rankings: RankingsTab, myTeam: MyTeamTab, ideas: IdeasTab };
const TAB_NAMES = ['rankings', 'myTeam', 'ideas'] as const;

export default function TeamInsightsScreen({
  navigation,
  route,
}: ScreenProps<'TeamInsights'>) {
  const { t } = useTranslation();
  const { leagueId } = route.params;
  const openInBuilder = useOpenInBuilder();
  const [tabName, setTabName] = useState<keyof typeof TABS>('rankings');
  const marketQuery = useLeagueMarket(leagueId);
  const query = combineLoadables(marketQuery, useInsights(leagueId));
  const league = marketQuery.data?.league;
  const { refresh } = useRefreshLeague(league ?? null);
  const Tab = TABS[tabName];

  return (
    <Screen>
      <ScreenHeader
        title={league?.name ?? t('insights.title')}
        subtitle={
          league &&
          joinDetails(
            t(`format.${league.leagueType}`),
            league.sport === 'NFL'
              ? t(`format.${league.qbFormat}`)
              : league.sport,
            refresh &&
              t('leagues.synced', { time: formatElapsedTime(league.syncedAt) }),
          )
        }
      >
        <IconButton
          icon={Settings2}
          label={t('leagueSettings.title')}
          onPress={() => navigation.navigate('LeagueSettings', { leagueId })}
        />
      </ScreenHeader>
      <View className="px-[17px] pb-2">
        <SegmentedControl
          variant="tabs"
          label={t('insights.title')}
          options={TAB_NAMES.map(value => ({
            value,
            label: t(`insights.tabs.${value}`),
          }))}
          value={tabName}
          onChange={setTabName}
        />
      </View>
      <ScrollContent key={tabName} onRefresh={refresh ?? query.refetch}>
        {query.data && <LeagueBanners market={query.data[0]} />}
        <QueryContent query={query} skeleton="cards" isInline>
          {([market, insights]) =>
            insights.status === 'empty_rosters' ||
            insights.status === 'no_values' ? (
              <StatusMessage status={insights.status} league={market.league} />
            ) : (
              <Tab market={market} insights={insights} />
            )
          }
        </QueryContent>
        <YahooAttribution provider={league?.provider} />
      </ScrollContent>
      {league?.teams.some(team => getTeamAssetIds(team).length > 0) && (
        <Footer>
          <Button
            label={t('builder.title')}
            icon={ArrowLeftRight}
            onPress={() =>
              openInBuilder(league.sport, createLeagueDraft(league))
            }
          />
        </Footer>
      )}
    </Screen>
  );
}
