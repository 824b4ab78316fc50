import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button/Button';
import Footer from '../../components/Layout/Footer';
import AppText from '../../components/Text/AppText';
import VerdictBadge from '../../components/Trade/VerdictBadge';
import VerdictMeter from '../../components/Trade/VerdictMeter';
import { useAppNavigation } from '../../navigation/routes';
import { describeOutcomeSentence } from '../../trade/describeTrade';
import { getSideLabel, type ResolvedDraft } from '../../trade/resolveDraft';
import type { Evaluation } from '../../valuation/types';

interface BuilderFooterProps {
  draft: ResolvedDraft;
  evaluation: Evaluation | null;
}

/** The live meter, or the reason that Evaluate is disabled. */
export default function BuilderFooter({
  draft: { sides, problem },
  evaluation,
}: BuilderFooterProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Footer>
      {problem && (
        <AppText
          aria-live="polite"
          variant="caption"
          tone="secondary"
          className="text-center"
        >
          {t(`builder.problems.${problem.type}`, {
            team:
              'teamKey' in problem ? getSideLabel(sides, problem.teamKey) : '',
            name: 'asset' in problem ? problem.asset.name : '',
          })}
        </AppText>
      )}
      {evaluation && (
        <View className="gap-2">
          <View className="flex-row items-center gap-3">
            <AppText
              aria-live="polite"
              variant="label"
              numberOfLines={2}
              className="flex-1"
            >
              {describeOutcomeSentence({ sides, evaluation })}
            </AppText>
            <VerdictBadge verdict={evaluation.verdict} />
          </View>
          <VerdictMeter outcome={{ sides, evaluation }} />
        </View>
      )}
      <Button
        label={t('builder.evaluate')}
        isDisabled={!evaluation}
        onPress={() => navigation.navigate('Verdict')}
      />
    </Footer>
  );
}
