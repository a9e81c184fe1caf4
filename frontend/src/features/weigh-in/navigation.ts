import { router, useLocalSearchParams } from 'expo-router';

export function useRouteSymbol(): string {
  return useLocalSearchParams<{ symbol: string }>().symbol.toUpperCase();
}

export function openHeadline(headlineId: string, symbol: string): void {
  router.push({ pathname: '/headlines/[headlineId]', params: { headlineId, symbol } });
}
