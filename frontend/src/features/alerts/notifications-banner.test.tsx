import { focusManager, onlineManager } from '@tanstack/react-query';
import { createFakePushService } from '@tests/fake-push-service';
import { renderScreen } from '@tests/render';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { NotificationsBanner } from './notifications-banner';

async function renderBanner(permission, promptResult?) {
  const push = createFakePushService(permission, promptResult);
  const { queryClient } = await renderScreen(<NotificationsBanner />, { services: { push } });
  await waitFor(() => expect(queryClient.getQueryData(['pushPermission'])).toBe(permission));
  return push;
}

const pressButton = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

test.each(['granted', 'unsupported'])('shows nothing when permission is %s', async (permission) => {
  await renderBanner(permission);

  expect(screen.queryByRole('button')).toBeNull();
});

test('links to the system settings when permission is denied', async () => {
  const push = await renderBanner('denied');

  await pressButton('Allow');

  expect(push.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('disappears when the user returns having allowed notifications, even offline', async () => {
  onlineManager.setOnline(false);
  const push = await renderBanner('denied');
  await screen.findByText('Notifications are off');

  act(() => focusManager.setFocused(false));
  push.permission = 'granted';
  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

test('offers the system prompt, and points to the settings after a refusal', async () => {
  await renderBanner('askable', 'denied');

  await pressButton('Turn on');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});
