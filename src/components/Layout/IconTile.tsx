import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors } from '../../theme/tokens';
import { applyOpacity, type Tone } from '../../theme/tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export default function IconTile({
  icon: Icon,
  tone = 'violet',
  isLarge = false,
}: IconTileProps) {
  const sizeClass = isLarge ? 'h-16 w-16 rounded-full' : 'h-10 w-10 rounded-xl';
  return (
    <View
      className={`items-center justify-center ${sizeClass}`}
      style={{ backgroundColor: applyOpacity(colors[tone], 0.13) }}
    >
      <Icon size={isLarge ? 28 : 20} color={colors[tone]} />
    </View>
  );
}
