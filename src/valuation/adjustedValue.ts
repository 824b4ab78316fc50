import type { Asset, LeagueFormat } from './types';

export type MultiplierRule = 'superflex' | 'te_premium' | 'ppr' | 'age';

export interface ValueAdjustment {
  rule: MultiplierRule;
  multiplier: number;
  /** The change in the rounded value that this multiplier caused. */
  amount: number;
}

export interface ValueBreakdown {
  unadjustedValue: number;
  adjustments: ValueAdjustment[];
  adjustedValue: number;
}

export const PEAK_AGE = 28;
export const AGE_DECLINE_RATES = { dynasty: 0.04, keeper: 0.02, redraft: 0 };

const MULTIPLIER_ORDER: MultiplierRule[] = [
  'superflex',
  'te_premium',
  'ppr',
  'age',
];

function roundValue(value: number): number {
  return Math.floor(value + 0.5);
}

function getUnadjustedValue(asset: Asset, format: LeagueFormat): number {
  if (asset.sport === 'MLB') {
    return asset.rosValue ?? asset.baseValue;
  }
  const dynastyValue = asset.dynastyValue ?? asset.baseValue;
  switch (format.leagueType) {
    case 'redraft':
      return asset.baseValue;
    case 'dynasty':
      return dynastyValue;
    case 'keeper':
      return (asset.baseValue + dynastyValue) / 2;
  }
}

/** Returns 1 when `rule` does not apply to `asset` in `format`. */
export function getMultiplier(
  rule: MultiplierRule,
  { position, age }: Asset,
  format: LeagueFormat,
): number {
  switch (rule) {
    case 'superflex':
      return position === 'QB' && format.qbFormat === 'SF' ? 1.6 : 1;
    case 'te_premium':
      return position === 'TE' ? 1 + 0.5 * format.tePremium : 1;
    case 'ppr':
      if (position === 'WR' || position === 'TE') {
        return 1 - 0.08 * (1 - format.ppr);
      }
      return position === 'RB' ? 1 + 0.1 * (1 - format.ppr) : 1;
    case 'age': {
      const yearsPastPeak = Math.max(0, (age ?? 0) - PEAK_AGE);
      const declineRate = AGE_DECLINE_RATES[format.leagueType];
      return Math.max(0, 1 - declineRate * yearsPastPeak);
    }
  }
}

/** The adjustments' amounts sum to `adjustedValue - unadjustedValue`. */
export function computeValueBreakdown(
  asset: Asset,
  format: LeagueFormat,
): ValueBreakdown {
  let exactValue = getUnadjustedValue(asset, format);
  const unadjustedValue = roundValue(exactValue);
  const adjustments: ValueAdjustment[] = [];
  for (const rule of MULTIPLIER_ORDER) {
    const multiplier = getMultiplier(rule, asset, format);
    if (multiplier !== 1) {
      const previousValue = roundValue(exactValue);
      exactValue *= multiplier;
      const amount = roundValue(exactValue) - previousValue;
      if (amount !== 0) {
        adjustments.push({ rule, multiplier, amount });
      }
    }
  }
  return {
    unadjustedValue,
    adjustments,
    adjustedValue: roundValue(exactValue),
  };
}

export function computeAdjustedValue(
  asset: Asset,
  format: LeagueFormat,
): number {
  return computeValueBreakdown(asset, format).adjustedValue;
}
