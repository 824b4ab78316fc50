import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/formatText';
import { useSignedInAction } from '../../navigation/useSignedInAction';
import { useIsOnline } from '../../runtime/RuntimeContext';
import type { PlanId } from '../../services/billing/types';
import { usePurchase, useRestore } from '../../store/api/billingApi';
import type { Tone } from '../../theme/tones';

interface Notice {
  message: string;
  tone: Tone;
}

interface Checkout {
  purchase: () => void;
  restore: () => void;
  isPending: boolean;
  /** How the last attempt ended, unless it succeeded. */
  notice: Notice | null;
}

const OUTCOME_TONES = {
  cancelled: 'secondary',
  pending: 'violet',
  failed: 'negative',
  offline: 'gold',
  nothing_to_restore: 'secondary',
} as const;

export function useCheckout(planId: PlanId | undefined): Checkout {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const purchase = usePurchase();
  const restore = useRestore();
  const attempt =
    restore.submittedAt > purchase.submittedAt ? restore : purchase;

  function getNotice(): Notice | null {
    const outcome = isOnline ? attempt.data : 'offline';
    if (outcome && outcome !== 'success') {
      return {
        message: t(`paywall.outcomes.${outcome}`),
        tone: OUTCOME_TONES[outcome],
      };
    }
    return (
      attempt.error && {
        message: describeError(attempt.error),
        tone: 'negative',
      }
    );
  }

  return {
    purchase: useSignedInAction(() => planId && purchase.mutate(planId)),
    restore: useSignedInAction(() => restore.mutate()),
    isPending: attempt.isPending,
    notice: getNotice(),
  };
}
