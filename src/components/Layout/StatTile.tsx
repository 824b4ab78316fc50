import { View } from 'react-native';

import AppText from '../Text/AppText';

interface StatTileProps {
  label: string;
  value: string;
}

/** One figure in a row of tiles. */
export default function StatTile({ label, value }: StatTileProps) {
  return (
    <View
      accessible
      className="flex-auto justify-between gap-0.5 rounded-2xl border border-divider bg-card p-3"
    >
      <AppText variant="overline" tone="secondary">
        {label}
      </AppText>
      <AppText variant="numberLarge" numberOfLines={1}>
        {value}
      </AppText>
    </View>
  );
}
