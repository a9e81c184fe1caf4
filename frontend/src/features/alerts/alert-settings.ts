import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { updateAlertSettings, type AlertSettings } from '@/generated';
import { getAlertSettingsOptions } from '@/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { showErrorToast } from '@/components/ui';
import { useIsForeground } from '@/lib/use-is-foreground';

const settingsQueryOptions = { ...getAlertSettingsOptions(), ...PERSISTED_QUERY };

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function useAlertSettings() {
  return useQuery(settingsQueryOptions);
}

function useSettingsMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    // One at a time, so that an earlier response cannot overwrite a later one.
    scope: { id: 'alert-settings' },
    mutationFn: (body: AlertSettings) => updateAlertSettings({ body, throwOnError: true }),
    onSuccess: async ({ data }) => {
      await queryClient.cancelQueries(settingsQueryOptions);
      queryClient.setQueryData(settingsQueryOptions.queryKey, data);
    },
  });
}

/** `pendingSettings` holds a change until the server has saved or refused it. */
export function useSaveAlertSettings() {
  const { mutate, isPending, variables } = useSettingsMutation();
  const saveSettings = (settings: AlertSettings): void =>
    mutate(settings, { onError: (error) => showErrorToast(error, () => saveSettings(settings)) });
  return { saveSettings, pendingSettings: isPending ? variables : undefined };
}

/** Keeps quiet hours on the device's clock when the user travels. A failure waits for a refetch. */
export function useQuietHoursTimeZoneSync(): void {
  const { data: settings, isFetching, isStale } = useAlertSettings();
  const { mutate } = useSettingsMutation();
  const isForeground = useIsForeground();
  const syncTimeZone = useEffectEvent(() => {
    const timeZone = getDeviceTimeZone();
    // Settings from the cache could undo a change made on another device.
    if (isStale || !settings?.quietHours || settings.quietHours.timeZone === timeZone) return;
    mutate({ ...settings, quietHours: { ...settings.quietHours, timeZone } });
  });
  useEffect(() => {
    if (isForeground && !isFetching) syncTimeZone();
  }, [isForeground, isFetching]);
}
