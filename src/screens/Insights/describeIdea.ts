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

export function describeUserGain({ fixedPosition }: TradeIdea): string | null {
  const rankGain = getRankGain(fixedPosition);
  if (rankGain) {
    return t('ideas.fixesRank', rankGain);
  }
  return (
    fixedPosition && t('ideas.fixesValue', { position: fixedPosition.position })
  );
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
