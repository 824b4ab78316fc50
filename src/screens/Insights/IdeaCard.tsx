import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../components/Layout/Card';
import AppText from '../../components/Text/AppText';
import ChangeText from '../../components/Text/ChangeText';
import TradeProposal from '../../components/Trade/TradeProposal';
import VerdictBadge from '../../components/Trade/VerdictBadge';
import { formatGap } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { getTeamName, type LeagueMarket } from '../../market/market';
import type { TradeIdea } from '../../store/api/types';
import { describePartnerReason, describeUserGain } from './describeIdea';

interface IdeaCardProps {
  market: LeagueMarket;
  idea: TradeIdea;
}

export default function IdeaCard({ market, idea }: IdeaCardProps) {
  const { t } = useTranslation();
  const team = getTeamName(market.league, idea.partnerTeamId);
  const userGain = describeUserGain(idea);
  const lineupChanges = [
    { label: t('ideas.yourLineup'), change: idea.userImpact.lineupDelta },
    { label: t('ideas.theirLineup'), change: idea.partnerImpact.lineupDelta },
  ];

  return (
    <Card testID="idea-card">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
        <AppText role="heading" variant="button" className="shrink">
          {t('ideas.partner', { team })}
        </AppText>
        <VerdictBadge
          verdict={idea.verdict}
          label={joinDetails(
            t(`verdict.labels.${idea.verdict}`),
            formatGap(idea.gap),
          )}
        />
      </View>
      <TradeProposal market={market} proposal={idea}>
        <View className="flex-row gap-2 px-3">
          {lineupChanges.map(({ label, change }) => (
            <View
              key={label}
              accessible
              className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5"
            >
              <AppText variant="caption" tone="secondary">
                {label}
              </AppText>
              <ChangeText change={change} />
            </View>
          ))}
        </View>
        {userGain ? <AppText>{userGain}</AppText> : null}
        <AppText tone="secondary">
          <AppText variant="strong">{t('ideas.whyAccept')}</AppText>
          {describePartnerReason(idea, market)}
        </AppText>
      </TradeProposal>
    </Card>
  );
}
