import { Modal, View } from 'react-native';

import { createObservable, useObservable } from '@/lib/observable';

import { Button } from './button';
import { Card } from './card';
import type { Confirmation } from './confirm-dialog.types';
import { Text } from './text';

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const pendingConfirmation = createObservable<PendingConfirmation | null>(null);

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  pendingConfirmation.get()?.resolve(false);
  return new Promise((resolve) => pendingConfirmation.set({ ...confirmation, resolve }));
}

export function ConfirmDialogHost() {
  const confirmation = useObservable(pendingConfirmation);
  if (!confirmation) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    resolve,
  } = confirmation;
  const closeDialog = (isConfirmed: boolean) => {
    pendingConfirmation.set(null);
    resolve(isConfirmed);
  };
  return (
    <Modal transparent aria-label={title} onRequestClose={() => closeDialog(false)}>
      <View className="flex-1 items-center justify-center bg-black/60 p-6">
        <Card isPadded={false} className="w-full max-w-sm gap-2 p-5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="muted" className="mb-3">
            {message}
          </Text>
          <View className="flex-col-reverse gap-2">
            <Button variant="secondary" label={cancelLabel} onPress={() => closeDialog(false)} />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => closeDialog(true)}
            />
          </View>
        </Card>
      </View>
    </Modal>
  );
}
