import { formatChange } from '../../i18n/formatNumber';
import { getChangeTone } from '../../theme/tones';
import AppText, { type TextVariant } from './AppText';

interface ChangeTextProps {
  change: number;
  variant?: TextVariant;
}

/** A signed number: green for a gain and red for a loss. */
export default function ChangeText({
  change,
  variant = 'number',
}: ChangeTextProps) {
  return (
    <AppText variant={variant} tone={getChangeTone(change)}>
      {formatChange(change)}
    </AppText>
  );
}
