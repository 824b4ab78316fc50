import { t } from '../i18n';
import { formatValue } from '../i18n/formatNumber';
import { joinDetails } from '../i18n/formatText';
import { isPick } from '../valuation/positions';
import type { RankedAsset } from '../valuation/rankAssets';
import { findTeam, type Market } from './market';

export function describeValue(value: number): string {
  return value > 0 ? formatValue(value) : t('players.noValue');
}

/** "WR1", or "1B #3" for a position whose code would run into the number. */
export function describePositionRank(asset: RankedAsset): string | null {
  const { player, positionRank } = asset;
  const separator = /\d/.test(player.position) ? ' #' : '';
  return positionRank ? `${player.position}${separator}${positionRank}` : null;
}

/** A player's team and age, or where a pick comes from. */
export function describeAsset(market: Market, { player }: RankedAsset): string {
  if (!isPick(player)) {
    return joinDetails(player.team ?? t('players.freeAgent'), player.age);
  }
  const { league } = market;
  const originalTeamId = league?.extraAssets.find(
    pick => pick.id === player.id,
  )?.originalTeamId;
  const team = league && originalTeamId && findTeam(league, originalTeamId);
  return team
    ? t('players.teamPick', { team: team.name })
    : t('players.draftPick');
}
