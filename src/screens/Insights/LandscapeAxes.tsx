import { useTranslation } from 'react-i18next';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';

import type { Point } from '../../components/Chart/separateDots';
import { colors, fonts } from '../../theme/tokens';

export const AXIS_SIZE = 20;

const LABEL_INSET = 8;
const LABEL_STYLE = {
  fontFamily: fonts.regular,
  fontSize: 11,
  fill: colors.secondary,
};
const GUIDE_STYLE = { stroke: colors.control, strokeDasharray: '3 4' };

interface LandscapeAxesProps {
  width: number;
  /** The plot's height, without the axis title below it. */
  height: number;
  /** Where the guides divide the plot into its four named quadrants. */
  median: Point;
}

export default function LandscapeAxes({
  width,
  height,
  median,
}: LandscapeAxesProps) {
  const { t } = useTranslation();
  const left = { x: AXIS_SIZE + LABEL_INSET, textAnchor: 'start' } as const;
  const right = { x: width - LABEL_INSET, textAnchor: 'end' } as const;
  const top = LABEL_INSET + LABEL_STYLE.fontSize;
  const bottom = height - LABEL_INSET;
  const labels = [
    { ...left, y: top, children: t('insights.quadrants.topLeft') },
    { ...right, y: top, children: t('insights.quadrants.topRight') },
    { ...left, y: bottom, children: t('insights.quadrants.bottomLeft') },
    { ...right, y: bottom, children: t('insights.quadrants.bottomRight') },
    {
      x: (AXIS_SIZE + width) / 2,
      y: height + 16,
      children: t('insights.starterValue'),
    },
    {
      x: -height / 2,
      y: LABEL_STYLE.fontSize,
      transform: 'rotate(-90)',
      children: t('insights.benchValue'),
    },
  ];
  return (
    <Svg width={width} height={height + AXIS_SIZE}>
      <Rect
        x={AXIS_SIZE}
        width={width - AXIS_SIZE}
        height={height}
        rx={12}
        fill={colors.row}
      />
      <Line x1={median.x} x2={median.x} y1={0} y2={height} {...GUIDE_STYLE} />
      <Line
        x1={AXIS_SIZE}
        x2={width}
        y1={median.y}
        y2={median.y}
        {...GUIDE_STYLE}
      />
      {labels.map(label => (
        <SvgText
          key={label.children}
          textAnchor="middle"
          {...LABEL_STYLE}
          {...label}
        />
      ))}
    </Svg>
  );
}
