import { View } from 'react-native';

import { colors } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';

interface ProgressBarProps {
  /** From 0 to 1. The text beside the bar states the figure. */
  fraction: number;
  tone: Tone;
}

export default function ProgressBar({ fraction, tone }: ProgressBarProps) {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-track">
      <View
        className="h-2 rounded-full"
        style={{
          width: `${Math.min(1, fraction) * 100}%`,
          backgroundColor: colors[tone],
        }}
      />
    </View>
  );
}
