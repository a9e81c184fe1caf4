import { router } from 'expo-router';

/** Returns to the previous screen, or to the home screen when a deep link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
