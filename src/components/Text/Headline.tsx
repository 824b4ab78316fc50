import { useIsNarrowScreen } from '../Layout/useIsNarrowScreen';
import AppText from './AppText';

const LONG_TEXT_LENGTH = 30;

interface HeadlineProps {
  lead: string;
  /** Continues `lead` in gold. */
  accent: string;
  isAccentOnOwnLine?: boolean;
}

export default function Headline({
  lead,
  accent,
  isAccentOnOwnLine = false,
}: HeadlineProps) {
  const isCrowded = useIsNarrowScreen() || lead.length > LONG_TEXT_LENGTH;
  const variant = isCrowded ? 'headlineSmall' : 'headline';
  return (
    <AppText role="heading" variant={variant}>
      {lead + (isAccentOnOwnLine ? '\n' : ' ')}
      <AppText variant={variant} tone="gold">
        {/* No-break spaces keep an inline accent from being split. */}
        {isAccentOnOwnLine ? accent : accent.replaceAll(' ', '\u00a0')}
      </AppText>
    </AppText>
  );
}
