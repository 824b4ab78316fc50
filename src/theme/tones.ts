import type { Verdict } from '../valuation/types';
import { colors, positionColors } from './tokens';

/** The name of a color that has a contrast of 4.5 on its intended surface. */
export type Tone =
  | 'primary'
  | 'secondary'
  | 'inverse'
  | 'violet'
  | 'gold'
  | 'positive'
  | 'negative';

export const VERDICT_TONES: Record<Verdict, Tone> = {
  fair: 'positive',
  slight_edge: 'violet',
  clear_win: 'gold',
  lopsided: 'negative',
};

export function getChangeTone(change: number): Tone {
  if (change === 0) {
    return 'secondary';
  }
  return change > 0 ? 'positive' : 'negative';
}

export function getPositionColor(position: string): string {
  return positionColors[position] ?? colors.secondary;
}

/** Appends `opacity` (0 to 1) to a six-digit hexadecimal `color`. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
