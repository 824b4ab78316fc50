import { TextInput, View } from 'react-native';

import AppText from '../Text/AppText';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (digits: string) => void;
  isInvalid: boolean;
}

/** Six boxes drawn under one input, so that paste and autofill work. */
export default function CodeInput({
  label,
  value,
  onChange,
  isInvalid,
}: CodeInputProps) {
  const idleClass = isInvalid ? 'border-negative' : 'border-control';
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-14 flex-1 items-center justify-center rounded-xl border ${
              index === value.length
                ? 'border-action bg-action/15'
                : `${idleClass} bg-card`
            }`}
          >
            <AppText variant="numberLarge">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        keyboardAppearance="dark"
        value={value}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        // iOS sends no touches to a view with an opacity under 0.01.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
