import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '../../components/Feedback/EmptyState';
import QueryContent from '../../components/Feedback/QueryContent';
import SegmentedControl from '../../components/Input/SegmentedControl';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import type { RefreshHandler } from '../../components/Layout/useScrollProps';
import PlayerBrowser from '../../components/Player/PlayerBrowser';
import PlayerRow from '../../components/Player/PlayerRow';
import RankLabel from '../../components/Player/RankLabel';
import { useOpenPlayerCard } from '../../components/Player/useOpenPlayerCard';
import FormatControls from '../../components/Trade/FormatControls';
import FormatPill from '../../components/Trade/FormatPill';
import { listMovers } from '../../market/listMovers';
import type { Market } from '../../market/market';
import { useMarket } from '../../market/useMarket';
import { useAppSelector } from '../../store';
import { selectDraft, selectSport } from '../../store/slices/builderSlice';

const ORDERS = ['top', 'risers', 'fallers'] as const;

export default function RankingsScreen() {
  const { t } = useTranslation();
  const sport = useAppSelector(selectSport);
  const [format, setFormat] = useState(useAppSelector(selectDraft).format);
  const market = useMarket({ sport, format, leagueId: null });

  return (
    <Screen>
      <ScreenHeader
        title={t('rankings.title')}
        subtitle={t('rankings.subtitle', { sport })}
      />
      <View className="-mt-1 flex-row px-5 pb-1">
        <FormatPill sport={sport} format={format}>
          <FormatControls
            sport={sport}
            format={format}
            onChange={changes => setFormat({ ...format, ...changes })}
          />
        </FormatPill>
      </View>
      <QueryContent
        query={market}
        skeleton="search"
        offlineHint={t('players.offlineHint')}
      >
        {data => <RankingsList market={data} onRefresh={market.refetch} />}
      </QueryContent>
    </Screen>
  );
}

interface RankingsListProps {
  market: Market;
  onRefresh: RefreshHandler;
}

function RankingsList({ market, onRefresh }: RankingsListProps) {
  const { t } = useTranslation();
  const openPlayerCard = useOpenPlayerCard(market);
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('top');
  const assets = useMemo(
    () => (order === 'top' ? market.rankedAssets : listMovers(market, order)),
    [market, order],
  );
  return (
    <PlayerBrowser
      market={market}
      assets={assets}
      onRefresh={onRefresh}
      emptyState={
        <EmptyState
          icon={TrendingUp}
          title={t('rankings.noTrendTitle')}
          hint={t('rankings.noTrendHint')}
        />
      }
      renderRow={asset => (
        <PlayerRow
          asset={asset}
          market={market}
          leading={<RankLabel rank={asset.overallRank} />}
          onPress={openPlayerCard}
        />
      )}
    >
      <SegmentedControl
        variant="tabs"
        label={t('rankings.title')}
        options={ORDERS.map(value => ({
          value,
          label: t(`rankings.${value}`),
        }))}
        value={order}
        onChange={setOrder}
      />
    </PlayerBrowser>
  );
}
