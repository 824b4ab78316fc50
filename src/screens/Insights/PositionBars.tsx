import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import StackedBar from '../../components/Chart/StackedBar';
import Card from '../../components/Layout/Card';
import RankLabel from '../../components/Player/RankLabel';
import AppText from '../../components/Text/AppText';
import { formatValue } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { getPositionColor } from '../../theme/tones';
import { PICK_POSITION, POSITION_GROUPS } from '../../valuation/positions';
import type { Sport } from '../../valuation/types';
import type { RankedTeam, TeamListProps } from './types';

interface PositionBarsProps extends TeamListProps {
  sport: Sport;
  hasPicks: boolean;
}

function getPositionValue(team: RankedTeam, position: string): number {
  if (position === PICK_POSITION) {
    return team.pickValue;
  }
  const group = team.positions.find(other => other.position === position);
  return group ? group.starterValue + group.benchValue : 0;
}

/** Each team's starter and bench value at every position, as a stacked bar. */
export default function PositionBars({
  teams,
  onSelect,
  sport,
  hasPicks,
}: PositionBarsProps) {
  const { t } = useTranslation();
  const legend = [
    ...POSITION_GROUPS[sport],
    ...(hasPicks ? [PICK_POSITION] : []),
  ].map(position => ({
    position,
    label: position === PICK_POSITION ? t('insights.picks') : position,
    color: getPositionColor(position),
  }));
  const getSegments = (team: RankedTeam) =>
    legend.map(entry => ({
      ...entry,
      value: getPositionValue(team, entry.position),
    }));
  const maxTotal = Math.max(
    1,
    ...teams.map(team =>
      getSegments(team).reduce((sum, { value }) => sum + value, 0),
    ),
  );

  return (
    <Card title={t('insights.byPosition')} testID="position-bars">
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {legend.map(({ label, color }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View
              className="h-2 w-2 rounded-full"
              style={{ backgroundColor: color }}
            />
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View className="-my-2">
        {teams.map(team => {
          const segments = getSegments(team);
          const tone = team.isMyTeam ? 'gold' : 'primary';
          return (
            <Pressable
              key={team.teamId}
              role="button"
              aria-label={joinDetails(
                team.name,
                ...segments.map(({ label, value }) =>
                  t('insights.figure', { label, value: formatValue(value) }),
                ),
              )}
              onPress={() => onSelect(team)}
              className="min-h-11 flex-row items-center gap-2 active:opacity-60"
            >
              <RankLabel rank={team.rank} tone={tone} />
              <AppText
                variant="caption"
                tone={tone}
                numberOfLines={2}
                className="w-[32%]"
              >
                {team.name}
              </AppText>
              <View className="flex-1">
                <StackedBar segments={segments} maxTotal={maxTotal} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}
