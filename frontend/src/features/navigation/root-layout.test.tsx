import { createBoard, createBoardRow } from '@tests/board-factory';
import { createUser, renderApp } from '@tests/render';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { Text } from '@/components/ui';
import { endSession, startSession } from '@/store/session';

const routes = { 'GET /board': createBoard([createBoardRow()]) };

const waitForPathname = (pathname) => waitFor(() => expect(screen).toHavePathname(pathname));

test('a signed-in user starts on the Board', async () => {
  await renderApp({ routes });

  expect(await screen.findByText('Gold')).toBeOnTheScreen();
});

test('a visitor starts on Sign-in and reaches the Board by signing in', async () => {
  const { store } = await renderApp({ routes, user: null });
  await waitForPathname('/sign-in');

  await act(() => store.dispatch(startSession({ token: 'token', user: createUser() })));

  expect(await screen.findByText('Gold')).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});

test.each(['/', '/record'])(
  'signing out in Settings opened from %s leads to Sign-in',
  async (url) => {
    const { store } = await renderApp({ routes, url });
    act(() => router.push('/settings'));
    expect(screen).toHavePathname('/settings');

    await act(() => store.dispatch(endSession()));

    await waitForPathname('/sign-in');
  },
);

test('a screen that throws shows a message and can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const FailingScreen = jest.fn(() => {
    throw new Error('Render failed');
  });
  await renderApp({ routes, url: '/settings', overrides: { settings: () => <FailingScreen /> } });
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  FailingScreen.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
  consoleError.mockRestore();
});
