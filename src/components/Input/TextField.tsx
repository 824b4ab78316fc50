import { View } from 'react-native';

import AppText from '../Text/AppText';
import FieldError from './FieldError';
import InputBox, { type InputBoxProps } from './InputBox';

export interface TextFieldProps extends InputBoxProps {
  label: string;
  error?: string | null;
}

export default function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps) {
  return (
    <View className="gap-2">
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
      <FieldError message={error} />
    </View>
  );
}
