import { t } from '../../i18n';
import { formatOrdinal, formatValue } from '../../i18n/formatNumber';
import type { Market } from '../../market/market';
import type { Schemas, TradeIdea } from '../../store/api/types';

/** Null unless the change improves the rank. */
function getRankGain(change: Schemas['PositionChange'] | null) {
  return change && change.rankAfter < change.rankBefore
    ? {
        position: change.position,
        before: formatOrdinal(change.rankBefore),
        after: formatOrdinal(change.rankAfter),
      }
    : null;
}

function describePositionGain({ fixedPosition }: TradeIdea): string | null {
  const rankGain = getRankGain(fixedPosition);
  if (rankGain) {
    return t('ideas.fixesRank', rankGain);
  }
  return (
    fixedPosition && t('ideas.fixesValue', { position: fixedPosition.position })
  );
}

/** The position that the idea improves, and whom a gap past fair favors. */
export function describeUserGain(idea: TradeIdea): string {
  const netValue = idea.verdict === 'fair' ? 0 : idea.getValue - idea.giveValue;
  const value = formatValue(Math.abs(netValue));
  const sentences = [
    describePositionGain(idea),
    netValue > 0 && t('ideas.userGainsValue', { value }),
    // Otherwise the partner's reason states the same figure.
    netValue < 0 &&
      idea.partnerReason.kind === 'lineup_gain' &&
      t('ideas.userPaysValue', { value }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describePartnerReason(
  { partnerReason }: TradeIdea,
  market: Market,
): string {
  const { kind, assetId, improvedPosition, netValue, depthPosition } =
    partnerReason;
  const name = market.assetsById.get(assetId)?.player.name ?? '';
  const rankGain = getRankGain(improvedPosition);
  const lineupReason = rankGain
    ? t('ideas.startsAndLifts', { name, ...rankGain })
    : t('ideas.starts', { name });
  const valueReason =
    netValue > 0
      ? t('ideas.gainsValue', { value: formatValue(netValue) })
      : t('ideas.equalValue');
  const sentences = [
    kind === 'lineup_gain' ? lineupReason : valueReason,
    depthPosition && t('ideas.hasDepth', { position: depthPosition }),
  ];
  return sentences.filter(Boolean).join(' ');
}
