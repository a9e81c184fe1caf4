import { Platform, Share } from 'react-native';

/** Opens the system share sheet. Android's takes text only, so there the link joins the message. */
export async function shareLink(title: string, url: string): Promise<void> {
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title} ${url}` },
  );
}
