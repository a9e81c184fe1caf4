/** `askable` means that the system will show its prompt; after `denied` only its settings can help. */
export type PushPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

/** The fields that a push notification and the socket's `alert` event share. */
export type MarketAlert = {
  alertId: string;
  symbol: string;
  title: string;
  body: string;
  isSilent: boolean;
};

/** The device's side of push. The server's `PushService` does the sending. */
export type PushService = {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSystemSettings: () => Promise<void>;
  /** Sends the device's token to the server. Rejects when the device has none or the call fails. */
  registerToken: () => Promise<void>;
  /** Reports pushes that arrive in the foreground. Returns a function that removes `listener`. */
  addReceiveListener: (listener: (alert: MarketAlert) => void) => () => void;
  /** Reports each tapped push once, including one that launched the app. Returns a remover. */
  addTapListener: (listener: (alert: MarketAlert) => void) => () => void;
};

export const unsupportedPushService: PushService = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  openSystemSettings: async () => {},
  registerToken: async () => {},
  addReceiveListener: () => () => {},
  addTapListener: () => () => {},
};
