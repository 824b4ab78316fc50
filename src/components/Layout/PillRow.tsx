import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface PillRowProps {
  children: ReactNode;
}

/** Pills that scroll sideways through the page's gutters. */
export default function PillRow({ children }: PillRowProps) {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-1.5 px-5">{children}</View>
      </ScrollView>
    </View>
  );
}
