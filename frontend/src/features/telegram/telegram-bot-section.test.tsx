import { NETWORK_FAILURE } from '@tests/api-stub';
import { renderScreen } from '@tests/render';
import * as Clipboard from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Alert, Linking } from 'react-native';

import { emitSocketEvent } from '@/api/socket/events';

import { TelegramBotSection } from './telegram-bot-section';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const CHAT_URL = 'https://telegram.test/heft_bot';
const INVITATION = {
  code: 'ABCD2345WXYZ',
  url: `${CHAT_URL}?start=ABCD2345WXYZ`,
  expiresAt: '2027-01-12T15:24:00Z',
};

const createLink = (status) => ({ status, botUsername: 'heft_bot', chatUrl: CHAT_URL });

function renderSection(link, routes = {}) {
  return renderScreen(<TelegramBotSection />, {
    routes: {
      'GET /me/telegram': link,
      'POST /me/telegram/invitation': INVITATION,
      'DELETE /me/telegram': createLink('unlinked'),
      ...routes,
    },
  });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

beforeEach(() => jest.spyOn(Linking, 'openURL').mockResolvedValue(true));

test('connecting opens Telegram with the one-time code', async () => {
  await renderSection(createLink('unlinked'));

  await pressButton(/Connect the bot/);
  await pressButton('Open Telegram');

  expect(Linking.openURL).toHaveBeenCalledWith(INVITATION.url);
});

test('the start message can be copied for another device', async () => {
  await renderSection(createLink('unlinked'));

  await pressButton(/Connect the bot/);
  await pressButton('Copy message');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('/start ABCD2345WXYZ');
});

test('the sheet closes when the chat is linked', async () => {
  const { api } = await renderSection(createLink('unlinked'));
  await pressButton(/Connect the bot/);
  await screen.findByText('/start ABCD2345WXYZ');

  api.routes['GET /me/telegram'] = createLink('linked');
  act(() => emitSocketEvent({ type: 'account' }));

  expect(await screen.findByText(/^Connected/)).toBeOnTheScreen();
  expect(screen.queryByText('/start ABCD2345WXYZ')).toBeNull();
});

test('an expired code can be replaced', async () => {
  const { api } = await renderSection(createLink('unlinked'));
  await pressButton(/Connect the bot/);
  await screen.findByText('/start ABCD2345WXYZ');
  api.routes['POST /me/telegram/invitation'] = { ...INVITATION, code: 'NEWCODE23456' };

  act(() => jest.advanceTimersByTime(10 * 60_000));
  await pressButton('Get a new code');

  expect(await screen.findByText('/start NEWCODE23456')).toBeOnTheScreen();
});

test('a failed invitation shows a message', async () => {
  await renderSection(createLink('unlinked'), { 'POST /me/telegram/invitation': NETWORK_FAILURE });

  await pressButton(/Connect the bot/);

  expect(await screen.findByText(/Can't reach Heft/)).toBeOnTheScreen();
});

test('disconnecting asks for confirmation first', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const { api } = await renderSection(createLink('linked'));

  await pressButton(/Disconnect the bot/);
  expect(api.requests.map(({ route }) => route)).not.toContain('DELETE /me/telegram');
  const confirmButton = alert.mock.calls[0][2].find(({ text }) => text === 'Disconnect');
  await act(async () => confirmButton.onPress());

  expect(await screen.findByText('Connect the bot')).toBeOnTheScreen();
});

test('a stopped chat says how to resume, and opens the chat', async () => {
  await renderSection(createLink('stopped'));

  await pressButton(/Send \/start to turn them back on/);

  expect(Linking.openURL).toHaveBeenCalledWith(CHAT_URL);
});

test('a server without a bot offers no action', async () => {
  await renderSection({ status: 'unavailable', botUsername: null, chatUrl: null });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a failed renewal closes the sheet, which would cover the message', async () => {
  const { api } = await renderSection(createLink('unlinked'));
  await pressButton(/Connect the bot/);
  await screen.findByText('/start ABCD2345WXYZ');
  api.routes['POST /me/telegram/invitation'] = NETWORK_FAILURE;
  act(() => jest.advanceTimersByTime(10 * 60_000));

  await pressButton('Get a new code');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('This code has expired.')).toBeNull();
});
