import { SymbolView } from 'expo-symbols';
import { View } from 'react-native';

import { colors, type Tone } from '@/theme/tokens';

import { ICON_SYMBOLS, type IconName } from './icon-symbols';

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** A decorative icon. The enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  const { sf, md } = ICON_SYMBOLS[name];
  return (
    <View aria-hidden>
      <SymbolView name={{ ios: sf, android: md, web: md }} size={size} tintColor={colors[tone]} />
    </View>
  );
}
