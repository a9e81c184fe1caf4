import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { deleteAccount, signOut } from '@/actions/session-actions';
import { linkIdentity } from '@/generated';
import {
  listLinkedIdentitiesOptions,
  unlinkIdentityMutation,
} from '@/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { useSocketEvent } from '@/api/socket';
import { isTransientError } from '@/api/api-error';
import { showErrorToast, showToast } from '@/components/ui';
import { PROVIDER_LABELS } from '@/features/sign-in/providers';
import { useProviderFlow } from '@/features/sign-in/queries';
import { useAppDispatch } from '@/store/hooks';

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
    mutationFn: () => dispatch(signOut()),
    onError: (error) => showErrorToast(error),
  });
}

export function useDeleteAccount() {
  const dispatch = useAppDispatch();
  const deletion = useMutation({
    mutationFn: () => dispatch(deleteAccount()),
    onError: (error): void => {
      if (!isTransientError(error)) return showErrorToast(error);
      showToast({
        message: "Can't reach Heft to confirm that your account is deleted.",
        action: { label: 'Retry', onPress: () => deletion.mutate() },
      });
    },
  });
  return deletion;
}
