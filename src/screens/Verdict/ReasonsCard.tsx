import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import TextButton from '../../components/Button/TextButton';
import Card from '../../components/Layout/Card';
import DetailRow from '../../components/Layout/DetailRow';
import AppText from '../../components/Text/AppText';
import ChangeText from '../../components/Text/ChangeText';
import { RULE_ICONS } from '../../components/Trade/ruleIcons';
import { formatValue } from '../../i18n/formatNumber';
import type { Schemas } from '../../store/api/types';

const COLLAPSED_REASON_COUNT = 6;

interface ReasonsCardProps {
  reasons: Schemas['Reason'][];
}

export default function ReasonsCard({ reasons }: ReasonsCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownReasons = isExpanded
    ? reasons
    : reasons.slice(0, COLLAPSED_REASON_COUNT);

  return (
    <Card label={t('verdict.why')} testID="reasons">
      {shownReasons.map(({ rule, playerId, text, amount }) => (
        <DetailRow
          key={`${rule} ${playerId}`}
          icon={RULE_ICONS[rule]}
          title={t(`rules.${rule}`)}
          detail={text}
        >
          {rule === 'value_totals' || rule === 'best_asset' ? (
            <AppText variant="number">{formatValue(amount)}</AppText>
          ) : (
            <ChangeText change={amount} />
          )}
        </DetailRow>
      ))}
      {shownReasons.length < reasons.length && (
        <TextButton
          label={t('common.showAll', { count: reasons.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
