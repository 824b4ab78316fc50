import { t } from '../../i18n';
import { formatFullDate } from '../../i18n/formatDate';
import type { Account } from '../../store/api/types';

/** The limit message while a subscriber has no uses left, and otherwise null. */
export function describeLimit(account: Account | undefined): string | null {
  if (!account?.periodEnd || account.plan === 'free') {
    return null;
  }
  const { aiUsesInPeriod, aiUseLimit, periodEnd } = account;
  // After `periodEnd`, only the server knows whether the plan has renewed.
  return aiUsesInPeriod >= aiUseLimit && Date.parse(periodEnd) > Date.now()
    ? t('errors.ai_limit_reached', { date: formatFullDate(periodEnd) })
    : null;
}
