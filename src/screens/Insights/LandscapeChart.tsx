import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Line, Rect, Text as SvgText } from 'react-native-svg';

import ChartFrame from '../../components/Chart/ChartFrame';
import { createScale } from '../../components/Chart/createScale';
import { separateDots } from '../../components/Chart/separateDots';
import Card from '../../components/Layout/Card';
import { colors, fonts } from '../../theme/tokens';
import type { TeamListProps } from './types';

const AXIS_SIZE = 20;
const LABEL_INSET = 8;
// Keeps the dots clear of the corner labels.
const DOT_INSET = { horizontal: 22, vertical: 38 };
const CROWDED_TEAM_COUNT = 16;

const LABEL_STYLE = {
  fontFamily: fonts.regular,
  fontSize: 11,
  fill: colors.secondary,
};
const GUIDE_STYLE = { stroke: colors.control, strokeDasharray: '3 4' };

/** Starter value against bench value. A dot's number is its power rank. */
export default function LandscapeChart({ teams, onSelect }: TeamListProps) {
  const { t } = useTranslation();
  const isCrowded = teams.length > CROWDED_TEAM_COUNT;
  const plotHeight = isCrowded ? 320 : 220;
  const deepestTeam = [...teams].sort(
    (first, second) => second.benchValue - first.benchValue,
  )[0];
  const summary = t('insights.landscapeSummary', {
    strongest: teams[0]?.name ?? '',
    deepest: deepestTeam?.name ?? '',
  });

  return (
    <Card title={t('insights.landscape')} testID="landscape">
      <ChartFrame height={plotHeight + AXIS_SIZE}>
        {width => (
          <>
            <View accessible role="img" aria-label={summary}>
              <Svg width={width} height={plotHeight + AXIS_SIZE}>
                <Plot width={width} height={plotHeight} />
              </Svg>
            </View>
            <Dots
              teams={teams}
              onSelect={onSelect}
              width={width}
              height={plotHeight}
              radius={isCrowded ? 10 : 12}
            />
          </>
        )}
      </ChartFrame>
    </Card>
  );
}

interface Size {
  width: number;
  height: number;
}

function Plot({ width, height }: Size) {
  const { t } = useTranslation();
  const centerX = (AXIS_SIZE + width) / 2;
  const centerY = height / 2;
  const left = { x: AXIS_SIZE + LABEL_INSET, textAnchor: 'start' } as const;
  const right = { x: width - LABEL_INSET, textAnchor: 'end' } as const;
  const top = LABEL_INSET + LABEL_STYLE.fontSize;
  const bottom = height - LABEL_INSET;
  const labels = [
    { ...left, y: top, children: t('insights.quadrants.topLeft') },
    { ...right, y: top, children: t('insights.quadrants.topRight') },
    { ...left, y: bottom, children: t('insights.quadrants.bottomLeft') },
    { ...right, y: bottom, children: t('insights.quadrants.bottomRight') },
    { x: centerX, y: height + 16, children: t('insights.starterValue') },
    {
      x: -centerY,
      y: LABEL_STYLE.fontSize,
      transform: 'rotate(-90)',
      children: t('insights.benchValue'),
    },
  ];
  return (
    <>
      <Rect
        x={AXIS_SIZE}
        width={width - AXIS_SIZE}
        height={height}
        rx={12}
        fill={colors.row}
      />
      <Line x1={centerX} x2={centerX} y1={0} y2={height} {...GUIDE_STYLE} />
      <Line
        x1={AXIS_SIZE}
        x2={width}
        y1={centerY}
        y2={centerY}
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
    </>
  );
}

function Dots({
  teams,
  onSelect,
  width,
  height,
  radius,
}: TeamListProps & Size & { radius: number }) {
  const { t } = useTranslation();
  const bounds = {
    left: AXIS_SIZE + DOT_INSET.horizontal,
    right: width - DOT_INSET.horizontal,
    top: DOT_INSET.vertical,
    bottom: height - DOT_INSET.vertical,
  };
  const scaleX = createScale(
    teams.map(team => team.starterValue),
    bounds.left,
    bounds.right,
  );
  const scaleY = createScale(
    teams.map(team => team.benchValue),
    bounds.bottom,
    bounds.top,
  );
  const diameter = 2 * radius;
  const dots = separateDots(
    teams.map(team => ({
      team,
      x: scaleX(team.starterValue),
      y: scaleY(team.benchValue),
    })),
    diameter,
    bounds,
  );

  return dots.map(({ team, x, y }) => (
    <Pressable
      key={team.teamId}
      role="button"
      aria-label={t('insights.rankedTeam', {
        rank: team.rank,
        team: team.name,
      })}
      hitSlop={radius / 2}
      onPress={() => onSelect(team)}
      className="absolute active:opacity-60"
      style={{ left: x - radius, top: y - radius }}
    >
      <Svg width={diameter} height={diameter}>
        <Circle
          cx={radius}
          cy={radius}
          r={radius}
          fill={team.isMyTeam ? colors.gold : colors.heroBorder}
        />
        <SvgText
          x={radius}
          y={radius + 4}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={11}
          fill={team.isMyTeam ? colors.inverse : colors.primary}
        >
          {team.rank}
        </SvgText>
      </Svg>
    </Pressable>
  ));
}
