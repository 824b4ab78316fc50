import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Sparkline from '../../components/Chart/Sparkline';
import Badge from '../../components/Feedback/Badge';
import HeroCard from '../../components/Layout/HeroCard';
import PositionBadge from '../../components/Player/PositionBadge';
import AppText from '../../components/Text/AppText';
import { formatDate, formatDay, subtractDays } from '../../i18n/formatDate';
import { formatPercentChange, formatValue } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { describeAsset, describeValue } from '../../market/describeAsset';
import type { Market } from '../../market/market';
import { getChangeTone } from '../../theme/tones';
import { isPick } from '../../valuation/positions';
import type { RankedAsset } from '../../valuation/rankAssets';
import {
  computeValueHistory,
  computeValueTrend,
} from '../../valuation/valueTrend';

interface PlayerHeroProps {
  asset: RankedAsset;
  market: Market;
}

export default function PlayerHero({ asset, market }: PlayerHeroProps) {
  const { t } = useTranslation();
  const { player, adjustedValue } = asset;
  const history = computeValueHistory(player, market.format);
  const trend = computeValueTrend(player, market.format);
  const firstDate = formatDate(
    subtractDays(player.updatedAt, history.length - 1),
  );
  const details = isPick(player)
    ? describeAsset(market, asset)
    : joinDetails(
        player.team ?? t('players.freeAgent'),
        player.age && t('playerCard.age', { age: player.age }),
        player.eligiblePositions.length > 1 &&
          player.eligiblePositions.join('/'),
      );

  return (
    <HeroCard>
      <View className="flex-row items-center gap-3">
        <PositionBadge position={player.position} size="large" />
        <View className="flex-1 items-start gap-0.5">
          <AppText
            role="heading"
            variant="headlineSmall"
            className="self-stretch"
          >
            {player.name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {details}
          </AppText>
        </View>
      </View>
      {player.injuryStatus ? (
        <Badge
          label={t(`injuries.${player.injuryStatus}`, player.injuryStatus)}
          tone="gold"
          className="self-start"
        />
      ) : null}
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <AppText variant={adjustedValue > 0 ? 'numberHero' : 'numberLarge'}>
          {describeValue(adjustedValue)}
        </AppText>
        {trend && (
          <AppText variant="label" tone={getChangeTone(trend.amount)}>
            {t('playerCard.trend', {
              change: formatPercentChange(trend.ratio),
              count: history.length,
            })}
          </AppText>
        )}
      </View>
      {history.length > 1 && history.some(value => value > 0) ? (
        <View>
          <Sparkline
            values={history}
            summary={t('playerCard.trendSummary', {
              first: formatValue(history[0] ?? 0),
              date: firstDate,
              last: formatValue(adjustedValue),
            })}
          />
          <View className="flex-row justify-between">
            {[firstDate, formatDay(player.updatedAt)].map(date => (
              <AppText key={date} variant="caption" tone="secondary">
                {date}
              </AppText>
            ))}
          </View>
        </View>
      ) : (
        <AppText variant="caption" tone="secondary">
          {t('playerCard.noTrend')}
        </AppText>
      )}
    </HeroCard>
  );
}
