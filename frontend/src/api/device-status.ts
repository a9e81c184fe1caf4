import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds connectivity and foreground state to TanStack Query, which the app reads them from. */
export function watchDeviceStatus(): void {
  // Only `isConnected` is used, so the reachability probe of a third-party host is turned off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports `inactive` behind system dialogs, while the app is still on screen.
      setFocused(status !== 'background');
    });
    return () => subscription.remove();
  });
}
