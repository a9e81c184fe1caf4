import { useRef } from 'react';
import { TextInput, View } from 'react-native';

import { DismissButton, Icon } from '@/components/ui';
import { colors, textStyles } from '@/theme/tokens';

const MAX_TEXT_LENGTH = 64;
// A line height would push the text off the field's center on iOS.
const { fontFamily, fontSize } = textStyles.callout;

type SearchFieldProps = { value: string; onChange: (value: string) => void };

export function SearchField({ value, onChange }: SearchFieldProps) {
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View className="mt-3 flex-row items-center gap-2 rounded-card border border-accent bg-surface pl-3.5">
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search markets"
        placeholder="Name, symbol or broker symbol"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChange}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={2}
        className="min-h-11 min-w-0 flex-1 web:outline-none"
        style={{ fontFamily, fontSize, color: colors.text }}
      />
      {value !== '' && <DismissButton label="Clear search" onPress={clearText} />}
    </View>
  );
}
