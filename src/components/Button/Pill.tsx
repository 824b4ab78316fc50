import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { colors } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import AppText from '../Text/AppText';

interface PillProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  tone?: Tone;
  /** Passing this makes the pill one option of a radio group. */
  isSelected?: boolean;
  className?: string;
}

/** Drawn 36 points tall inside a 44-point touch target. */
export default function Pill({
  label,
  onPress,
  accessibilityLabel,
  icon: Icon,
  trailingIcon: TrailingIcon,
  tone = 'primary',
  isSelected,
  className = '',
}: PillProps) {
  const borderClass = tone === 'gold' ? 'border-gold/60' : 'border-control';
  const surfaceClass = isSelected
    ? 'border-gold bg-gold'
    : `${borderClass} bg-card`;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`py-1 active:opacity-70 ${className}`}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${surfaceClass}`}
      >
        {Icon && <Icon size={15} color={colors[tone]} />}
        <AppText
          variant="label"
          tone={isSelected ? 'inverse' : tone}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={15} color={colors.secondary} />}
      </View>
    </Pressable>
  );
}
