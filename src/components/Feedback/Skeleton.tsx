import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** The heights of the blocks that stand in for each kind of content. */
const BLOCK_HEIGHTS = {
  row: [64],
  rows: [64, 64, 64, 64, 64, 64],
  search: [50, 36, 52, 52, 52, 52, 52, 52],
  builder: [36, 220],
  hero: [200, 84, 180],
  cards: [260, 260],
};

export type SkeletonShape = keyof typeof BLOCK_HEIGHTS;

interface SkeletonProps {
  shape: SkeletonShape;
}

export default function Skeleton({ shape }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => {
    const fade = withTiming(0.5, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View
        accessible
        aria-busy
        role="progressbar"
        aria-label={t('common.loading')}
        className="gap-3"
      >
        {BLOCK_HEIGHTS[shape].map((height, index) => (
          <View
            key={index}
            className="justify-center gap-2 rounded-2xl bg-row px-4"
            style={{ height }}
          >
            <View className="h-3 w-1/2 rounded-full bg-track" />
            {height > 50 && (
              <View className="h-2 w-1/3 rounded-full bg-track" />
            )}
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
