import { Pressable } from 'react-native';

import type { Tone } from '../../theme/tones';
import AppText from '../Text/AppText';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  tone?: Tone;
  isDisabled?: boolean;
}

export default function TextButton({
  label,
  onPress,
  accessibilityLabel,
  tone = 'violet',
  isDisabled = false,
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <AppText variant="label" tone={isDisabled ? 'secondary' : tone}>
        {label}
      </AppText>
    </Pressable>
  );
}
