import type { Provider } from '@/generated';

export const PROVIDERS: Provider[] = ['apple', 'google', 'telegram'];

export const PROVIDER_LABELS: Record<Provider, string> = {
  apple: 'Apple',
  google: 'Google',
  telegram: 'Telegram',
};
