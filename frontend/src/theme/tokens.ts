/** Design tokens. NativeWind reads them through tailwind.config.js; SVG imports them. */

export const colors = {
  canvas: '#0B1220',
  surface: '#111A2C',
  raised: '#1A2539',
  border: '#24324A',
  axis: '#475569',
  text: '#F8FAFC',
  muted: '#94A3B8',
  accent: '#38BDF8',
  bull: '#34D399',
  bear: '#FB7185',
  warning: '#FBBF24',
  pro: '#C084FC',
  'on-accent': '#06202E',
  'on-pro': '#1E0B33',
} as const;

export type Tone = keyof typeof colors;

export const layout = {
  radius: 12,
  gutter: 16,
  maxContentWidth: 640,
} as const;

/** Each weight is its own font family, because Android does not select a bundled font by weight. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof fonts;

const defineTextStyle = (
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) => ({
  fontFamily: fonts[weight],
  fontSize,
  lineHeight,
  letterSpacing,
});

export const textStyles = {
  hero: defineTextStyle('extrabold', 40, 46, -1.2),
  price: defineTextStyle('extrabold', 34, 42, -1),
  title: defineTextStyle('extrabold', 29, 36, -0.7),
  headline: defineTextStyle('bold', 24, 32, -0.4),
  heading: defineTextStyle('bold', 17, 22, -0.2),
  symbol: defineTextStyle('bold', 16, 21, -0.1),
  callout: defineTextStyle('regular', 15, 20),
  body: defineTextStyle('regular', 14, 20),
  compact: defineTextStyle('semibold', 13, 18),
  secondary: defineTextStyle('regular', 12, 17),
  caption: defineTextStyle('regular', 11, 16),
  label: defineTextStyle('bold', 11, 16, 0.8),
} as const;

export type TextVariant = keyof typeof textStyles;

/** Returns the color of `tone` as `#RRGGBBAA`, with `opacity` in 0..1. */
export function getTranslucentColor(tone: Tone, opacity: number): string {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return `${colors[tone]}${alpha}`;
}
