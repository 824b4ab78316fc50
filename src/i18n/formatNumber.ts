import { t } from '.';

const MINUS_SIGN = '−';
// Absorbs binary rounding, so that a gap of exactly 5% does not print as 5.1%.
const GAP_TOLERANCE = 1e-9;

const integerFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 0,
});

function getSign(value: number): string {
  if (value === 0) {
    return '';
  }
  return value > 0 ? '+' : MINUS_SIGN;
}

export function formatValue(value: number): string {
  return integerFormat.format(value);
}

export function formatChange(change: number): string {
  return getSign(change) + formatValue(Math.abs(change));
}

export function formatPercentChange(ratio: number): string {
  return `${getSign(ratio)}${Math.abs(ratio * 100).toFixed(1)}%`;
}

/** Rounds up, so that the figure never contradicts its verdict. */
export function formatGap(gap: number): string {
  const tenths = Math.max(0, Math.ceil(gap * 1000 - GAP_TOLERANCE));
  return `${(tenths / 10).toFixed(1)}%`;
}

export function formatMultiplier(multiplier: number): string {
  return String(Number(multiplier.toFixed(3)));
}

/** Hermes has no `Intl.PluralRules`, which i18next needs for ordinals. */
export function formatOrdinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  const forms = ['other', 'first', 'second', 'third'] as const;
  const form = isTeen ? 'other' : forms[number % 10] ?? 'other';
  return t(`ordinal.${form}`, { number });
}
