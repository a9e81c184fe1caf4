import { createAlert } from '@tests/fake-push-service';
import remotePushes from '@tests/remote-pushes.json';
import { startRuntime } from '@tests/render';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { devicePushService } from './device-push-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, LOW: 4 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const ALERT = createAlert();

function createNotification(data = { alertId: ALERT.alertId, symbol: ALERT.symbol }) {
  return { request: { content: { title: ALERT.title, body: ALERT.body, data } } };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system status %j is %s', async (status, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await devicePushService.getPermission()).toBe(expectedPermission);
});

test('only Android creates channels, and does so before the prompt', async () => {
  let channelCount;
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await devicePushService.requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 2 : 0);
});

test('the device token is sent with its platform', async () => {
  const { api } = await startRuntime({ routes: { 'PUT /me/device-token': '' } });
  notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });

  await devicePushService.registerToken();

  expect(api.requests.at(-1)).toMatchObject({
    route: 'PUT /me/device-token',
    body: { token: 'device-token', platform: Platform.OS },
  });
});

test('a foreground push reaches the listener and shows no system banner', async () => {
  const listener = jest.fn();
  devicePushService.addReceiveListener(listener);

  notifications.addNotificationReceivedListener.mock.calls[0][0](createNotification());

  expect(listener).toHaveBeenCalledWith(ALERT);
  const [handler] = notifications.setNotificationHandler.mock.calls[0];
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: false });
});

test('the tap that launched the app is reported and cleared', () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: createNotification(),
  });

  devicePushService.addTapListener(listener);

  expect(listener).toHaveBeenCalledWith(ALERT);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

/**
 * Returns the content that expo-notifications reports for the server's message. On iOS it keeps
 * only the `body` key. On Android it parses `data.body`, and a tap from the tray has no text.
 */
function convertRemotePush() {
  const { apns, fcm } = remotePushes;
  return Platform.OS === 'ios'
    ? { ...apns.aps.alert, data: apns.body }
    : { title: null, body: null, data: JSON.parse(fcm.data.body) };
}

test("a tap on the server's remote push reports its market", () => {
  const listener = jest.fn();
  devicePushService.addTapListener(listener);
  const [handleResponse] = notifications.addNotificationResponseReceivedListener.mock.calls[0];

  handleResponse({ notification: { request: { content: convertRemotePush() } } });

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ symbol: 'XAUUSD' }));
});

test('a tap on a notification without a market is ignored', () => {
  const listener = jest.fn();
  devicePushService.addTapListener(listener);
  const [handleResponse] = notifications.addNotificationResponseReceivedListener.mock.calls[0];

  handleResponse({ notification: createNotification({}) });

  expect(listener).not.toHaveBeenCalled();
});
