import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { colors } from '../../theme/tokens';
import TitledText from '../Text/TitledText';

interface OptionRowProps {
  label: string;
  onPress: () => void;
  detail?: string;
  isSelected?: boolean;
  /** Content at the right edge. */
  children?: ReactNode;
}

/** One choice of a radio group. */
export default function OptionRow({
  label,
  onPress,
  detail,
  isSelected = false,
  children,
}: OptionRowProps) {
  const Icon = isSelected ? CircleCheck : Circle;
  const surfaceClass = isSelected
    ? 'border-action bg-action/15'
    : 'border-divider bg-row';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-2xl border px-4 py-3 active:opacity-80 ${surfaceClass}`}
    >
      <Icon size={20} color={isSelected ? colors.violet : colors.secondary} />
      <TitledText title={label} detail={detail} />
      {children}
    </Pressable>
  );
}
