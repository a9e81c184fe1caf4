import { expect, test } from './support/fixtures';
import { openWithSocket } from './support/socket';

const CHAT_PATH = '/dev/telegram/chats/7/messages';

test('a market added in the bot appears on the open Board', async ({ page, backend, signIn }) => {
  await signIn();
  const { code } = await backend.send('POST', '/me/telegram/invitation');
  await backend.send('POST', CHAT_PATH, { text: `/start ${code}` });
  await openWithSocket(page, '/');
  await expect(page.getByText('Pin your first market')).toBeVisible();

  await backend.send('POST', CHAT_PATH, { text: '/add XAUUSDm' });

  await expect(page.getByText('1/5')).toBeVisible();
  await expect(page.getByText('Metals')).toBeVisible();
  expect((await backend.send('GET', CHAT_PATH)).at(-1).text).toBe(
    'XAUUSD (Gold) is on your board.',
  );
});

test('the bot is connected and disconnected from Settings', async ({
  page,
  context,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Connect the bot/ }).click();
  await expect(page.getByText(/^\/start \w{12}$/)).toBeVisible();
  await captureScreen('telegram-invitation');

  const chatPagePromise = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Open Telegram' }).click();
  const chatPage = await chatPagePromise;
  await chatPage.getByRole('button', { name: 'Send' }).click();
  await expect(chatPage.getByText('This chat is linked to your Heft account')).toBeVisible();
  await chatPage.close();

  await expect(page.getByText('Connected. Your alerts arrive there too.')).toBeVisible();
  await page.getByRole('button', { name: 'Disconnect the bot' }).scrollIntoViewIfNeeded();
  await captureScreen('telegram-linked');
  await page.getByRole('button', { name: 'Disconnect the bot' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(page.getByRole('button', { name: /^Connect the bot/ })).toBeVisible();
});
