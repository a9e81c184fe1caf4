import { router } from 'expo-router';

import type { ReadAlert } from '@/services/push-service';

export function openAlert({ symbol }: ReadAlert): void {
  router.push({ pathname: '/markets/[symbol]', params: { symbol } });
}
