/** A PushService whose `permission` a test sets, and whose listeners it calls. */
export function createFakePushService(permission, promptResult = 'granted') {
  const push = {
    permission,
    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => (push.permission = promptResult)),
    openSystemSettings: jest.fn(async () => {}),
    registerToken: jest.fn(async () => {}),
    addReceiveListener: (listener) => {
      push.receive = listener;
      return () => {};
    },
    addTapListener: (listener) => {
      if (push.launchAlert) listener(push.launchAlert);
      push.tap = listener;
      return () => {};
    },
  };
  return push;
}

export function createAlert(overrides = {}) {
  return {
    alertId: 'alert-1',
    symbol: 'XAUUSD',
    isSilent: false,
    title: 'Gold: strong bullish read',
    body: 'Strength 60\nGold climbs to a record',
    ...overrides,
  };
}
