import { Alert } from 'react-native';

import type { Confirmation } from './confirm-dialog.types';

/** Shows the system alert and resolves to true when the user confirms. */
export function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, userInterfaceStyle: 'dark', onDismiss: () => resolve(false) },
    );
  });
}

/** The system draws the alert on a phone; only the web build needs a host. */
export function ConfirmDialogHost() {
  return null;
}
