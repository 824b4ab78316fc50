import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button/Button';
import ProgressBar from '../../components/Chart/ProgressBar';
import Badge from '../../components/Feedback/Badge';
import { useToast } from '../../components/Feedback/useToast';
import HeroCard from '../../components/Layout/HeroCard';
import { describeLimit } from '../../components/Pro/describeLimit';
import AppText from '../../components/Text/AppText';
import { formatFullDate } from '../../i18n/formatDate';
import { formatValue } from '../../i18n/formatNumber';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../runtime/RuntimeContext';
import type { Account } from '../../store/api/types';

interface PlanCardProps {
  account: Account;
}

export default function PlanCard({ account }: PlanCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFree = account.plan === 'free';
  return (
    <HeroCard>
      <Badge
        label={t(`account.plans.${account.plan}`)}
        tone={isFree ? 'violet' : 'gold'}
        className="self-start"
      />
      <AppText variant="heading">{account.email}</AppText>
      {isFree ? (
        <>
          <AppText tone="secondary">{t('plan.freeHint')}</AppText>
          <Button
            label={t('plan.upgrade')}
            icon={Sparkles}
            variant="gold"
            isCompact
            onPress={() => navigation.navigate('Paywall', {})}
          />
        </>
      ) : (
        <Usage account={account} />
      )}
    </HeroCard>
  );
}

function Usage({ account }: PlanCardProps) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const toast = useToast();
  const { aiUsesInPeriod, aiUseLimit, periodEnd } = account;
  const limitMessage = describeLimit(account);
  return (
    <>
      <View className="gap-2">
        <AppText variant="strong">
          {t('plan.usage', {
            used: formatValue(aiUsesInPeriod),
            limit: formatValue(aiUseLimit),
          })}
        </AppText>
        <ProgressBar
          fraction={aiUsesInPeriod / aiUseLimit}
          tone={limitMessage ? 'negative' : 'gold'}
        />
        <AppText
          variant="caption"
          tone={limitMessage ? 'negative' : 'secondary'}
        >
          {limitMessage ??
            (periodEnd &&
              t('plan.resets', { date: formatFullDate(periodEnd) }))}
        </AppText>
      </View>
      <Button
        label={t('plan.manage')}
        variant="secondary"
        isCompact
        onPress={() => billing.manageSubscription().catch(toast.showError)}
      />
    </>
  );
}
