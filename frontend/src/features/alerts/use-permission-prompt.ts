import AsyncStorage from '@react-native-async-storage/async-storage';

import { useServices } from '@/services/services';

import { useRequestPushPermission } from './queries';

/** Per device. Android allows a second prompt, which is left to the button in Settings. */
const PROMPTED_KEY = 'heft.hasPromptedForPush';

/** Returns a function to call after a pin. It shows the system's permission prompt at most once. */
export function usePermissionPrompt(): () => Promise<void> {
  const { push } = useServices();
  const { mutate: requestPermission } = useRequestPushPermission();
  return async () => {
    if (await AsyncStorage.getItem(PROMPTED_KEY)) return;
    if ((await push.getPermission()) !== 'askable') return;
    await AsyncStorage.setItem(PROMPTED_KEY, 'true');
    requestPermission();
  };
}
