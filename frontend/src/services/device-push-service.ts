import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { registerDeviceToken } from '@/generated';

import type { PushPermission, PushService, ReadAlert } from './push-service';

const ANDROID_CHANNEL_ID = 'strong-reads';

// In the foreground the app shows its own banner.
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Strong reads',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// Android 13 reports `denied` before its first prompt, so `canAskAgain` decides and not `status`.
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

function reportAlert(
  notification: Notifications.Notification,
  listener: (alert: ReadAlert) => void,
): void {
  const { title, body, data } = notification.request.content;
  if (typeof data?.readId !== 'string' || typeof data.symbol !== 'string') return;
  listener({ readId: data.readId, symbol: data.symbol, title: title ?? '', body: body ?? '' });
}

export const devicePushService: PushService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  async registerToken() {
    // Earlier Android versions grant the permission without `requestPermission`.
    await createAndroidChannel();
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    const platform = Platform.OS === 'android' ? 'android' : 'ios';
    await registerDeviceToken({ body: { token, platform }, throwOnError: true });
  },

  addReceiveListener(listener) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      reportAlert(notification, listener),
    );
    return () => subscription.remove();
  },

  addTapListener(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      // Otherwise the next listener, after a sign-in, would get the same tap.
      Notifications.clearLastNotificationResponse();
      reportAlert(response.notification, listener);
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
