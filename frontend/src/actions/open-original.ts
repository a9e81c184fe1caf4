import { openBrowserAsync } from 'expo-web-browser';

import { showErrorToast } from '@/components/ui';
import { colors } from '@/theme/tokens';

/** Opens `url`, such as a headline's source, in the in-app browser. */
export function openOriginal(url: string): void {
  openBrowserAsync(url, { toolbarColor: colors.surface, controlsColor: colors.accent }).catch(
    (error: unknown) => showErrorToast(error),
  );
}
