import { View, type ViewProps } from 'react-native';

import AppText from '../Text/AppText';

interface CardProps extends ViewProps {
  /** A small heading for a card that supports the screen's main content. */
  label?: string;
  title?: string;
}

export default function Card({
  label,
  title,
  children,
  className = '',
  ...viewProps
}: CardProps) {
  return (
    <View
      className={`gap-2.5 rounded-3xl border border-divider bg-card p-4 ${className}`}
      {...viewProps}
    >
      {label ? (
        <AppText role="heading" variant="overline" tone="secondary">
          {label}
        </AppText>
      ) : null}
      {title ? (
        <AppText role="heading" variant="button">
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
