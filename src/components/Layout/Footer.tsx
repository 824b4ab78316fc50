import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 14;

interface FooterProps {
  children: ReactNode;
}

/** Holds a screen's main action above the home indicator. */
export default function Footer({ children }: FooterProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-3 border-t border-divider bg-footer px-5 pt-3.5"
      style={{ paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
}
