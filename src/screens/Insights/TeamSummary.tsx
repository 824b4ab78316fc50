import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ProgressBar from '../../components/Chart/ProgressBar';
import Badge from '../../components/Feedback/Badge';
import Card from '../../components/Layout/Card';
import HeroCard from '../../components/Layout/HeroCard';
import PositionBadge from '../../components/Player/PositionBadge';
import AppText from '../../components/Text/AppText';
import Headline from '../../components/Text/Headline';
import { formatOrdinal, formatValue } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { getTeamName } from '../../market/market';
import type { League, Schemas, TeamInsights } from '../../store/api/types';

const OUTLOOK_TONES = {
  contender: 'positive',
  middle: 'violet',
  rebuilder: 'gold',
} as const;

interface TeamSummaryProps {
  league: League;
  team: TeamInsights;
  /** Shown between the hero card and the position ranks. */
  children?: ReactNode;
}

/** A team's rank, outlook and totals, then its rank at each position. */
export default function TeamSummary({
  league,
  team,
  children,
}: TeamSummaryProps) {
  const { t } = useTranslation();
  const { teamCount } = league;
  const ratedGroups = team.positions.filter(group => group.isRated);
  const figures = [
    { label: t('insights.starters'), value: team.starterValue },
    { label: t('insights.bench'), value: team.benchValue },
    team.pickValue > 0
      ? { label: t('insights.picks'), value: team.pickValue }
      : { label: t('insights.total'), value: team.totalValue },
  ];

  return (
    <>
      <HeroCard>
        {team.outlook && (
          <Badge
            label={t(`insights.outlooks.${team.outlook}`)}
            tone={OUTLOOK_TONES[team.outlook]}
            className="self-start"
          />
        )}
        <Headline
          lead={getTeamName(league, team.teamId)}
          accent={t('leagues.rank', {
            rank: formatOrdinal(team.rank),
            count: teamCount,
          })}
          isAccentOnOwnLine
        />
        <View className="flex-row flex-wrap gap-x-7 gap-y-2">
          {figures.map(({ label, value }) => (
            <View key={label} accessible>
              <AppText variant="overline" tone="secondary">
                {label}
              </AppText>
              <AppText variant="number">{formatValue(value)}</AppText>
            </View>
          ))}
        </View>
      </HeroCard>
      {children}
      {ratedGroups.length > 0 && (
        <Card title={t('insights.positions')} testID="position-ranks">
          {ratedGroups.map(group => (
            <PositionRank
              key={group.position}
              group={group}
              teamCount={teamCount}
            />
          ))}
        </Card>
      )}
    </>
  );
}

interface PositionRankProps {
  group: Schemas['PositionGroup'];
  teamCount: number;
}

function PositionRank({ group, teamCount }: PositionRankProps) {
  const { t } = useTranslation();
  const { position, rank, isStrength, isWeakness, hasDepth } = group;
  const ratedTone = isStrength ? 'positive' : 'negative';
  const tone = isStrength || isWeakness ? ratedTone : 'secondary';
  return (
    <View accessible className="flex-row items-center gap-3">
      <PositionBadge position={position} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-baseline justify-between gap-2">
          <AppText variant="label" tone={tone} className="shrink">
            {joinDetails(
              isStrength && t('insights.strength'),
              isWeakness && t('insights.weakness'),
              !isStrength && !isWeakness && t('insights.average'),
              hasDepth && t('insights.depth'),
            )}
          </AppText>
          <AppText variant="number">{formatOrdinal(rank)}</AppText>
        </View>
        <ProgressBar
          fraction={(teamCount - rank + 1) / teamCount}
          tone={tone}
        />
      </View>
    </View>
  );
}
