import { View } from 'react-native';

import { applyOpacity, getPositionColor } from '../../theme/tones';
import AppText from '../Text/AppText';

const SIZE_CLASSES = {
  small: 'h-7 min-w-7 rounded-lg',
  medium: 'h-10 min-w-10 rounded-xl',
  large: 'h-14 min-w-14 rounded-2xl',
};

interface PositionBadgeProps {
  position: string;
  size?: keyof typeof SIZE_CLASSES;
}

export default function PositionBadge({
  position,
  size = 'medium',
}: PositionBadgeProps) {
  const color = getPositionColor(position);
  return (
    <View
      className={`items-center justify-center px-0.5 ${SIZE_CLASSES[size]}`}
      style={{ backgroundColor: applyOpacity(color, 0.15) }}
    >
      <AppText
        variant={size === 'large' ? 'number' : 'numberSmall'}
        style={{ color }}
      >
        {position}
      </AppText>
    </View>
  );
}
