import { t } from '../i18n';
import { formatGap, formatMultiplier, formatValue } from '../i18n/formatNumber';
import { describePositionRank } from '../market/describeAsset';
import type { TradeSnapshot } from '../store/api/types';
import {
  AGE_DECLINE_RATES,
  getMultiplier,
  PEAK_AGE,
} from '../valuation/adjustedValue';
import { evaluateTrade } from '../valuation/evaluateTrade';
import type { Evaluation, Reason } from '../valuation/types';
import { FAIR_GAP_PERCENT } from '../valuation/verdict';
import { getSideLabel, type ResolvedDraft } from './resolveDraft';

/** Evaluates `draft` and words its reasons. Null while it is incomplete. */
export function createSnapshot(draft: ResolvedDraft): TradeSnapshot | null {
  const { market, trade } = draft;
  if (!trade) {
    return null;
  }
  const evaluation = evaluateTrade(trade);
  return {
    sport: market.sport,
    leagueId: market.league?.id ?? null,
    format: market.format,
    sides: draft.sides.map(({ teamKey, label }) => ({ teamKey, label })),
    assets: draft.assets.map(asset => ({
      playerId: asset.playerId,
      name: asset.player.name,
      position: asset.player.position,
      team: asset.player.team,
      fromTeamKey: asset.fromTeamKey,
      toTeamKey: asset.toTeamKey ?? '',
      valueAtEval: asset.adjustedValue,
    })),
    evaluation: {
      ...evaluation,
      reasons: evaluation.reasons.map(reason => ({
        ...reason,
        text: describeReason(reason, evaluation, draft),
      })),
    },
  };
}

function describeTotals({ receivedByTeam, gap }: Evaluation): string {
  const totals = Object.values(receivedByTeam);
  const limit = FAIR_GAP_PERCENT;
  return totals.length > 2
    ? t('reasons.multiTeamTotals', { gap: formatGap(gap), limit })
    : t('reasons.twoTeamTotals', {
        higher: formatValue(Math.max(...totals)),
        lower: formatValue(Math.min(...totals)),
        limit,
      });
}

function describeReason(
  { rule, playerId }: Reason,
  evaluation: Evaluation,
  { assets, sides, market: { format } }: ResolvedDraft,
): string {
  const asset = assets.find(other => other.playerId === playerId);
  if (rule === 'value_totals' || !asset) {
    return describeTotals(evaluation);
  }
  const { player } = asset;
  const { name } = player;
  const team = getSideLabel(sides, asset.toTeamKey);

  switch (rule) {
    case 'superflex':
    case 'te_premium':
    case 'ppr': {
      const multiplier = formatMultiplier(getMultiplier(rule, player, format));
      return t(`reasons.${rule}`, { name, multiplier });
    }
    case 'age':
      return t('reasons.age', {
        name,
        age: player.age ?? PEAK_AGE,
        percent: AGE_DECLINE_RATES[format.leagueType] * 100,
        peakAge: PEAK_AGE,
      });
    case 'rest_of_season':
      return t('reasons.rest_of_season', {
        name,
        rosValue: formatValue(player.rosValue ?? 0),
        baseValue: formatValue(player.baseValue),
      });
    case 'best_asset': {
      const rank = describePositionRank(asset);
      return rank
        ? t('reasons.bestRankedAsset', { name, team, rank })
        : t('reasons.best_asset', { name, team });
    }
    case 'consolidation':
    case 'no_value':
      return t(`reasons.${rule}`, { name, team });
  }
}
