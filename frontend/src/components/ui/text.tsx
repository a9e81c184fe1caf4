import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  colors,
  fonts,
  textStyles,
  type FontWeight,
  type TextVariant,
  type Tone,
} from '@/theme/tokens';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  /** Uses fixed-width digits. Set it on figures, not on prose. */
  isTabular?: boolean;
};

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];
const DISPLAY_VARIANTS: TextVariant[] = ['hero', 'price', 'title'];

export function Text({
  variant = 'body',
  tone,
  weight,
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const defaultTone = MUTED_VARIANTS.includes(variant) ? 'muted' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[
        textStyles[variant],
        { color: colors[tone ?? defaultTone] },
        weight && { fontFamily: fonts[weight] },
        variant === 'label' && { textTransform: 'uppercase' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
