import Hourglass from 'lucide-react-native/icons/hourglass';
import {
  type ReactNode,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { prepareSearch } from '../../market/searchAssets';
import {
  isPick,
  PICK_POSITION,
  POSITION_GROUPS,
} from '../../valuation/positions';
import Pill from '../Button/Pill';
import EmptyState from '../Feedback/EmptyState';
import SearchField from '../Input/SearchField';
import PillRow from '../Layout/PillRow';
import SearchResults, { type AssetListProps } from './SearchResults';
import StaleValuesBanner from './StaleValuesBanner';

interface PlayerBrowserProps extends AssetListProps {
  /** Further controls, above the search field. */
  children?: ReactNode;
}

/** A searchable list of assets with a position filter. */
export default function PlayerBrowser({
  children,
  ...listProps
}: PlayerBrowserProps) {
  const { market, assets, onRefresh } = listProps;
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
      <SearchResults {...listProps} query={deferredQuery} position={position} />
    </>
  );
}
