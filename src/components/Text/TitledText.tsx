import { View } from 'react-native';

import AppText from './AppText';

interface TitledTextProps {
  title: string;
  detail?: string;
}

/** The middle of a row: a title over an optional line of detail. */
export default function TitledText({ title, detail }: TitledTextProps) {
  return (
    <View className="flex-1 gap-0.5">
      <AppText variant="strong">{title}</AppText>
      {detail ? (
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}
