import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button/Button';
import TextButton from '../../components/Button/TextButton';
import Banner from '../../components/Feedback/Banner';
import QueryContent from '../../components/Feedback/QueryContent';
import { useToast } from '../../components/Feedback/useToast';
import OptionRow from '../../components/Input/OptionRow';
import Footer from '../../components/Layout/Footer';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import LegalLinks from '../../components/Pro/LegalLinks';
import AppText from '../../components/Text/AppText';
import type { ScreenProps } from '../../navigation/routes';
import type { PlanId } from '../../services/billing/types';
import { useAccount } from '../../store/api/accountApi';
import { useStorePlans } from '../../store/api/billingApi';
import ProBenefits from './ProBenefits';
import { useCheckout } from './useCheckout';

const PLAN_ORDER: PlanId[] = ['pro_yearly', 'pro_monthly'];

export default function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { report } = route.params;
  const toast = useToast();
  const isFocused = useIsFocused();
  const isPro = (useAccount().data?.plan ?? 'free') !== 'free';
  const plansQuery = useStorePlans();
  const [selectedId, setSelectedId] = useState<PlanId>();
  const plans = PLAN_ORDER.flatMap(
    id => plansQuery.data?.find(plan => plan.id === id) ?? [],
  );
  const selectedPlan = plans.find(plan => plan.id === selectedId) ?? plans[0];
  const checkout = useCheckout(selectedPlan?.id);

  // Covers a purchase, a restore, a late approval and a subscriber's sign-in.
  useEffect(() => {
    if (isPro && isFocused) {
      toast.showSuccess(t('paywall.welcome'));
      if (report) {
        navigation.replace('Report', report);
      } else {
        navigation.goBack();
      }
    }
  }, [isPro, isFocused, report, navigation, toast, t]);

  return (
    <Screen hasGlow>
      <ScreenHeader>
        <TextButton
          label={t('paywall.restore')}
          isDisabled={checkout.isPending}
          onPress={checkout.restore}
        />
      </ScreenHeader>
      <ScrollContent>
        <ProBenefits />
        <QueryContent query={plansQuery} skeleton="row" isInline>
          {() =>
            plans.map(({ id, displayPrice }) => (
              <OptionRow
                key={id}
                label={t(`paywall.plans.${id}.name`)}
                detail={t(`paywall.plans.${id}.limit`)}
                isSelected={id === selectedPlan?.id}
                onPress={() => setSelectedId(id)}
              >
                <AppText variant="numberLarge">{displayPrice}</AppText>
              </OptionRow>
            ))
          }
        </QueryContent>
      </ScrollContent>
      <Footer>
        {checkout.notice && <Banner icon={CircleAlert} {...checkout.notice} />}
        <Button
          label={t('paywall.continue')}
          isDisabled={!selectedPlan}
          isPending={checkout.isPending}
          onPress={checkout.purchase}
        />
        <View className="-mb-3">
          {selectedPlan && (
            <AppText
              variant="caption"
              tone="secondary"
              className="-mb-1.5 text-center"
            >
              {t(`paywall.plans.${selectedPlan.id}.terms`, {
                price: selectedPlan.displayPrice,
              })}
            </AppText>
          )}
          <LegalLinks />
        </View>
      </Footer>
    </Screen>
  );
}
