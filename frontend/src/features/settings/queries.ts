import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { deleteMe, linkIdentity, signOut } from '@/generated';
import {
  listLinkedIdentitiesOptions,
  unlinkIdentityMutation,
} from '@/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { useSocketEvent } from '@/api/socket';
import { isTransientError } from '@/api/api-error';
import { confirmAction, showErrorToast, showToast } from '@/components/ui';
import { PROVIDER_LABELS } from '@/features/sign-in/providers';
import { useProviderFlow } from '@/features/sign-in/queries';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/session';

const identitiesQueryOptions = { ...listLinkedIdentitiesOptions(), ...PERSISTED_QUERY };

export function useIdentities() {
  const query = useQuery(identitiesQueryOptions);
  useSocketEvent('account', () => query.refetch());
  return query;
}

export function useLinkProvider() {
  const queryClient = useQueryClient();
  return useProviderFlow(async (provider, body) => {
    const { data } = await linkIdentity({ path: { provider }, body, throwOnError: true });
    queryClient.setQueryData(identitiesQueryOptions.queryKey, data);
    showToast({ message: `You can now sign in with ${PROVIDER_LABELS[provider]}.` });
  });
}

export function useUnlinkProvider() {
  const queryClient = useQueryClient();
  return useMutation({
    ...unlinkIdentityMutation(),
    onSuccess: (data) => queryClient.setQueryData(identitiesQueryOptions.queryKey, data),
    onError: (error) => showErrorToast(error),
  });
}

export function useSignOut() {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => signOut({ throwOnError: true }),
    onSuccess: () => dispatch(endSession()),
    onError: async (error) => {
      if (!isTransientError(error)) return;
      const isConfirmed = await confirmAction({
        title: "Can't reach Heft",
        message: 'You can sign out on this device anyway, but it may keep receiving your alerts.',
        confirmLabel: 'Sign out anyway',
      });
      if (isConfirmed) await dispatch(endSession());
    },
  });
}

export function useDeleteAccount() {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => deleteMe({ throwOnError: true }),
    onSuccess: async () => {
      await dispatch(endSession());
      showToast({ message: 'Your account is deleted.' });
    },
    onError: (error) => showErrorToast(error),
  });
}
