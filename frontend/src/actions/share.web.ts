import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/components/ui';

/** Copies the link, because many desktop browsers have no share sheet. */
export async function shareLink(_title: string, url: string): Promise<void> {
  await setStringAsync(url);
  showToast({ message: 'Link copied' });
}
