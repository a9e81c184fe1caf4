import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';
import { signIn, type Provider, type ProviderCredential } from '@/generated';
import { listProvidersOptions } from '@/generated/@tanstack/react-query.gen';
import { hideToast, showErrorToast } from '@/components/ui';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session';

import { requestAuthorization } from './authorization';
import { PROVIDERS } from './providers';

// A tap while offline must fail with a message; the default mode would wait for a connection.
const providersQueryOptions = { ...listProvidersOptions(), networkMode: 'always' } as const;

/** The providers that the server offers. Until it responds, all of them. */
export function useAvailableProviders(): Provider[] {
  const { data } = useQuery(providersQueryOptions);
  return data?.items.map((option) => option.provider) ?? PROVIDERS;
}

type SubmitCredential = (provider: Provider, credential: ProviderCredential) => Promise<void>;

/** Authorizes with a provider and submits the result. A failure shows Retry; a cancel, nothing. */
export function useProviderFlow(submitCredential: SubmitCredential) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: async (provider: Provider) => {
      hideToast();
      const { items } = await queryClient.ensureQueryData(providersQueryOptions);
      const option = items.find((item) => item.provider === provider);
      if (!option) throw new ApiError('provider_not_configured', `${provider} is not offered.`);
      const credential = await requestAuthorization(option);
      if (credential) await submitCredential(provider, credential);
    },
    onError: (error, provider): void => showErrorToast(error, () => mutation.mutate(provider)),
  });
  return {
    startFlow: (provider: Provider) => mutation.mutate(provider),
    pendingProvider: mutation.isPending ? mutation.variables : null,
  };
}

export function useSignIn() {
  const dispatch = useAppDispatch();
  return useProviderFlow(async (provider, credential) => {
    const { data } = await signIn({ path: { provider }, body: credential, throwOnError: true });
    await dispatch(startSession(data));
  });
}
