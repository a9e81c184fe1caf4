import { createBoard, createBoardRow, createMarketEvent } from '@tests/board-factory';
import { renderScreen } from '@tests/render';
import { advanceTime } from '@tests/timers';
import { fireEvent, screen } from 'expo-router/testing-library';

import { BoardScreen } from './board-screen';
import { listSparklinePrices } from './row-presenter';

const EVENT_TITLE = createMarketEvent().title;
const QUIET = { lean: 'quiet', strength: 0, headlineCount: 0, leadEvent: null, changePct: null };

async function renderRow(overrides, options = {}) {
  const routes = { 'GET /board': createBoard([createBoardRow(overrides)]) };
  const runtime = await renderScreen(<BoardScreen />, { routes, ...options });
  return { ...runtime, row: await screen.findByRole('button', { name: /^XAUUSD, / }) };
}

test('a screen reader hears the lean, the price, both changes and the leading event', async () => {
  const { row } = await renderRow({ chaseStatus: 'stretched' });

  expect(row).toHaveAccessibleName(
    `XAUUSD, Gold, Bullish, strength 52, price 2,684.10, +1.38% on the day, +0.42% since 08:31 read, STRETCHED, ${EVENT_TITLE}`,
  );
});

test.each([
  [{}, /Bullish 52.*2,684.10.*Central banks.*\+1.38%.*\+0.42% since 08:31 read/],
  [{ leadEvent: createMarketEvent({ isMajor: true }) }, /Major · Central banks/],
  [{ lean: 'bearish' }, /Bullish · Central banks.*since 08:31 bullish read/],
  [{ isPaused: true, isMarketClosed: true, chaseStatus: 'no_chase' }, /· GoldPaused$/],
  [{ isMarketClosed: true, chaseStatus: 'no_chase' }, /NO-CHASEClosed$/],
  [{ isThin: true }, /Little news/],
  [{ isNewsDelayed: true }, /Bullish 52.*News delayed$/],
  [{ price: null, dayChangePct: null, changePct: null }, /No price/],
  [{ leadEvent: null }, /Only follow-ups to earlier news/],
  [{ sinceRead: { direction: 'bull', postedAt: '2027-01-11T18:37:00Z' } }, /since Mon 13:37 read/],
  [QUIET, /Quiet.*No headlines in the last 24 hours/],
  [{ ...QUIET, isNewsDelayed: true }, /^XAUUSD.?News delayed.*may be missing/],
  [{ ...QUIET, isNewsUnavailable: true }, /^XAUUSD.?No news source/],
])('a row with %j shows %s', async (overrides, expected) => {
  const { row } = await renderRow(overrides);

  expect(row).toHaveTextContent(expected);
});

test('a row that an earlier release cached still shows', async () => {
  const newFields = ['previousClose', 'dayChangePct', 'sparkline', 'leadEvent', 'sinceRead'];

  const { row } = await renderRow(Object.fromEntries(newFields.map((name) => [name, undefined])));

  expect(row).toHaveTextContent(/Bullish 52.*\+0.42% since read/);
});

test('the sparkline ends at the live price', () => {
  expect(listSparklinePrices({ sparkline: [1, 2, 3], price: 4 })).toEqual([1, 2, 4]);
});

test('compact rows drop only the event', async () => {
  const { row } = await renderRow({ chaseStatus: 'stretched' });

  fireEvent.press(screen.getByRole('switch', { name: 'Compact rows' }));

  expect(screen.queryByText(EVENT_TITLE)).not.toBeOnTheScreen();
  expect(row).toHaveTextContent(/Bullish 52.*2,684.10.*since 08:31 read.*STRETCHED.*\+1.38%/);
});

test('the choice of compact rows survives a restart', async () => {
  await renderRow();
  fireEvent.press(screen.getByRole('switch', { name: 'Compact rows' }));
  await advanceTime();
  screen.unmount();

  await renderRow({}, { user: null });

  expect(screen.getByRole('switch', { name: 'Compact rows' })).toBeChecked();
});
