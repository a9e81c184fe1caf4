import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { runWithStallTimeout } from '@/lib/stall-timeout';

/** Downloads `url` to the cache directory, without holding it in memory, and opens the share sheet. */
export async function shareCsvFile(url: string, fileName: string): Promise<void> {
  const file = await runWithStallTimeout((options) =>
    File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true, ...options }),
  );
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
