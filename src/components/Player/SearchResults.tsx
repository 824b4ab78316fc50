import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Market } from '../../market/market';
import { type AssetFilter, searchAssets } from '../../market/searchAssets';
import type { RankedAsset } from '../../valuation/rankAssets';
import EmptyState from '../Feedback/EmptyState';
import List from '../Layout/List';
import type { RefreshHandler } from '../Layout/useScrollProps';
import YahooAttribution from '../League/YahooAttribution';

export interface AssetListProps {
  market: Market;
  assets: RankedAsset[];
  renderRow: (asset: RankedAsset) => ReactElement;
  onRefresh: RefreshHandler;
  /** Shown when `assets` itself is empty. */
  emptyState?: ReactElement;
}

function SearchResults({
  market,
  assets,
  renderRow,
  onRefresh,
  emptyState,
  query,
  position,
}: AssetListProps & AssetFilter) {
  const { t } = useTranslation();
  const noMatchState = (
    <EmptyState
      icon={SearchX}
      title={t('players.noMatchTitle')}
      hint={t('players.noMatchHint')}
    />
  );
  return (
    <List
      data={searchAssets(assets, { query, position })}
      keyExtractor={asset => asset.player.id}
      renderItem={({ item }) => renderRow(item)}
      scrollResetKey={`${position} ${query} ${assets[0]?.player.id}`}
      onRefresh={onRefresh}
      ListFooterComponent={
        <YahooAttribution provider={market.league?.provider} />
      }
      ListEmptyComponent={assets.length === 0 ? emptyState : noMatchState}
    />
  );
}

// A keystroke then updates the field at once, and the rows in a deferred render.
export default memo(SearchResults);
