import { act, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';

/** Presses a button of the system alert and returns its message. `Alert.alert` must be spied on. */
export async function pressAlertButton(label) {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled(), { timeout: 5000 });
  const [, message, buttons] = Alert.alert.mock.lastCall;
  await act(async () => buttons.find(({ text }) => text === label).onPress());
  return message;
}
