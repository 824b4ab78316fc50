import { View } from 'react-native';

import { colors } from '../../theme/tokens';
import { applyOpacity, type Tone } from '../../theme/tones';
import AppText from '../Text/AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
  className?: string;
}

export default function Badge({ label, tone, className = '' }: BadgeProps) {
  return (
    <View
      className={`rounded-full border px-2 py-0.5 ${className}`}
      style={{
        backgroundColor: applyOpacity(colors[tone], 0.12),
        borderColor: applyOpacity(colors[tone], 0.5),
      }}
    >
      <AppText variant="overline" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
