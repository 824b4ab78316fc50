import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import SegmentedControl from '../../components/Input/SegmentedControl';
import Card from '../../components/Layout/Card';
import RankLabel from '../../components/Player/RankLabel';
import AppText from '../../components/Text/AppText';
import { formatValue } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import type { TeamListProps } from './types';

const RANK_FIELDS = ['rank', 'totalRank'] as const;

interface PowerRankingsProps extends TeamListProps {
  canSortByTotal: boolean;
}

export default function PowerRankings({
  teams,
  onSelect,
  canSortByTotal,
}: PowerRankingsProps) {
  const { t } = useTranslation();
  const [selectedField, setSelectedField] = useState<'rank' | 'totalRank'>(
    'rank',
  );
  const rankField = canSortByTotal ? selectedField : 'rank';
  const isByTotal = rankField === 'totalRank';
  const describeFigure = (
    label: 'starters' | 'bench' | 'reserves' | 'picks' | 'total',
    value: number,
  ) =>
    t('insights.figure', {
      label: t(`insights.${label}`),
      value: formatValue(value),
    });

  return (
    <Card title={t('insights.powerRankings')} testID="power-rankings">
      {canSortByTotal && (
        <SegmentedControl
          label={t('insights.sortLabel')}
          options={RANK_FIELDS.map(value => ({
            value,
            label: t(`insights.sortBy.${value}`),
          }))}
          value={rankField}
          onChange={setSelectedField}
        />
      )}
      <View className="-mb-2">
        {[...teams]
          .sort((first, second) => first[rankField] - second[rankField])
          .map((team, index) => {
            const tone = team.isMyTeam ? 'gold' : 'primary';
            return (
              <Pressable
                key={team.teamId}
                role="button"
                onPress={() => onSelect(team)}
                className={`flex-row gap-2 border-divider py-2.5 active:opacity-60 ${
                  index > 0 ? 'border-t' : ''
                }`}
              >
                <View className="pt-0.5">
                  <RankLabel rank={team[rankField]} tone={tone} />
                </View>
                <View className="flex-1">
                  <View className="flex-row items-center gap-2">
                    <AppText
                      variant="strong"
                      tone={tone}
                      numberOfLines={1}
                      className="flex-1"
                    >
                      {team.isMyTeam
                        ? t('insights.myTeamName', { team: team.name })
                        : team.name}
                    </AppText>
                    <AppText variant="number" tone={tone}>
                      {formatValue(
                        isByTotal ? team.totalValue : team.starterValue,
                      )}
                    </AppText>
                  </View>
                  <AppText variant="caption" tone="secondary">
                    {joinDetails(
                      describeFigure('bench', team.benchValue),
                      team.reserveValue > 0 &&
                        describeFigure('reserves', team.reserveValue),
                      team.pickValue > 0 &&
                        describeFigure('picks', team.pickValue),
                      isByTotal
                        ? describeFigure('starters', team.starterValue)
                        : describeFigure('total', team.totalValue),
                    )}
                  </AppText>
                </View>
              </Pressable>
            );
          })}
      </View>
    </Card>
  );
}
