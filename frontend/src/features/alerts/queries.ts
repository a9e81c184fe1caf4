import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/services';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** Rechecked on each return to the foreground, because the system settings may have changed. */
export function usePushPermission() {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
}

export function useRequestPushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}
