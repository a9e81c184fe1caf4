import { createAlert, createFakePushService } from '@tests/fake-push-service';
import { renderScreen } from '@tests/render';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { emitSocketEvent } from '@/api/socket/events';

import { AlertBannerHost, BANNER_DURATION_MS } from './alert-banner';

const GOLD_ALERT = createAlert();
const OIL_ALERT = createAlert({ alertId: 'alert-2', symbol: 'WTI', title: 'Oil: strong read' });

async function renderHost(options = {}) {
  const push = createFakePushService('granted');
  await renderScreen(<AlertBannerHost />, { services: { push }, ...options });
  return push;
}

const emitAlert = (alert) => act(() => emitSocketEvent({ type: 'alert', ...alert }));
const dismissAlert = () => fireEvent.press(screen.getByRole('button', { name: 'Dismiss alert' }));

test('a tap on the banner opens its market', async () => {
  await renderHost();
  emitAlert(GOLD_ALERT);

  fireEvent.press(screen.getByRole('button', { name: /Gold climbs to a record/ }));

  expect(screen).toHavePathname('/markets/XAUUSD');
  expect(screen.queryByText(GOLD_ALERT.title)).toBeNull();
});

test("on iOS the banner clears the window's top inset, also when the app's own is zero", async () => {
  const inset = jest.replaceProperty(initialWindowMetrics.insets, 'top', 59);
  await renderHost();
  emitAlert(GOLD_ALERT);

  expect(screen.getByTestId('alert-banner')).toHaveStyle({ top: Platform.OS === 'ios' ? 67 : 8 });
  inset.restore();
});

test('alerts take turns, each for the whole duration', async () => {
  await renderHost();
  emitAlert(GOLD_ALERT);
  emitAlert(OIL_ALERT);
  expect(screen.queryByText(OIL_ALERT.title)).toBeNull();

  act(() => jest.advanceTimersByTime(BANNER_DURATION_MS));
  act(() => jest.advanceTimersByTime(BANNER_DURATION_MS - 1));
  expect(screen.getByText(OIL_ALERT.title)).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByRole('button')).toBeNull();
});

test('a newer alert replaces the one for the same market', async () => {
  await renderHost();
  emitAlert(GOLD_ALERT);

  emitAlert(createAlert({ alertId: 'alert-3', title: 'Gold: strong bearish read' }));

  expect(screen.getByText('Gold: strong bearish read')).toBeOnTheScreen();
  dismissAlert();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a push in the foreground shows the banner when the socket has not', async () => {
  const push = await renderHost();

  act(() => push.receive(GOLD_ALERT));

  expect(screen.getByText(GOLD_ALERT.title)).toBeOnTheScreen();
});

test('an alert that arrives by socket and by push shows once', async () => {
  const push = await renderHost();
  emitAlert(GOLD_ALERT);
  dismissAlert();

  act(() => push.receive(GOLD_ALERT));

  expect(screen.queryByText(GOLD_ALERT.title)).toBeNull();
});

test("a market's own screen shows banners for other markets only", async () => {
  await renderHost({ route: 'markets/[symbol]', url: '/markets/XAUUSD' });

  emitAlert(GOLD_ALERT);
  emitAlert(OIL_ALERT);

  expect(screen.getByText(OIL_ALERT.title)).toBeOnTheScreen();
});
