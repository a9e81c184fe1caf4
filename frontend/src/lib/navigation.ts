import { router, useLocalSearchParams } from 'expo-router';

/** Returns to the previous screen, or to the home screen when a deep link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function useRouteSymbol(): string {
  return useLocalSearchParams<{ symbol: string }>().symbol.toUpperCase();
}

export function openHeadline(headlineId: string, symbol?: string): void {
  router.push({ pathname: '/headlines/[headlineId]', params: { headlineId, symbol } });
}

export function openRead(readId: string): void {
  router.push({ pathname: '/reads/[readId]', params: { readId } });
}

export function openMarket(symbol: string): void {
  router.push({ pathname: '/markets/[symbol]', params: { symbol } });
}

export function openPaywall(): void {
  router.push('/paywall');
}
