import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { type RefreshHandler, useScrollProps } from './useScrollProps';

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: RefreshHandler;
}

export default function ScrollContent({
  children,
  onRefresh,
}: ScrollContentProps) {
  return (
    <ScrollView {...useScrollProps(onRefresh)}>
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}
