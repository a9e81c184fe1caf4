import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { LEAN_STYLES, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { formatCount } from '@/lib/number-format';
import { colors, getTranslucentColor, textStyles } from '@/theme/tokens';

import { sumShares, type Band } from './scale-layout';
import { summarizeGroups } from './scale-text';

const BAND_GAP = 2;
const MAX_TITLE_LINE_COUNT = 3;
/** Under the heaviest fill, the colored share keeps a contrast of 4.5. */
const FILL_OPACITY = { min: 0.1, max: 0.24 };

type DriverLabelProps = { band: Band; style: StyleProp<ViewStyle>; onPress: () => void };

/** Names a band's driver and share, and as much of its lead headline as its height holds. */
export function DriverLabel({ band, style, onPress }: DriverLabelProps) {
  const { tone, label: sideLabel } = LEAN_STYLES[band.direction];
  const { name, share, headlineCount, leadTitle } = summarizeGroups(band.groups);
  const opacity = Math.min(FILL_OPACITY.max, FILL_OPACITY.min + sumShares(band.groups) / 2);
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${sideLabel.toLowerCase()}, ${share} of the weight, ${formatCount(headlineCount, 'headline')}. ${leadTitle}`}
      className="active:opacity-70"
      style={[style, styles.label, { backgroundColor: getTranslucentColor(tone, opacity) }]}
      onPress={onPress}
    >
      <BandText band={band} />
    </Pressable>
  );
}

function BandText({ band }: { band: Band }) {
  const { fontScale } = useWindowDimensions();
  const { name, share, headlineCount, leadTitle } = summarizeGroups(band.groups);
  const textHeight = (band.height - BAND_GAP) / fontScale;
  if (textHeight < textStyles.caption.lineHeight - BAND_GAP) return null;

  const spareLineCount = Math.floor((textHeight - 24) / textStyles.secondary.lineHeight);
  const hasFooter = spareLineCount >= 3;
  const titleLineCount = Math.min(MAX_TITLE_LINE_COUNT, spareLineCount - (hasFooter ? 1 : 0));
  const variant = textHeight < textStyles.compact.lineHeight ? 'caption' : 'compact';
  return (
    <>
      <View style={styles.heading}>
        <Text
          variant={spareLineCount >= 2 ? 'callout' : variant}
          weight="semibold"
          tone="text"
          numberOfLines={1}
          selectable={false}
          style={styles.name}
        >
          {name}
        </Text>
        <Text
          variant={variant}
          weight="semibold"
          tone={LEAN_STYLES[band.direction].tone}
          isTabular
          selectable={false}
        >
          {share}
        </Text>
      </View>
      {titleLineCount > 0 && (
        <Text
          variant="secondary"
          style={styles.title}
          numberOfLines={titleLineCount}
          selectable={false}
        >
          {leadTitle}
        </Text>
      )}
      {hasFooter && <BandFooter band={band} headlineCount={headlineCount} />}
    </>
  );
}

function BandFooter({ band, headlineCount }: { band: Band; headlineCount: number }) {
  const { formatShortTime } = useTimeFormat();
  const lastTime = Math.max(...band.groups.map((group) => Date.parse(group.lastPublishedAt)));
  return (
    <Text variant="secondary" style={styles.footer} numberOfLines={1} selectable={false}>
      {formatCount(headlineCount, 'headline')} · latest {formatShortTime(lastTime)}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: 12,
    borderTopWidth: BAND_GAP,
    borderColor: colors.canvas,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  title: { color: getTranslucentColor('text', 0.85) },
  footer: { color: getTranslucentColor('text', 0.68) },
});
