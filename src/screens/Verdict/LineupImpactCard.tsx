import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Skeleton from '../../components/Feedback/Skeleton';
import Card from '../../components/Layout/Card';
import DetailRow from '../../components/Layout/DetailRow';
import AppText from '../../components/Text/AppText';
import ChangeText from '../../components/Text/ChangeText';
import { t as translate } from '../../i18n';
import { formatOrdinal } from '../../i18n/formatNumber';
import { describeError, formatList, joinDetails } from '../../i18n/formatText';
import { getAssets, type Market } from '../../market/market';
import { useIsOnline } from '../../runtime/RuntimeContext';
import { useLineupImpact } from '../../store/api/insightsApi';
import type { Schemas, TradeSnapshot } from '../../store/api/types';
import { getSideLabel } from '../../trade/resolveDraft';

interface LineupImpactCardProps {
  leagueId: string;
  trade: TradeSnapshot;
  market: Market;
}

function describeRankChanges(impact: Schemas['TeamImpact']): string {
  const changes = [
    { ...impact, position: translate('lineupImpact.powerRank') },
    ...impact.positions,
  ]
    .filter(change => change.rankAfter !== change.rankBefore)
    .map(({ position, rankBefore, rankAfter }) =>
      translate('lineupImpact.rankChange', {
        position,
        before: formatOrdinal(rankBefore),
        after: formatOrdinal(rankAfter),
      }),
    );
  return joinDetails(...changes) || translate('lineupImpact.unchanged');
}

/** What a league trade does to each team's best lineup. It needs the server. */
export default function LineupImpactCard({
  leagueId,
  trade,
  market,
}: LineupImpactCardProps) {
  const { t } = useTranslation();
  const { data, error } = useLineupImpact(leagueId, trade);
  if (!useIsOnline() && !data) {
    return null;
  }

  function listWarnings(impact: Schemas['TeamImpact']): string[] {
    const names = formatList(
      getAssets(market, impact.droppedPlayerIds).map(
        asset => asset.player.name,
      ),
    );
    const slots = formatList(impact.emptiedSlotLabels);
    return [
      names && t('lineupImpact.drops', { names }),
      slots && t('lineupImpact.emptied', { slots }),
    ].filter(Boolean);
  }

  return (
    <Card label={t('lineupImpact.title')} testID="lineup-impact">
      {!data && !error && <Skeleton shape="row" />}
      {error ? (
        <AppText variant="caption" tone="secondary">
          {describeError(error)}
        </AppText>
      ) : (
        data?.teams.map(impact => (
          <View key={impact.teamId} className="gap-1">
            <DetailRow
              title={getSideLabel(trade.sides, impact.teamId)}
              detail={describeRankChanges(impact)}
            >
              <ChangeText change={impact.lineupDelta} />
            </DetailRow>
            {listWarnings(impact).map(warning => (
              <AppText key={warning} variant="caption" tone="gold">
                {warning}
              </AppText>
            ))}
          </View>
        ))
      )}
    </Card>
  );
}
