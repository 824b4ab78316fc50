import { View } from 'react-native';

import { joinDetails } from '../../i18n/formatText';
import { describeValue } from '../../market/describeAsset';
import AppText from '../Text/AppText';
import PositionBadge from './PositionBadge';

interface AssetLineProps {
  name: string;
  position: string;
  value: number;
  note?: string | false;
}

/** An asset in little space, such as one side of a trade. */
export default function AssetLine({
  name,
  position,
  value,
  note,
}: AssetLineProps) {
  return (
    <View className="flex-row items-center gap-2">
      <PositionBadge position={position} size="small" />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {joinDetails(describeValue(value), note)}
        </AppText>
      </View>
    </View>
  );
}
