import { createBoard, createBoardRow, createStockRows } from '@tests/board-factory';
import { createUser, renderApp } from '@tests/render';
import { advanceTime } from '@tests/timers';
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

test("a visitor's market link opens after signing in, above the Board", async () => {
  const linkingSpy = jest
    .spyOn(jest.requireMock('expo-linking'), 'useLinkingURL')
    .mockReturnValue('heft://markets/XAUUSD');
  const { store } = await renderApp({ routes, user: null, url: '/markets/XAUUSD' });
  await waitForPathname('/sign-in');

  await act(() => store.dispatch(startSession({ token: 'token', user: createUser() })));

  await waitForPathname('/markets/XAUUSD');
  act(() => router.back());
  expect(screen).toHavePathname('/');
  linkingSpy.mockRestore();
});

test('a Board of 30 rows makes the same requests as a Board of one', async () => {
  const listRequestedRoutes = async (rowCount) => {
    const board = createBoard(createStockRows(rowCount), { boardLimit: 30 });
    const { api } = await renderApp({ routes: { 'GET /board': board } });
    await screen.findByText(`STOCK${rowCount - 1}`);
    await advanceTime(1000);
    screen.unmount();
    return api.requests.map(({ route }) => route).sort();
  };

  expect(await listRequestedRoutes(30)).toEqual(await listRequestedRoutes(1));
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
