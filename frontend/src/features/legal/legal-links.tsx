import Constants from 'expo-constants';
import { Pressable, View } from 'react-native';

import { openOriginal } from '@/actions/open-original';
import { Text } from '@/components/ui';

const LINKS = [
  { label: 'Terms of Use', settingName: 'termsUrl' },
  { label: 'Privacy Policy', settingName: 'privacyUrl' },
];

/** Links to the operator's documents, whose addresses are build settings. */
export function LegalLinks() {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      {LINKS.map(({ label, settingName }) => {
        const url: unknown = Constants.expoConfig?.extra?.[settingName];
        if (typeof url !== 'string') return null;
        return (
          <Pressable
            key={label}
            role="link"
            className="min-h-11 justify-center px-2 active:opacity-60"
            onPress={() => openOriginal(url)}
          >
            <Text variant="secondary" className="underline">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
