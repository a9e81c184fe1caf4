import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';

import { createBoard } from '@tests/board-factory';
import { renderApp } from '@tests/render';
// What release 1.0.0 wrote to a device, with a shortened catalog. Never edit it.
import savedStorage from '@tests/saved-storage-1.0.0.json';

beforeEach(async () => {
  const { 'heft.session': session, ...items } = savedStorage;
  await setItemAsync('heft.session', JSON.stringify(session));
  await AsyncStorage.multiSet(
    Object.entries(items).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  jest.useFakeTimers({ now: savedStorage['heft.queries.user-1'].timestamp });
});

test.each([
  ['/', '3/5'],
  ['/timeline', 'Gold climbs as buyers return'],
  ['/record', '1 miss'],
  ['/record/stocks', '−2.00%'],
  ['/search', '3 of 5 pinned'],
  ['/settings', 'Free plan'],
])('%s opens offline on the data that 1.0.0 saved', async (url, expectedText) => {
  onlineManager.setOnline(false);

  await renderApp({ url, user: null });

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test('the pin that 1.0.0 queued is sent with its session', async () => {
  const { api } = await renderApp({ user: null, routes: { 'PUT /board/EURUSD': createBoard() } });

  await waitFor(() =>
    expect(api.requests).toContainEqual(
      expect.objectContaining({ route: 'PUT /board/EURUSD', authorization: 'Bearer saved-token' }),
    ),
  );
});
