import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Layout/Card';
import DetailRow from '../../components/Layout/DetailRow';
import StaleValuesBanner from '../../components/Player/StaleValuesBanner';
import AppText from '../../components/Text/AppText';
import ChangeText from '../../components/Text/ChangeText';
import VerdictBadge from '../../components/Trade/VerdictBadge';
import { formatGap, formatValue } from '../../i18n/formatNumber';
import { formatList, joinDetails } from '../../i18n/formatText';
import { buildMarket } from '../../market/market';
import { usePlayers } from '../../store/api/playersApi';
import type { League, SavedTrade } from '../../store/api/types';
import { describeOutcomeSentence } from '../../trade/describeTrade';
import { revalueTrade } from '../../trade/revalueTrade';

interface ThenAndNowCardProps {
  trade: SavedTrade;
  league: League | null;
}

/** How each side's value has moved since the trade was saved. */
export default function ThenAndNowCard({ trade, league }: ThenAndNowCardProps) {
  const { t } = useTranslation();
  const playerList = usePlayers(trade.sport).data;
  const revaluation = useMemo(
    () =>
      playerList &&
      revalueTrade(
        trade,
        buildMarket(playerList, trade.sport, trade.format, league),
      ),
    [playerList, trade, league],
  );
  if (!playerList?.updatedAt || !revaluation) {
    return null;
  }

  const { evaluation, unlistedNames } = revaluation;
  return (
    <Card label={t('history.thenAndNow')} testID="then-and-now">
      {trade.sides.map(({ teamKey, label }) => {
        const savedValue = trade.evaluation.receivedByTeam[teamKey] ?? 0;
        const currentValue = evaluation.receivedByTeam[teamKey] ?? 0;
        return (
          <DetailRow
            key={teamKey}
            title={t('verdict.gets', { team: label })}
            detail={t('history.thenToNow', {
              savedValue: formatValue(savedValue),
              currentValue: formatValue(currentValue),
            })}
          >
            <ChangeText change={currentValue - savedValue} />
          </DetailRow>
        );
      })}
      <DetailRow
        title={t('history.todaysVerdict')}
        detail={joinDetails(
          describeOutcomeSentence({ sides: trade.sides, evaluation }),
          t('verdict.gap', { gap: formatGap(evaluation.gap) }),
        )}
      >
        <VerdictBadge verdict={evaluation.verdict} className="self-start" />
      </DetailRow>
      {unlistedNames.length > 0 && (
        <AppText variant="caption" tone="secondary">
          {t('history.unlisted', {
            count: unlistedNames.length,
            names: formatList(unlistedNames),
          })}
        </AppText>
      )}
      <StaleValuesBanner updatedAt={playerList.updatedAt} />
    </Card>
  );
}
