import { Banner } from '@/components/ui';
import { useServices } from '@/services/services';

import { usePushPermission, useRequestPushPermission } from './queries';

/** Renders nothing while notifications are allowed, or where the platform has none. */
export function NotificationsBanner() {
  const { push } = useServices();
  const { data: permission, refetch } = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();

  async function openSettings() {
    await push.openSystemSettings();
    await refetch();
  }

  if (permission === 'denied') {
    return (
      <Banner
        icon="bellOff"
        tone="warning"
        title="Notifications are off"
        message="Allow them in system settings to get alerts."
        action={{ label: 'Allow', onPress: openSettings }}
        className="mb-2"
      />
    );
  }
  if (permission === 'askable') {
    return (
      <Banner
        icon="bell"
        title="Get alerts while Heft is closed"
        message="Only for news on your markets."
        action={{ label: 'Turn on', onPress: () => requestPermission() }}
        className="mb-2"
      />
    );
  }
  return null;
}
