import { computeAdjustedValue } from './adjustedValue';
import type { LeagueFormat, Player } from './types';

/** The adjusted value `daysAgo` days before the last update. */
function computePastValue(
  player: Player,
  format: LeagueFormat,
  daysAgo: number,
): number {
  // In a baseball season `trend30d` follows the rest-of-season value.
  const pastPlayer = {
    ...player,
    baseValue: player.trend30d.at(-1 - daysAgo) ?? 0,
    dynastyValue: player.dynastyTrend30d.at(-1 - daysAgo) ?? null,
    rosValue: null,
  };
  return computeAdjustedValue(pastPlayer, format);
}

function countTrendDays(player: Player): number {
  return Math.max(player.trend30d.length, player.dynastyTrend30d.length);
}

/** One adjusted value per day, oldest first. */
export function computeValueHistory(
  player: Player,
  format: LeagueFormat,
): number[] {
  const dayCount = countTrendDays(player);
  return Array.from({ length: dayCount }, (_, index) =>
    computePastValue(player, format, dayCount - 1 - index),
  );
}

export interface ValueTrend {
  amount: number;
  /** `amount` as a fraction of the oldest value. */
  ratio: number;
}

/** The change over the stored days, or null when there is nothing to compare. */
export function computeValueTrend(
  player: Player,
  format: LeagueFormat,
): ValueTrend | null {
  const dayCount = countTrendDays(player);
  const oldestValue =
    dayCount < 2 ? 0 : computePastValue(player, format, dayCount - 1);
  if (oldestValue === 0) {
    return null;
  }
  const amount = computeAdjustedValue(player, format) - oldestValue;
  return { amount, ratio: amount / oldestValue };
}
