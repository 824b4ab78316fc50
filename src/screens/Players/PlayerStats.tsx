import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import StatTile from '../../components/Layout/StatTile';
import { formatValue } from '../../i18n/formatNumber';
import { describePositionRank } from '../../market/describeAsset';
import type { Market } from '../../market/market';
import { computeAdjustedValue } from '../../valuation/adjustedValue';
import type { RankedAsset } from '../../valuation/rankAssets';

interface PlayerStatsProps {
  asset: RankedAsset;
  market: Market;
}

/** Ranks, then the rest-of-season value or the other league type's value. */
export default function PlayerStats({
  asset,
  market: { sport, format },
}: PlayerStatsProps) {
  const { t } = useTranslation();
  const { player, overallRank: rank } = asset;
  const noFigure = t('playerCard.noFigure');
  const leagueType = format.leagueType === 'redraft' ? 'dynasty' : 'redraft';
  const comparison =
    sport === 'MLB'
      ? { label: t('playerCard.restOfSeason'), value: player.rosValue }
      : {
          label: t(`format.${leagueType}`),
          value: computeAdjustedValue(player, { ...format, leagueType }),
        };

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <StatTile
        label={t('playerCard.overall')}
        value={rank ? t('playerCard.rank', { rank }) : noFigure}
      />
      <StatTile
        label={t('playerCard.position')}
        value={describePositionRank(asset) ?? noFigure}
      />
      <StatTile
        label={comparison.label}
        value={comparison.value ? formatValue(comparison.value) : noFigure}
      />
    </View>
  );
}
