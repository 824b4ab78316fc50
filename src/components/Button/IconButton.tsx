import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { colors } from '../../theme/tokens';

const VARIANTS = {
  outline: { className: 'border border-control', color: colors.primary },
  violet: { className: 'border border-action/60', color: colors.violet },
  plain: { className: '', color: colors.secondary },
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  className?: string;
}

export default function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outline',
  className = '',
}: IconButtonProps) {
  const { className: variantClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-xl active:opacity-60 ${variantClass} ${className}`}
    >
      <Icon size={variant === 'plain' ? 18 : 20} color={color} />
    </Pressable>
  );
}
