import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { registerDeviceToken } from '@/generated';

import type { PushPermission, PushService, MarketAlert } from './push-service';

/** The server names a channel by its id, and Android keeps a user's choices under it. */
const ANDROID_CHANNELS = [
  { id: 'strong-reads', name: 'Alerts', importance: Notifications.AndroidImportance.HIGH },
  { id: 'silent-alerts', name: 'Silent updates', importance: Notifications.AndroidImportance.LOW },
];

// In the foreground the app shows its own banner.
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { id, ...channel } of ANDROID_CHANNELS) {
    await Notifications.setNotificationChannelAsync(id, channel);
  }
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
  listener: (alert: MarketAlert) => void,
): void {
  const { title, body, data } = notification.request.content;
  if (typeof data?.alertId !== 'string' || typeof data.symbol !== 'string') return;
  listener({
    alertId: data.alertId,
    symbol: data.symbol,
    title: title ?? '',
    body: body ?? '',
    isSilent: data.isSilent === true,
  });
}

export const devicePushService: PushService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createAndroidChannels();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  async registerToken() {
    // Earlier Android versions grant the permission without `requestPermission`.
    await createAndroidChannels();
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
