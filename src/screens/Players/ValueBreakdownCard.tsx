import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Layout/Card';
import DetailRow from '../../components/Layout/DetailRow';
import AppText from '../../components/Text/AppText';
import ChangeText from '../../components/Text/ChangeText';
import { RULE_ICONS } from '../../components/Trade/ruleIcons';
import { formatMultiplier, formatValue } from '../../i18n/formatNumber';
import {
  AGE_DECLINE_RATES,
  computeValueBreakdown,
  PEAK_AGE,
} from '../../valuation/adjustedValue';
import type { LeagueFormat, Player } from '../../valuation/types';

interface ValueBreakdownCardProps {
  player: Player;
  format: LeagueFormat;
}

export default function ValueBreakdownCard({
  player,
  format,
}: ValueBreakdownCardProps) {
  const { t } = useTranslation();
  const { unadjustedValue, adjustments } = computeValueBreakdown(
    player,
    format,
  );
  const baseballBasis =
    player.rosValue === null ? 'fullSeason' : 'restOfSeason';
  const basis = player.sport === 'MLB' ? baseballBasis : format.leagueType;

  return (
    <Card label={t('playerCard.breakdown')} testID="value-breakdown">
      <DetailRow
        icon={ChartColumn}
        title={t('playerCard.baseValue')}
        detail={
          unadjustedValue > 0
            ? t(`playerCard.baseDetail.${basis}`)
            : t('playerCard.noValueHint')
        }
      >
        <AppText variant="number">{formatValue(unadjustedValue)}</AppText>
      </DetailRow>
      {adjustments.map(({ rule, multiplier, amount }) => (
        <DetailRow
          key={rule}
          icon={RULE_ICONS[rule]}
          title={t('playerCard.multiplier', {
            rule: t(`rules.${rule}`),
            multiplier: formatMultiplier(multiplier),
          })}
          detail={t(`playerCard.multiplierDetail.${rule}`, {
            percent: AGE_DECLINE_RATES[format.leagueType] * 100,
            peakAge: PEAK_AGE,
          })}
        >
          <ChangeText change={amount} />
        </DetailRow>
      ))}
    </Card>
  );
}
