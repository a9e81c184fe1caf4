import { ActivityIndicator } from 'react-native';

import type { LinkedIdentity, Provider } from '@/generated';
import {
  confirmAction,
  Icon,
  ListCard,
  ListRow,
  SectionQueryView,
  SectionLabel,
  SkeletonRows,
  TextButton,
} from '@/components/ui';
import { PROVIDER_LABELS, PROVIDERS } from '@/features/sign-in/providers';
import { useAvailableProviders } from '@/features/sign-in/queries';
import { colors } from '@/theme/tokens';

import { useIdentities, useLinkProvider, useUnlinkProvider } from './queries';

function LinkedRow({ identity, canUnlink }: { identity: LinkedIdentity; canUnlink: boolean }) {
  const { mutate, isPending } = useUnlinkProvider();
  const label = PROVIDER_LABELS[identity.provider];

  async function confirmUnlink() {
    const botNote = identity.provider === 'telegram' ? ' The bot is disconnected too.' : '';
    const isConfirmed = await confirmAction({
      title: `Unlink ${label}?`,
      message: `You won't be able to sign in to this account with ${label}.${botNote}`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ path: { provider: identity.provider } });
  }

  return (
    <ListRow
      title={label}
      subtitle={identity.email ?? 'Linked'}
      trailing={
        canUnlink ? (
          <TextButton
            label="Unlink"
            aria-label={`Unlink ${label}`}
            tone="muted"
            isDisabled={isPending}
            className="-my-2"
            onPress={confirmUnlink}
          />
        ) : (
          <Icon name="check" tone="bull" />
        )
      }
    />
  );
}

function IdentityList({ identities }: { identities: LinkedIdentity[] }) {
  const availableProviders = useAvailableProviders();
  const { startFlow, pendingProvider } = useLinkProvider();

  function renderRow(provider: Provider) {
    const identity = identities.find((linked) => linked.provider === provider);
    if (identity) {
      return <LinkedRow key={provider} identity={identity} canUnlink={identities.length > 1} />;
    }
    if (!availableProviders.includes(provider)) return null;
    const label = PROVIDER_LABELS[provider];
    return (
      <ListRow
        key={provider}
        title={label}
        subtitle="Not linked"
        trailing={
          pendingProvider === provider ? (
            <ActivityIndicator accessibilityLabel={`Linking ${label}`} color={colors.accent} />
          ) : (
            <TextButton
              label="Link"
              aria-label={`Link ${label}`}
              isDisabled={pendingProvider !== null}
              className="-my-2"
              onPress={() => startFlow(provider)}
            />
          )
        }
      />
    );
  }

  return <ListCard>{PROVIDERS.map(renderRow)}</ListCard>;
}

export function LinkedAccountsSection() {
  const identitiesQuery = useIdentities();
  return (
    <>
      <SectionLabel>Linked accounts</SectionLabel>
      <SectionQueryView
        query={identitiesQuery}
        skeleton={<SkeletonRows rowCount={PROVIDERS.length} />}
      >
        {({ items }) => <IdentityList identities={items} />}
      </SectionQueryView>
    </>
  );
}
