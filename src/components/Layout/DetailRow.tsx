import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '../../theme/tokens';
import TitledText from '../Text/TitledText';

interface DetailRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** The figure at the right edge. */
  children?: ReactNode;
}

/** A row of a card, under a divider. */
export default function DetailRow({
  title,
  detail,
  icon: Icon,
  children,
}: DetailRowProps) {
  return (
    <View className="flex-row gap-3 border-t border-divider pt-2.5">
      {Icon && <Icon size={18} color={colors.violet} />}
      <TitledText title={title} detail={detail} />
      {children}
    </View>
  );
}
