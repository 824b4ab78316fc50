import { describeValue } from '../../market/describeAsset';
import AppText, { type TextVariant } from '../Text/AppText';

interface AssetValueProps {
  value: number;
  variant?: TextVariant;
}

/** A value, or "No value yet" in small print. */
export default function AssetValue({
  value,
  variant = 'number',
}: AssetValueProps) {
  return (
    <AppText
      variant={value > 0 ? variant : 'caption'}
      tone={value > 0 ? 'primary' : 'secondary'}
    >
      {describeValue(value)}
    </AppText>
  );
}
