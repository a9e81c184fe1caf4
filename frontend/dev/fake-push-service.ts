import { registerDeviceToken } from '@/generated';
import { unsupportedPushService, type PushService } from '@/services/push-service';

/** Set this localStorage item to "denied" to see the banner in Settings. */
const PERMISSION_KEY = 'heft.dev.pushPermission';

/** Simulates notification permissions in a browser; the prompt and the system settings grant them. */
export const fakePushService: PushService = {
  ...unsupportedPushService,

  async getPermission() {
    const permission = localStorage.getItem(PERMISSION_KEY);
    return permission === 'granted' || permission === 'denied' ? permission : 'askable';
  },

  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },

  async openSystemSettings() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
  },

  async registerToken() {
    await registerDeviceToken({
      body: { token: 'dev-browser-token', platform: 'ios' },
      throwOnError: true,
    });
  },
};
