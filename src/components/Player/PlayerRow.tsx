import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatPercentChange } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import {
  describeAsset,
  describePositionRank,
} from '../../market/describeAsset';
import type { Market } from '../../market/market';
import { getChangeTone } from '../../theme/tones';
import type { RankedAsset } from '../../valuation/rankAssets';
import { computeValueTrend } from '../../valuation/valueTrend';
import AppText from '../Text/AppText';
import AssetValue from './AssetValue';
import PositionBadge from './PositionBadge';

interface PlayerRowProps {
  asset: RankedAsset;
  market: Market;
  onPress: (asset: RankedAsset) => void;
  /** Precedes the position: a rank or a lineup slot. */
  leading?: ReactNode;
  /** A third line, such as the player's owner. */
  note?: string;
  /** A separate control at the right edge. */
  children?: ReactNode;
}

export default function PlayerRow({
  asset,
  market,
  onPress,
  leading,
  note,
  children,
}: PlayerRowProps) {
  const { player, adjustedValue } = asset;
  const trend = computeValueTrend(player, market.format);
  const details = joinDetails(
    describeAsset(market, asset),
    describePositionRank(asset),
  );
  return (
    <View className="flex-row items-center border-t border-divider">
      <Pressable
        role="button"
        onPress={() => onPress(asset)}
        className="flex-1 flex-row items-center gap-3 py-2.5 active:opacity-60"
      >
        {leading}
        <PositionBadge position={player.position} />
        <View className="flex-1">
          <AppText variant="strong" numberOfLines={1}>
            {player.name}
          </AppText>
          <View className="flex-row gap-1.5">
            <AppText
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              className="shrink"
            >
              {details}
            </AppText>
            {player.injuryStatus ? (
              <AppText variant="label" tone="gold">
                {player.injuryStatus}
              </AppText>
            ) : null}
          </View>
          {note ? (
            <AppText variant="caption" tone="violet" numberOfLines={1}>
              {note}
            </AppText>
          ) : null}
        </View>
        <View className="items-end">
          <AssetValue value={adjustedValue} />
          {trend && (
            <AppText variant="fine" tone={getChangeTone(trend.amount)}>
              {formatPercentChange(trend.ratio)}
            </AppText>
          )}
        </View>
      </Pressable>
      {children}
    </View>
  );
}
