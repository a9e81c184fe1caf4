import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { TelegramInvitation, TelegramLink } from '@/generated';
import {
  confirmAction,
  Icon,
  ListCard,
  ListRow,
  SectionQueryView,
  SectionLabel,
  showErrorToast,
  SkeletonRows,
} from '@/components/ui';
import { colors } from '@/theme/tokens';

import { InvitationSheet } from './invitation-sheet';
import { openTelegram } from './open-telegram';
import { useCreateInvitation, useTelegramLink, useUnlinkTelegram } from './queries';

function UnlinkedCard({ botUsername }: { botUsername: string }) {
  const { mutate, isPending } = useCreateInvitation();
  // The mutation's own `data` is cleared during a renewal, which would close the sheet.
  const [invitation, setInvitation] = useState<TelegramInvitation | null>(null);
  const createInvitation = () =>
    mutate(
      {},
      {
        onSuccess: setInvitation,
        onError: (error) => {
          // Android draws the sheet in its own window, above the toast.
          setInvitation(null);
          showErrorToast(error, createInvitation);
        },
      },
    );
  return (
    <>
      <ListCard>
        <ListRow
          icon="send"
          tone="accent"
          title="Connect the bot"
          subtitle="Your alerts and your board, in Telegram."
          disabled={isPending}
          trailing={isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
          onPress={createInvitation}
        />
      </ListCard>
      {invitation && (
        <InvitationSheet
          invitation={invitation}
          botUsername={botUsername}
          onRenew={createInvitation}
          onClose={() => setInvitation(null)}
        />
      )}
    </>
  );
}

type LinkedCardProps = { botUsername: string; chatUrl: string; isStopped: boolean };

function LinkedCard({ botUsername, chatUrl, isStopped }: LinkedCardProps) {
  const { mutate: unlink, isPending } = useUnlinkTelegram();

  async function confirmUnlink() {
    const isConfirmed = await confirmAction({
      title: 'Disconnect the bot?',
      message: 'Your Telegram chat will get no more alerts and lose access to your board.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) unlink({});
  }

  return (
    <ListCard>
      <ListRow
        icon={isStopped ? 'bellOff' : 'send'}
        title={`@${botUsername}`}
        subtitle={
          isStopped
            ? 'Alerts are off in Telegram. Send /start to turn them back on.'
            : 'Connected. Your alerts arrive there too.'
        }
        trailing={<Icon name="external" size={18} tone="muted" />}
        onPress={() => openTelegram(chatUrl)}
      />
      <ListRow
        icon="close"
        tone="bear"
        title="Disconnect the bot"
        disabled={isPending}
        trailing={null}
        onPress={confirmUnlink}
      />
    </ListCard>
  );
}

function LinkCard({ link: { status, botUsername, chatUrl } }: { link: TelegramLink }) {
  if (!botUsername || !chatUrl) {
    return (
      <ListCard>
        <ListRow icon="send" title="Not available" subtitle="The bot isn't running right now." />
      </ListCard>
    );
  }
  if (status === 'unlinked') return <UnlinkedCard botUsername={botUsername} />;
  return (
    <LinkedCard botUsername={botUsername} chatUrl={chatUrl} isStopped={status === 'stopped'} />
  );
}

export function TelegramBotSection() {
  const linkQuery = useTelegramLink();
  return (
    <>
      <SectionLabel>Telegram bot</SectionLabel>
      {/* Settings shows one "Last updated" banner for the whole screen. */}
      <SectionQueryView query={linkQuery} skeleton={<SkeletonRows rowCount={1} />}>
        {(link) => <LinkCard link={link} />}
      </SectionQueryView>
    </>
  );
}
