import { useTranslation } from 'react-i18next';

import { VERDICT_TONES } from '../../theme/tones';
import type { Verdict } from '../../valuation/types';
import Badge from '../Feedback/Badge';

interface VerdictBadgeProps {
  verdict: Verdict;
  /** Replaces the verdict's name. */
  label?: string;
  className?: string;
}

export default function VerdictBadge({
  verdict,
  label,
  className,
}: VerdictBadgeProps) {
  const { t } = useTranslation();
  return (
    <Badge
      label={label ?? t(`verdict.labels.${verdict}`)}
      tone={VERDICT_TONES[verdict]}
      className={className}
    />
  );
}
