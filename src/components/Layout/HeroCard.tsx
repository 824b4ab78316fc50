import type { ReactNode } from 'react';
import { View } from 'react-native';

import Glow from './Glow';

interface HeroCardProps {
  children: ReactNode;
}

export default function HeroCard({ children }: HeroCardProps) {
  return (
    <View className="overflow-hidden rounded-3xl border border-heroBorder bg-hero">
      <Glow />
      <View className="gap-3 p-5">{children}</View>
    </View>
  );
}
