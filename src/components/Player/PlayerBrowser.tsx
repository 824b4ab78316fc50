import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Market } from '../../market/market';
import { prepareSearch, searchAssets } from '../../market/searchAssets';
import {
  isPick,
  PICK_POSITION,
  POSITION_GROUPS,
} from '../../valuation/positions';
import type { RankedAsset } from '../../valuation/rankAssets';
import Pill from '../Button/Pill';
import EmptyState from '../Feedback/EmptyState';
import SearchField from '../Input/SearchField';
import List from '../Layout/List';
import PillRow from '../Layout/PillRow';
import type { RefreshHandler } from '../Layout/useScrollProps';
import YahooAttribution from '../League/YahooAttribution';
import StaleValuesBanner from './StaleValuesBanner';

interface PlayerBrowserProps {
  market: Market;
  assets: RankedAsset[];
  renderRow: (asset: RankedAsset) => ReactElement;
  onRefresh: RefreshHandler;
  /** Shown when `assets` itself is empty. */
  emptyState?: ReactElement;
  /** Further controls, above the search field. */
  children?: ReactNode;
}

/** A searchable list of assets with a position filter. */
export default function PlayerBrowser({
  market,
  assets,
  renderRow,
  onRefresh,
  emptyState,
  children,
}: PlayerBrowserProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedPosition, setSelectedPosition] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);

  const filters = useMemo(
    () => [
      { value: null, label: t('players.allPositions') },
      ...POSITION_GROUPS[market.sport].map(value => ({ value, label: value })),
      ...(assets.some(asset => isPick(asset.player))
        ? [{ value: PICK_POSITION, label: t('players.picks') }]
        : []),
    ],
    [assets, market.sport, t],
  );
  // A change of format can remove the selected filter.
  const position =
    filters.find(filter => filter.value === selectedPosition)?.value ?? null;
  const results = useMemo(
    () => searchAssets(assets, { query: deferredQuery, position }),
    [assets, deferredQuery, position],
  );
  useEffect(() => prepareSearch(assets), [assets]);

  if (market.updatedAt === null && assets.length === 0) {
    return (
      <EmptyState
        icon={Hourglass}
        title={t(`players.unavailableTitle.${market.sport}`)}
        hint={t('players.unavailableHint')}
        action={{ label: t('common.retry'), onPress: () => onRefresh() }}
      />
    );
  }
  return (
    <>
      <View className="gap-2 px-5 pb-2">
        {children}
        <SearchField value={query} onChange={setQuery} />
        <PillRow>
          {filters.map(({ value, label }) => (
            <Pill
              key={label}
              label={label}
              isSelected={value === position}
              onPress={() => setSelectedPosition(value)}
            />
          ))}
        </PillRow>
        <StaleValuesBanner updatedAt={market.updatedAt} />
      </View>
      <List
        data={results}
        keyExtractor={asset => asset.player.id}
        renderItem={({ item }) => renderRow(item)}
        scrollResetKey={`${position} ${deferredQuery} ${assets[0]?.player.id}`}
        onRefresh={onRefresh}
        ListFooterComponent={
          <YahooAttribution provider={market.league?.provider} />
        }
        ListEmptyComponent={
          assets.length === 0 ? (
            emptyState
          ) : (
            <EmptyState
              icon={SearchX}
              title={t('players.noMatchTitle')}
              hint={t('players.noMatchHint')}
            />
          )
        }
      />
    </>
  );
}
