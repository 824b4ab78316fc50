import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import AppText from '../Text/AppText';

const VARIANTS = {
  primary: { className: 'bg-action', tone: 'primary' },
  secondary: { className: 'border border-control', tone: 'primary' },
  violet: { className: 'border border-action/60', tone: 'violet' },
  gold: { className: 'border border-gold/60', tone: 'gold' },
  destructive: { className: 'bg-destructive', tone: 'primary' },
} satisfies Record<string, { className: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isPending = false,
  className = '',
}: ButtonProps) {
  const { className: variantClass, tone } = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11' : 'min-h-[50px]';
  const stateClass = isDisabled ? 'opacity-40' : 'active:opacity-80';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full px-4 py-2 ${sizeClass} ${variantClass} ${stateClass} ${className}`}
    >
      {isPending ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        <>
          {Icon && <Icon size={18} color={colors[tone]} />}
          <AppText
            variant={isCompact ? 'strong' : 'button'}
            tone={tone}
            className="shrink text-center"
          >
            {label}
          </AppText>
        </>
      )}
    </Pressable>
  );
}
