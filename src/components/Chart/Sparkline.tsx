import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from 'react-native-svg';

import { colors } from '../../theme/tokens';
import ChartFrame from './ChartFrame';
import { createScale } from './createScale';

const HEIGHT = 92;
const INSET = 5;
const FADE_HEIGHT = 20;
// Keeps a change of a fraction of a percent from filling the whole height.
const MIN_MARGIN = 0.03;

interface SparklineProps {
  values: number[];
  /** What a screen reader says in place of the drawing. */
  summary: string;
}

export default function Sparkline({ values, summary }: SparklineProps) {
  const gradientId = useId();
  const lastValue = values.at(-1) ?? 0;
  const minRange = [lastValue * (1 - MIN_MARGIN), lastValue * (1 + MIN_MARGIN)];
  const scaleY = createScale(
    [...values, ...minRange],
    HEIGHT - FADE_HEIGHT,
    INSET,
  );

  return (
    <View accessible role="img" aria-label={summary}>
      <ChartFrame height={HEIGHT}>
        {width => {
          const right = width - INSET;
          const scaleX = createScale([0, values.length - 1], 1, right);
          const points = values
            .map((value, index) => `${scaleX(index)},${scaleY(value)}`)
            .join(' ');
          return (
            <Svg width={width} height={HEIGHT}>
              <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                  <Stop
                    offset="0"
                    stopColor={colors.action}
                    stopOpacity={0.5}
                  />
                  <Stop offset="1" stopColor={colors.action} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              <Polygon
                points={`1,${HEIGHT} ${points} ${right},${HEIGHT}`}
                fill={`url(#${gradientId})`}
              />
              <Polyline
                points={points}
                fill="none"
                stroke={colors.violet}
                strokeWidth={2.5}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
              <Circle
                cx={right}
                cy={scaleY(lastValue)}
                r={4}
                fill={colors.primary}
              />
            </Svg>
          );
        }}
      </ChartFrame>
    </View>
  );
}
