import { useEffect, type ComponentProps } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, Button, Text, TextButton, WindowOverlay } from '@/components/ui';
import { createObservable, useObservable } from '@/lib/observable';
import { colors, layout } from '@/theme/tokens';

type Choice<Value> = Pick<ComponentProps<typeof Button>, 'label' | 'variant'> & { value: Value };
type Prompt<Value> = { title: string; message: string; choices: Choice<Value>[] };
type OpenPrompt = Prompt<unknown> & { close: (choiceIndex?: number) => void };

const openPrompt = createObservable<OpenPrompt | null>(null);

/** Shows the sheet and resolves to the chosen value, or to undefined when the user cancels. */
export function showStoreSheet<Value>(prompt: Prompt<Value>): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const close = (choiceIndex?: number) => {
      openPrompt.set(null);
      resolve(choiceIndex === undefined ? undefined : prompt.choices[choiceIndex]?.value);
    };
    openPrompt.set({ ...prompt, close });
  });
}

/** Stands in for the sheets that a store draws above the app. */
export function StoreSheetHost() {
  const prompt = useObservable(openPrompt);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, layout.gutter);

  useEffect(() => {
    if (!prompt || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      prompt.close();
      return true;
    });
    return () => subscription.remove();
  }, [prompt]);

  if (!prompt) return null;
  return (
    <WindowOverlay>
      <View style={styles.backdrop}>
        <View
          role="dialog"
          aria-modal
          aria-label="Development store"
          style={[styles.sheet, { paddingBottom }]}
        >
          <View style={styles.summary}>
            <Badge tone="warning" label="Development store · no charge" />
            <Text role="heading" variant="heading">
              {prompt.title}
            </Text>
            <Text tone="muted">{prompt.message}</Text>
          </View>
          {prompt.choices.map(({ label, variant }, index) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => prompt.close(index)}
            />
          ))}
          <TextButton label="Cancel" onPress={() => prompt.close()} />
        </View>
      </View>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: '#0009',
  },
  sheet: {
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
    gap: 10,
    padding: layout.gutter,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  summary: { alignItems: 'flex-start', gap: 6, padding: 4 },
});
