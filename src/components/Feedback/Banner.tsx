import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors } from '../../theme/tokens';
import { applyOpacity, type Tone } from '../../theme/tones';
import AppText from '../Text/AppText';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  className?: string;
}

export default function Banner({
  icon: Icon,
  message,
  tone = 'gold',
  className = '',
}: BannerProps) {
  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row items-center gap-2.5 rounded-xl px-3 py-2.5 ${className}`}
      style={{ backgroundColor: applyOpacity(colors[tone], 0.15) }}
    >
      <Icon size={16} color={colors[tone]} />
      <AppText variant="caption" tone={tone} className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
