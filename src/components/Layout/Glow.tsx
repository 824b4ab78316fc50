import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme/tokens';

/** A violet light from the top right corner of its parent. */
export default function Glow() {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="90%" cy="0%" r="80%">
            <Stop offset="0" stopColor={colors.action} stopOpacity={0.45} />
            <Stop offset="1" stopColor={colors.action} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
