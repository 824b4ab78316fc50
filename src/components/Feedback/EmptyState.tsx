import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '../../theme/tones';
import Button, { type ButtonProps } from '../Button/Button';
import IconTile from '../Layout/IconTile';
import AppText from '../Text/AppText';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'isPending'>;
}

/** Says why there is no content and what to do next. */
export default function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
}: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-6 py-8">
      <IconTile icon={icon} tone={tone} isLarge />
      <AppText role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {hint}
      </AppText>
      {action && <Button {...action} isCompact className="mt-3 min-w-40" />}
    </View>
  );
}
