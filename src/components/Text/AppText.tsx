import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';

const VARIANT_CLASSES = {
  headline: 'font-headline text-[38px] uppercase leading-[41px]',
  headlineSmall: 'font-headline text-[28px] uppercase leading-[31px]',
  title: 'font-bold text-[20px] leading-[25px]',
  heading: 'font-bold text-[17px] leading-[22px]',
  button: 'font-bold text-[15px] leading-[20px]',
  strong: 'font-semibold text-[14px] leading-[19px]',
  body: 'font-regular text-[14px] leading-[21px]',
  label: 'font-semibold text-[13px] leading-[17px]',
  caption: 'font-regular text-[12px] leading-[17px]',
  fine: 'font-semibold text-[11px] leading-[14px]',
  overline: 'font-bold text-[11px] uppercase leading-[15px] tracking-[0.8px]',
  numberHero: 'font-number text-[52px] leading-[58px]',
  numberLarge: 'font-number text-[28px] leading-[33px]',
  number: 'font-number text-[19px] leading-[23px]',
  numberSmall: 'font-number text-[14px] leading-[17px]',
};

const TONE_CLASSES: Record<Tone, string> = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  inverse: 'text-inverse',
  violet: 'text-violet',
  gold: 'text-gold',
  positive: 'text-positive',
  negative: 'text-negative',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export default function AppText({
  variant = 'body',
  tone = 'primary',
  className = '',
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}
