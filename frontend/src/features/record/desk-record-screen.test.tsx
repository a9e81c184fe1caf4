import { onlineManager } from '@tanstack/react-query';
import { File } from 'expo-file-system';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { STALL_TIMEOUT_MS } from '@/lib/stall-timeout';
import { createDeskRecord, createGradedRead, EMPTY_STATS } from '@tests/record-factory';
import { renderScreen } from '@tests/render';
import { advanceTime } from '@tests/timers';

import { DeskRecordScreen } from './desk-record-screen';

jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: {},
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { scheme: 'heft', extra: { webUrl: 'https://heft.example' } } },
}));

function renderDesk(response = createDeskRecord(), url = '/record/stocks') {
  return renderScreen(<DeskRecordScreen />, {
    route: 'record/[desk]',
    url,
    user: null,
    routes: { 'GET /record/stocks': response },
  });
}

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('shows the hit rate with everything needed to judge it, from one request', async () => {
  const { api } = await renderDesk();

  expect(await screen.findByText('56%')).toBeOnTheScreen();
  for (const text of ['48–63%', '52%', '−0.04%', '90 hits', '72 misses', '14 flat', '6 pending']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText('Hit rate · 90 of 162, flats left out')).toBeOnTheScreen();
  expect(screen.getByText('In line with a coin toss')).toBeOnTheScreen();
  expect(api.requests).toHaveLength(1);
});

test('a miss is listed with its marks and opens its evidence', async () => {
  await renderDesk(createDeskRecord({ items: [createGradedRead({ wasMarketClosed: true })] }));

  await pressControl(
    'button',
    'TSLA, Miss, Bearish 49 · 09:31 ET, +0.92% in 24 hours, Market closed',
  );

  expect(screen).toHavePathname('/record/reads/read-1');
});

test('a hit just outside the flat band shows a third digit', async () => {
  await renderDesk(createDeskRecord({ items: [createGradedRead({ movePct: -0.104 })] }));

  expect(await screen.findByText('−0.104%')).toBeOnTheScreen();
});

test('the period changes the figures', async () => {
  await renderDesk(({ query }) => createDeskRecord(query.period === '7d' ? { hitRate: 0.31 } : {}));

  await pressControl('radio', '7 days');

  expect(await screen.findByText('31%')).toBeOnTheScreen();
});

test('a result filter narrows the list and keeps the figures', async () => {
  await renderDesk(({ query }) => createDeskRecord(query.result === 'hit' ? { items: [] } : {}));

  await pressControl('radio', 'Hits');

  expect(await screen.findByText('No reads match')).toBeOnTheScreen();
  expect(screen.getByText('56%')).toBeOnTheScreen();
});

test("a market in the breakdown opens that market's reads", async () => {
  const { api } = await renderDesk();

  await pressControl('tab', 'Markets');
  await pressControl('button', /Tesla/);

  expect(await screen.findByText('TSLA only')).toBeOnTheScreen();
  await waitFor(() => expect(api.requests.at(-1).query).toMatchObject({ symbol: 'TSLA' }));
});

test('choosing a market keeps the result filter', async () => {
  await renderDesk();
  await pressControl('radio', 'Misses');

  await pressControl('tab', 'Markets');
  await pressControl('button', /Tesla/);

  expect(await screen.findByRole('radio', { name: 'Misses' })).toBeChecked();
});

test('a subtotal of few reads is too few to judge', async () => {
  await renderDesk();

  await pressControl('tab', 'Breakdown');

  expect(screen.getByText('2 hits · 1 miss · 0 flat')).toBeOnTheScreen();
  expect(screen.getByText('Too few to judge')).toBeOnTheScreen();
  expect(screen.getByText('No graded reads')).toBeOnTheScreen();
});

test('a screen reader steps through the chart', async () => {
  await renderDesk();

  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByText('6 Jan – 8 Jan: 1 hit · 2 misses · 0 flat')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const olderPage = { items: [createGradedRead({ id: 'read-2', symbol: 'BA' })], breakdown: null };
  await renderDesk(({ query }) => createDeskRecord(query.cursor ? olderPage : { nextCursor: 'a' }));

  expect(await screen.findByText('BA')).toBeOnTheScreen();
  expect(screen.getByText('TSLA')).toBeOnTheScreen();
});

test('an empty record says how many reads are waiting', async () => {
  await renderDesk(createDeskRecord({ ...EMPTY_STATS, items: [] }));

  expect(await screen.findByText(/Waiting now: 6 reads/)).toBeOnTheScreen();
});

test('offline, the record stays under a banner', async () => {
  await renderDesk();
  await screen.findByText('TSLA');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Last updated 10:14 ET')).toBeOnTheScreen();
  expect(screen.getByText('TSLA')).toBeOnTheScreen();
});

test("shares the web app's link", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderDesk();
  await screen.findByText('TSLA');

  await pressControl('button', 'Share link');

  expect(JSON.stringify(share.mock.lastCall)).toContain('https://heft.example/record/stocks');
});

test('exports the CSV through the share sheet', async () => {
  File.downloadFileAsync.mockResolvedValue({ uri: 'file:///record.csv' });
  await renderDesk();

  await pressControl('button', 'Export CSV');

  await waitFor(() => expect(shareAsync.mock.lastCall?.[0]).toBe('file:///record.csv'));
  expect(File.downloadFileAsync.mock.lastCall[0]).toBe(
    'http://api.test/record/stocks/export?period=all',
  );
});

test('the export has the period, result and market of the list', async () => {
  File.downloadFileAsync.mockResolvedValue({ uri: 'file:///record.csv' });
  await renderDesk();
  await pressControl('radio', '7 days');
  await pressControl('radio', 'Misses');
  await pressControl('tab', 'Markets');
  await pressControl('button', /Tesla/);

  await pressControl('button', 'Export CSV');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(File.downloadFileAsync.mock.lastCall[0]).toBe(
    'http://api.test/record/stocks/export?period=7d&result=miss&symbol=TSLA',
  );
});

test('an export ends once it stops making progress', async () => {
  File.downloadFileAsync.mockReturnValue(new Promise(() => {}));
  await renderDesk();
  await pressControl('button', 'Export CSV');
  await advanceTime(STALL_TIMEOUT_MS - 1000);
  const [, , { signal, onProgress }] = File.downloadFileAsync.mock.lastCall;

  onProgress();
  await advanceTime(STALL_TIMEOUT_MS - 1000);
  expect(screen.getByText('Exporting…')).toBeOnTheScreen();
  await advanceTime(1100);

  expect(screen.getByText("Couldn't export the record.")).toBeOnTheScreen();
  expect(signal.aborted).toBe(true);
});

test('a failed export says so', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('UnableToDownload'));
  await renderDesk();

  await pressControl('button', 'Export CSV');

  expect(await screen.findByText(/Couldn't export the record/)).toBeOnTheScreen();
});

test('an unknown desk is not found', async () => {
  await renderDesk(undefined, '/record/constructor');

  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});
