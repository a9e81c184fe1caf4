import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { emitSocketEvent } from '@/api/socket/events';
import { createBoardRow } from '@tests/board-factory';
import { createFocusItem, DAY_CHART, RELEASE } from '@tests/focus-factory';
import { createEvent } from '@tests/timeline-factory';
import { renderScreen } from '@tests/render';

import { FocusScreen } from './focus-screen';

function createFocus(overrides = {}) {
  return {
    items: [createFocusItem()],
    sharedDriver: null,
    nearest: null,
    thresholdPoints: 15,
    marketCount: 3,
    resumesAt: null,
    isNewsDelayed: false,
    ...overrides,
  };
}

function renderFocus(overrides = {}) {
  return renderScreen(<FocusScreen />, { routes: { 'GET /focus': createFocus(overrides) } });
}

test('a card opens its market', async () => {
  await renderFocus();

  fireEvent.press(await screen.findByText('+61 pts'));

  expect(screen).toHavePathname('/markets/XAUUSD');
});

test('a card shows its event, the price since, and what is due', async () => {
  const events = [createEvent({ isMajor: true, headlineId: 'headline-9' })];
  await renderFocus({ items: [createFocusItem({ events, nextRelease: RELEASE })] });
  expect(await screen.findByText('Bullish · 08:30 ET · Wire and 2 more')).toBeOnTheScreen();
  expect(screen.getByText('Price +0.42% since')).toBeOnTheScreen();
  expect(screen.getByText('US retail sales')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Major event'));

  expect(screen).toHavePathname('/headlines/headline-9');
});

test('a step that a correction caused says so', async () => {
  const points = [DAY_CHART.points[0], { ...DAY_CHART.points[1], isCorrection: true }];
  await renderFocus({ items: [createFocusItem({ chart: { ...DAY_CHART, points } })] });

  expect(await screen.findByRole('adjustable')).toHaveAccessibilityValue({
    text: /A report was corrected or withdrawn/,
  });
});

test('dragging to a step shows its headline', async () => {
  await renderFocus();
  fireEvent(await screen.findByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: 240 } },
  });
  await act(() => jest.advanceTimersByTimeAsync(0));

  act(() => fireGestureHandler(getByGestureTestId('chart-drag-XAUUSD'), [{ x: 155 }]));

  expect(screen.getByText('08:30 ET · moved the net +61')).toBeOnTheScreen();
  expect(screen.getByText('Yields slide')).toBeOnTheScreen();
});

test('a screen reader gets a summary and moves between steps', async () => {
  await renderFocus();
  const chart = await screen.findByRole('adjustable', {
    name: /from \+5 to \+52 in 2 steps, low −9/,
  });
  const decrementEvent = { nativeEvent: { actionName: 'decrement' } };

  fireEvent(chart, 'accessibilityAction', decrementEvent);
  fireEvent(chart, 'accessibilityAction', decrementEvent);

  expect(chart).toHaveAccessibilityValue({
    text: 'Yesterday 23:00 ET, Net −9 · 2,680.00. Older news left the 24-hour window.',
  });
});

test('state events of one headline share a refetch', async () => {
  const { api } = await renderFocus();
  await screen.findByText('+61 pts');
  api.routes['GET /focus'] = createFocus({ items: [createFocusItem({ netChange: 70 })] });

  act(() => {
    emitSocketEvent({ type: 'state', row: createBoardRow() });
    emitSocketEvent({ type: 'state', row: createBoardRow({ symbol: 'XAGUSD' }) });
  });

  expect(await screen.findByText('+70 pts')).toBeOnTheScreen();
  expect(api.requests.filter(({ route }) => route === 'GET /focus')).toHaveLength(2);
});

test('with no shift, the nearest market gets one line and no card', async () => {
  await renderFocus({ items: [], nearest: { symbol: 'WTI', name: 'Crude', netChange: -14 } });

  expect(await screen.findByText('Nothing is shifting')).toBeOnTheScreen();
  expect(screen.getByText('Closest: WTI, −14 pts')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

test('an empty board offers Symbol Search', async () => {
  await renderFocus({ items: [], marketCount: 0 });

  fireEvent.press(await screen.findByRole('button', { name: 'Add market' }));

  expect(screen).toHavePathname('/search');
});
