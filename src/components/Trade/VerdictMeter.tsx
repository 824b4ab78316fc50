import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Rect, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '../../theme/tokens';
import { VERDICT_TONES } from '../../theme/tones';
import { describeGap, type Outcome } from '../../trade/describeTrade';
import { FAIR_GAP_PERCENT, VERDICT_LIMITS } from '../../valuation/verdict';
import ChartFrame from '../Chart/ChartFrame';
import { createScale } from '../Chart/createScale';

const FULL_SCALE_PERCENT = 34;
const KNOB_RADIUS = 10;
const TRACK = { y: KNOB_RADIUS - 4, height: 8 };
const SCALE_HEIGHT = 15;

interface VerdictMeterProps {
  outcome: Outcome;
  hasScale?: boolean;
}

/**
 * Two teams pull from the center, and the knob moves toward the winner. With
 * more teams it runs from fair at the left to lopsided at the right.
 */
export default function VerdictMeter({
  outcome: { sides, evaluation },
  hasScale = false,
}: VerdictMeterProps) {
  const { t } = useTranslation();
  const isTwoSided = sides.length === 2;
  const firstTeamNet = evaluation.netByTeam[sides[0]?.teamKey ?? ''] ?? 0;
  const direction = isTwoSided && firstTeamNet > 0 ? -1 : 1;
  const knobPercent =
    direction * Math.min(evaluation.gap * 100, FULL_SCALE_PERCENT);
  const minPercent = isTwoSided ? -FULL_SCALE_PERCENT : 0;
  const marks = VERDICT_LIMITS.flatMap(({ maxGapPercent }) =>
    isTwoSided ? [-maxGapPercent, maxGapPercent] : maxGapPercent,
  );
  const color = colors[VERDICT_TONES[evaluation.verdict]];
  const height = 2 * KNOB_RADIUS + (hasScale ? SCALE_HEIGHT : 0);

  function renderMeter(width: number) {
    const scaleX = createScale(
      [minPercent, FULL_SCALE_PERCENT],
      KNOB_RADIUS,
      width - KNOB_RADIUS,
    );
    const getSpan = (fromPercent: number, toPercent: number) => ({
      ...TRACK,
      x: scaleX(Math.min(fromPercent, toPercent)),
      width: Math.abs(scaleX(toPercent) - scaleX(fromPercent)),
    });
    return (
      <Svg width={width} height={height}>
        <Rect {...TRACK} width={width} rx={4} fill={colors.track} />
        <Rect
          {...getSpan(isTwoSided ? -FAIR_GAP_PERCENT : 0, FAIR_GAP_PERCENT)}
          fill={colors.positive}
          opacity={0.45}
        />
        <Rect {...getSpan(0, knobPercent)} fill={color} />
        {!isTwoSided && (
          <Rect {...TRACK} width={KNOB_RADIUS + 4} rx={4} fill={color} />
        )}
        {marks.map(mark => (
          <Rect
            key={mark}
            {...TRACK}
            x={scaleX(mark) - 1}
            width={2}
            fill={colors.page}
          />
        ))}
        {hasScale &&
          marks.map(mark => (
            <SvgText
              key={mark}
              x={scaleX(mark)}
              y={height - 2}
              textAnchor="middle"
              fontFamily={fonts.number}
              fontSize={12}
              fill={colors.secondary}
            >
              {t('verdict.scaleMark', { percent: Math.abs(mark) })}
            </SvgText>
          ))}
        <Circle
          cx={scaleX(knobPercent)}
          cy={KNOB_RADIUS}
          r={KNOB_RADIUS - 2}
          fill={colors.primary}
          stroke={color}
          strokeWidth={3}
        />
      </Svg>
    );
  }

  return (
    <View accessible role="img" aria-label={describeGap(evaluation)}>
      <ChartFrame height={height}>{renderMeter}</ChartFrame>
    </View>
  );
}
