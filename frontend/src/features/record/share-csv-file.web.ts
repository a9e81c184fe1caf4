import axios from 'axios';

import { runWithStallTimeout } from '@/lib/stall-timeout';

/** Saves `url` as a browser download. */
export async function shareCsvFile(url: string, fileName: string): Promise<void> {
  const { data } = await runWithStallTimeout(({ signal, onProgress }) =>
    axios.get<Blob>(url, { responseType: 'blob', signal, onDownloadProgress: onProgress }),
  );
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
