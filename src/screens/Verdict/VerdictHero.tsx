import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import HeroCard from '../../components/Layout/HeroCard';
import AppText from '../../components/Text/AppText';
import Headline from '../../components/Text/Headline';
import VerdictBadge from '../../components/Trade/VerdictBadge';
import VerdictMeter from '../../components/Trade/VerdictMeter';
import {
  describeGap,
  describeOutcome,
  type Outcome,
} from '../../trade/describeTrade';

interface VerdictHeroProps {
  outcome: Outcome;
}

export default function VerdictHero({ outcome }: VerdictHeroProps) {
  const { t } = useTranslation();
  const { sides, evaluation } = outcome;
  const [leftLabel, rightLabel] =
    sides.length === 2
      ? sides.map(side => side.label)
      : [t('verdict.labels.fair'), t('verdict.labels.lopsided')];

  return (
    <HeroCard>
      <VerdictBadge
        verdict={evaluation.verdict}
        label={describeGap(evaluation)}
        className="self-start"
      />
      <Headline {...describeOutcome(outcome)} />
      <View className="gap-0.5">
        <VerdictMeter outcome={outcome} hasScale />
        <View className="flex-row justify-between gap-6">
          {[leftLabel, rightLabel].map((label, index) => (
            <AppText
              key={index}
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              className="shrink"
            >
              {label}
            </AppText>
          ))}
        </View>
      </View>
    </HeroCard>
  );
}
