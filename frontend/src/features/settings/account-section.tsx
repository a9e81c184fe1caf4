import { setStringAsync } from 'expo-clipboard';

import { useMe } from '@/hooks/me';
import { confirmAction, Icon, ListCard, ListRow, SectionLabel, showToast } from '@/components/ui';

import { useDeleteAccount, useSignOut } from './queries';

async function copyAccountId(accountId: string) {
  await setStringAsync(accountId);
  showToast({ message: 'Account ID copied.' });
}

export function AccountSection() {
  const accountId = useMe().data?.id;
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const isBusy = signOut.isPending || deletion.isPending;

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message:
        "Your board, settings and uploads are deleted for good. This doesn't stop store billing: " +
        'cancel any subscription in the App Store or Google Play.',
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <ListCard>
        {accountId && (
          <ListRow
            icon="account"
            title="Account ID"
            subtitle={accountId}
            aria-label="Copy account ID"
            trailing={<Icon name="copy" size={18} tone="muted" />}
            onPress={() => copyAccountId(accountId)}
          />
        )}
        <ListRow
          icon="signOut"
          title={signOut.isPending ? 'Signing out…' : 'Sign out'}
          trailing={null}
          disabled={isBusy}
          onPress={() => signOut.mutate()}
        />
        <ListRow
          icon="trash"
          tone="bear"
          title={deletion.isPending ? 'Deleting…' : 'Delete account'}
          trailing={null}
          disabled={isBusy}
          onPress={confirmDeletion}
        />
      </ListCard>
    </>
  );
}
