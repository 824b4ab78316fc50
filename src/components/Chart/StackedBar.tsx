import Svg, { Rect } from 'react-native-svg';

import ChartFrame from './ChartFrame';

const HEIGHT = 14;
const GAP = 2;

interface StackedBarProps {
  segments: { value: number; color: string }[];
  /** The total that fills the whole width. */
  maxTotal: number;
}

export default function StackedBar({ segments, maxTotal }: StackedBarProps) {
  return (
    <ChartFrame height={HEIGHT}>
      {width => {
        const widths = segments.map(({ value }) => (value / maxTotal) * width);
        return (
          <Svg width={width} height={HEIGHT}>
            {segments.map(({ color }, index) => (
              <Rect
                key={color}
                x={widths.slice(0, index).reduce((sum, item) => sum + item, 0)}
                width={Math.max(0, (widths[index] ?? 0) - GAP)}
                height={HEIGHT}
                rx={3}
                fill={color}
              />
            ))}
          </Svg>
        );
      }}
    </ChartFrame>
  );
}
