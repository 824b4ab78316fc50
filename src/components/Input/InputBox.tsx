import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors, MAX_FONT_SCALE } from '../../theme/tokens';

export interface InputBoxProps extends TextInputProps {
  icon?: LucideIcon;
  isInvalid?: boolean;
  /** Content at the right edge. */
  children?: ReactNode;
}

/** A text input in a frame that shows focus and errors. */
export default function InputBox({
  icon: Icon,
  isInvalid = false,
  children,
  ...inputProps
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? 'border-action' : 'border-control';
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-xl border bg-card pl-3.5 pr-1 ${
        isInvalid ? 'border-negative' : focusClass
      }`}
    >
      {Icon && <Icon size={18} color={colors.secondary} />}
      <TextInput
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.violet}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 py-3 font-regular text-[16px] text-primary ${
          inputProps.multiline ? 'min-h-24' : 'min-h-12'
        }`}
        {...inputProps}
      />
      {children}
    </View>
  );
}
