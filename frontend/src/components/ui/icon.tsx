import { SymbolView } from 'expo-symbols';
import { PixelRatio, Platform, View } from 'react-native';

import { colors, type Tone } from '@/theme/tokens';

import { ICON_SYMBOLS, type IconName } from './icon-symbols';

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** A decorative icon. The enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  const { sf, md } = ICON_SYMBOLS[name];
  // Android draws the symbol as text, which the system's text size would enlarge past its box.
  const glyphScale = Platform.OS === 'android' ? PixelRatio.getFontScale() : 1;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sf, android: md, web: md }}
        size={size / glyphScale}
        style={{ width: size, height: size }}
        tintColor={colors[tone]}
      />
    </View>
  );
}
