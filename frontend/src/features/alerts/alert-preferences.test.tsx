import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { NETWORK_FAILURE } from '@tests/api-stub';
import { renderScreen } from '@tests/render';

import { AlertPreferences } from './alert-preferences';
import { getDeviceTimeZone, useQuietHoursTimeZoneSync } from './alert-settings';

const SAVE_ROUTE = 'PUT /me/alert-settings';
const NIGHT = { start: '22:00', end: '07:00', timeZone: getDeviceTimeZone() };

function SyncedPreferences() {
  useQuietHoursTimeZoneSync();
  return <AlertPreferences />;
}

async function renderPreferences(quietHours = null, saveResponse: unknown = ({ body }) => body) {
  const { api } = await renderScreen(<SyncedPreferences />, {
    routes: {
      'GET /me/alert-settings': { level: 'important', quietHours },
      [SAVE_ROUTE]: saveResponse,
    },
  });
  await screen.findByText('Important');
  return () => api.requests.filter(({ route }) => route === SAVE_ROUTE).map(({ body }) => body);
}

test('choosing a level saves it', async () => {
  const listSaved = await renderPreferences();

  fireEvent.press(screen.getByText('Every strong read'));

  await waitFor(() =>
    expect(listSaved()).toEqual([{ level: 'every_strong_read', quietHours: null }]),
  );
  expect(screen.getByRole('radio', { name: /^Every strong read/ })).toBeChecked();
});

test('a failed save returns to the saved level and offers Retry', async () => {
  await renderPreferences(null, NETWORK_FAILURE);

  fireEvent.press(screen.getByText('Every strong read'));

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('radio', { name: /^Important/ })).toBeChecked());
});

test("quiet hours are saved with the device's time zone", async () => {
  const listSaved = await renderPreferences();

  fireEvent(screen.getByLabelText('Quiet hours'), 'valueChange', true);
  fireEvent.press(await screen.findByRole('button', { name: 'Quiet until 07:00' }));
  fireEvent.press(screen.getByRole('radio', { name: '06:00' }));

  await waitFor(() => expect(listSaved().at(-1).quietHours).toEqual({ ...NIGHT, end: '06:00' }));
});

test('quiet hours move to the time zone that the device is now in', async () => {
  const listSaved = await renderPreferences({ ...NIGHT, timeZone: 'Pacific/Chatham' });

  await waitFor(() => expect(listSaved()).toEqual([{ level: 'important', quietHours: NIGHT }]));
});
