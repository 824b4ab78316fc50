import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';

import ChartFrame from '../../components/Chart/ChartFrame';
import { createScale } from '../../components/Chart/createScale';
import { type Point, separateDots } from '../../components/Chart/separateDots';
import Card from '../../components/Layout/Card';
import { colors, fonts } from '../../theme/tokens';
import LandscapeAxes, { AXIS_SIZE } from './LandscapeAxes';
import type { RankedTeam, TeamListProps } from './types';

// Keeps the dots clear of the corner labels.
const DOT_INSET = { horizontal: 22, vertical: 38 };
const CROWDED_TEAM_COUNT = 16;

function getMedian(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (
    ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2
  );
}

/** Starter value against bench value. A dot's number is its power rank. */
export default function LandscapeChart({ teams, onSelect }: TeamListProps) {
  const { t } = useTranslation();
  const isCrowded = teams.length > CROWDED_TEAM_COUNT;
  const height = isCrowded ? 320 : 220;
  const radius = isCrowded ? 10 : 12;
  const starterValues = teams.map(team => team.starterValue);
  const benchValues = teams.map(team => team.benchValue);
  const summary = t('insights.landscapeSummary', {
    strongest: teams[0]?.name ?? '',
    deepest: teams[benchValues.indexOf(Math.max(...benchValues))]?.name ?? '',
  });

  function renderChart(width: number) {
    const bounds = {
      left: AXIS_SIZE + DOT_INSET.horizontal,
      right: width - DOT_INSET.horizontal,
      top: DOT_INSET.vertical,
      bottom: height - DOT_INSET.vertical,
    };
    const scaleX = createScale(starterValues, bounds.left, bounds.right);
    const scaleY = createScale(benchValues, bounds.bottom, bounds.top);
    const dots = separateDots(
      teams.map(team => ({
        team,
        x: scaleX(team.starterValue),
        y: scaleY(team.benchValue),
      })),
      2 * radius,
      bounds,
    );
    const median = {
      x: scaleX(getMedian(starterValues)),
      y: scaleY(getMedian(benchValues)),
    };
    return (
      <>
        <View accessible role="img" aria-label={summary}>
          <LandscapeAxes width={width} height={height} median={median} />
        </View>
        {dots.map(dot => (
          <TeamDot
            key={dot.team.teamId}
            {...dot}
            radius={radius}
            onSelect={onSelect}
          />
        ))}
      </>
    );
  }

  return (
    <Card title={t('insights.landscape')} testID="landscape">
      <ChartFrame height={height + AXIS_SIZE}>{renderChart}</ChartFrame>
    </Card>
  );
}

interface TeamDotProps extends Point {
  team: RankedTeam;
  radius: number;
  onSelect: TeamListProps['onSelect'];
}

function TeamDot({ team, x, y, radius, onSelect }: TeamDotProps) {
  const { t } = useTranslation();
  return (
    <Pressable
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
      <Svg width={2 * radius} height={2 * radius}>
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
  );
}
