import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { PaywallScreen } from '@/features/paywall/paywall-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { renderScreen } from '@tests/render';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: {
      scheme: 'heft',
      extra: { termsUrl: 'https://heft.example/terms', privacyUrl: 'https://heft.example/privacy' },
    },
  },
}));

test.each([
  ['Sign-in', SignInScreen],
  ['Paywall', PaywallScreen],
  ['Settings', SettingsScreen],
])('%s links to the terms and the privacy policy', async (_name, Screen) => {
  await renderScreen(<Screen />);

  fireEvent.press(await screen.findByRole('link', { name: 'Terms of Use' }));
  fireEvent.press(await screen.findByRole('link', { name: 'Privacy Policy' }));

  expect(openBrowserAsync.mock.calls.map(([url]) => url)).toEqual([
    'https://heft.example/terms',
    'https://heft.example/privacy',
  ]);
});
