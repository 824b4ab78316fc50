import type { Evaluation, Verdict } from './types';

export const FAIR_GAP_PERCENT = 5;

/** The largest gap, in percent, that each verdict covers. */
export const VERDICT_LIMITS: { verdict: Verdict; maxGapPercent: number }[] = [
  { verdict: 'fair', maxGapPercent: FAIR_GAP_PERCENT },
  { verdict: 'slight_edge', maxGapPercent: 12 },
  { verdict: 'clear_win', maxGapPercent: 25 },
];

export interface TeamTotals {
  received: number;
  given: number;
}

/** The team's net as a fraction of the larger of its totals, from -1 to 1. */
export function computeSignedGap({ received, given }: TeamTotals): number {
  return received === given
    ? 0
    : (received - given) / Math.max(received, given);
}

/** Compares in integers, so a gap exactly on a limit gets the milder verdict. */
export function classifyGap({ received, given }: TeamTotals): Verdict {
  const limit = VERDICT_LIMITS.find(
    ({ maxGapPercent }) =>
      Math.abs(received - given) * 100 <=
      maxGapPercent * Math.max(received, given),
  );
  return limit?.verdict ?? 'lopsided';
}

/** The teams that share the highest net, in the order of `teamKeys`. */
export function getLeadingTeamKeys(
  teamKeys: string[],
  netByTeam: Evaluation['netByTeam'],
): string[] {
  const highestNet = Math.max(...Object.values(netByTeam));
  return teamKeys.filter(teamKey => netByTeam[teamKey] === highestNet);
}
