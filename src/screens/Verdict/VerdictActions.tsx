import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button/Button';
import IconButton from '../../components/Button/IconButton';
import { useToast } from '../../components/Feedback/useToast';
import Footer from '../../components/Layout/Footer';
import { useIsNarrowScreen } from '../../components/Layout/useIsNarrowScreen';
import { useAppNavigation } from '../../navigation/routes';
import { useSignedInAction } from '../../navigation/useSignedInAction';
import { useUserId } from '../../runtime/RuntimeContext';
import { useSavedTrades, useSaveTrade } from '../../store/api/tradesApi';
import type { TradeSnapshot } from '../../store/api/types';
import { createTradeId } from '../../trade/createTradeId';
import type { BalancingChange } from '../../valuation/findBalancingAssets';
import BreakdownButton from './BreakdownButton';

interface VerdictActionsProps {
  trade: TradeSnapshot;
  changes: BalancingChange[];
}

export default function VerdictActions({
  trade,
  changes,
}: VerdictActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const userId = useUserId();
  const saveTrade = useSaveTrade();
  // Without a user there is no ID yet, and Save leads to sign-in first.
  const tradeId = useMemo(
    () => (userId ? createTradeId(trade, userId) : ''),
    [trade, userId],
  );
  const isSaved = useSavedTrades().data?.some(saved => saved.id === tradeId);

  const isNarrow = useIsNarrowScreen();
  const editProps = {
    label: t('verdict.edit'),
    onPress: () => navigation.goBack(),
  };

  const save = useSignedInAction(() =>
    saveTrade.mutate(
      { ...trade, id: tradeId },
      {
        onSuccess: () => toast.showSuccess(t('verdict.savedToast')),
        onError: toast.showError,
      },
    ),
  );

  return (
    <Footer>
      <View className="flex-row gap-2">
        {isNarrow ? (
          <IconButton
            icon={PencilLine}
            {...editProps}
            className="self-center"
          />
        ) : (
          <Button variant="secondary" {...editProps} />
        )}
        <BreakdownButton trade={trade} changes={changes} />
        {isSaved ? (
          <Button
            label={t('verdict.saved')}
            icon={isNarrow ? undefined : Check}
            variant="violet"
            onPress={() => navigation.navigate('History')}
          />
        ) : (
          <Button
            label={t('common.save')}
            isPending={saveTrade.isPending}
            onPress={save}
            className="min-w-20"
          />
        )}
      </View>
    </Footer>
  );
}
