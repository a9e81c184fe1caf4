import type { TimeZoneChoice } from '@/generated';
import { useMe, useUpdateMe } from '@/hooks/me';
import { showErrorToast } from '@/components/ui';

/** The account's time zone, showing a new choice while it is being saved. */
export function useTimeZoneChoice() {
  const savedTimeZone = useMe().data?.timeZone;
  const { mutate, isPending, variables } = useUpdateMe();

  function saveTimeZone(timeZone: TimeZoneChoice) {
    mutate(
      { body: { timeZone } },
      { onError: (error) => showErrorToast(error, () => saveTimeZone(timeZone)) },
    );
  }

  return { selectedTimeZone: isPending ? variables.body.timeZone : savedTimeZone, saveTimeZone };
}
