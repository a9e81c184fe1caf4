import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { ApiError } from '@/api/api-error';
import { uploadWatchlist, type WatchlistResponse } from '@/generated';

export const MAX_FILE_BYTES = 256 * 1024;

// React Native's FormData takes a file as `{ uri, name, type }` in place of a Blob.
function convertToFormFile({ file, uri, name, mimeType }: DocumentPickerAsset): Blob {
  return file ?? ({ uri, name, type: mimeType ?? 'application/octet-stream' } as unknown as Blob);
}

/** Returns the server's reading of the file that the user picks, or null if the user cancels. */
export async function pickAndUploadFile(): Promise<WatchlistResponse | null> {
  // No type filter: MetaTrader's .set files have no registered media type.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > MAX_FILE_BYTES) {
    throw new ApiError('watchlist_too_large', `file exceeds ${MAX_FILE_BYTES} bytes.`, 413);
  }

  const file = convertToFormFile(asset);
  const formData = new FormData();
  formData.append('file', file);
  // The generated serializer would send React Native's file object as JSON text.
  const { data } = await uploadWatchlist({
    body: { file },
    bodySerializer: () => formData,
    throwOnError: true,
  });
  return data;
}
