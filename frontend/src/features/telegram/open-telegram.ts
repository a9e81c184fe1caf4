import { Linking } from 'react-native';

import { showToast } from '@/components/ui';

/** The system hands a t.me link to Telegram when it is installed, and to the browser otherwise. */
export function openTelegram(url: string): Promise<void> {
  return Linking.openURL(url).catch(() => showToast({ message: "Couldn't open Telegram." }));
}
