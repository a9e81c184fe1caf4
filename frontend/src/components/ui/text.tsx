import {
  StyleSheet,
  Text as NativeText,
  type TextStyle,
  type TextProps as NativeTextProps,
} from 'react-native';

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

/** Registers a style for each token. On the web those are CSS classes, which draw faster. */
function createTokenStyles<Name extends string, Token>(
  tokens: Record<Name, Token>,
  buildStyle: (token: Token) => TextStyle,
) {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, buildStyle(token)]);
  return StyleSheet.create<Record<Name, TextStyle>>(Object.fromEntries(entries));
}

const variantStyles = createTokenStyles(textStyles, (style) => style);
const toneStyles = createTokenStyles(colors, (color) => ({ color }));
const weightStyles = createTokenStyles(fonts, (fontFamily) => ({ fontFamily }));
const styles = StyleSheet.create({
  label: { textTransform: 'uppercase' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export function Text({
  variant = 'body',
  tone,
  weight,
  isTabular = false,
  style,
  ...props
}: TextProps) {
  // On the web NativeWind appends `className` to the style array, so a memoized one keeps old classes.
  'use no memo';
  const defaultTone = MUTED_VARIANTS.includes(variant) ? 'muted' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[
        variantStyles[variant],
        toneStyles[tone ?? defaultTone],
        weight && weightStyles[weight],
        variant === 'label' && styles.label,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}
