import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';

import type { TelegramInvitation } from '@/generated';
import { Button, Card, IconButton, Sheet, Text } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { useServerDeadline } from '@/lib/server-clock';
import { useTimeFormat } from '@/hooks/use-time-format';

import { openTelegram } from './open-telegram';

function StartCommand({ code }: { code: string }) {
  const [isCopied, setIsCopied] = useState(false);
  const command = `/start ${code}`;

  async function copyCommand() {
    setIsCopied(await Clipboard.setStringAsync(command));
    playHaptic('selection');
  }

  return (
    <Card isPadded={false} className="flex-row items-center gap-3 py-2 pl-4 pr-2">
      <Text selectable variant="symbol" className="flex-1">
        {command}
      </Text>
      <IconButton
        icon={isCopied ? 'check' : 'copy'}
        tone={isCopied ? 'bull' : 'accent'}
        label={isCopied ? 'Copied' : 'Copy message'}
        onPress={copyCommand}
      />
    </Card>
  );
}

type InvitationSheetProps = {
  invitation: TelegramInvitation;
  botUsername: string;
  onRenew: () => void;
  onClose: () => void;
};

export function InvitationSheet({
  invitation,
  botUsername,
  onRenew,
  onClose,
}: InvitationSheetProps) {
  const { formatTime } = useTimeFormat();
  const [expiredCode, setExpiredCode] = useState<string | null>(null);
  const isExpired = expiredCode === invitation.code;
  useServerDeadline(invitation.expiresAt, () => setExpiredCode(invitation.code));

  return (
    <Sheet
      isVisible
      title="Connect the bot"
      subtitle={`@${botUsername}`}
      onClose={onClose}
      footer={
        isExpired ? (
          <Button label="Get a new code" onPress={onRenew} />
        ) : (
          <Button icon="send" label="Open Telegram" onPress={() => openTelegram(invitation.url)} />
        )
      }
    >
      {isExpired ? (
        <Text className="px-1">This code has expired.</Text>
      ) : (
        <View className="gap-3">
          <Text className="px-1">
            Open Telegram and tap Start. If Telegram is on another device, send the bot this
            message:
          </Text>
          <StartCommand code={invitation.code} />
          <Text variant="secondary" className="px-1">
            It works once, until {formatTime(invitation.expiresAt)}. Keep it to yourself: whoever
            sends it can see and change your board.
          </Text>
        </View>
      )}
    </Sheet>
  );
}
