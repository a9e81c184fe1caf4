import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createTelegramInvitationMutation,
  deleteTelegramLinkMutation,
  getTelegramLinkOptions,
} from '@/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { useSocketEvent } from '@/api/socket';
import { showErrorToast } from '@/components/ui';

/** The link changes inside Telegram, so it is refetched on return and on `account` events. */
export function useTelegramLink() {
  const query = useQuery({
    ...getTelegramLinkOptions(),
    ...PERSISTED_QUERY,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
  useSocketEvent('account', () => query.refetch());
  return query;
}

export function useCreateInvitation() {
  return useMutation(createTelegramInvitationMutation());
}

export function useUnlinkTelegram() {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteTelegramLinkMutation(),
    onSuccess: (link) => queryClient.setQueryData(getTelegramLinkOptions().queryKey, link),
    onError: (error) => showErrorToast(error),
  });
}
