import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { emitSocketEvent } from '@/api/socket/events';
import { createBoardRow } from '@tests/board-factory';
import { createFocusItem } from '@tests/focus-factory';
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

test('with no shift, the nearest candidate is shown', async () => {
  await renderFocus({ items: [], nearest: createFocusItem({ netChange: -1 }) });

  expect(await screen.findByText('Nothing is shifting')).toBeOnTheScreen();
  expect(screen.getByText('−1 pt')).toBeOnTheScreen();
});

test('an empty board offers Symbol Search', async () => {
  await renderFocus({ items: [], marketCount: 0 });

  fireEvent.press(await screen.findByRole('button', { name: 'Add market' }));

  expect(screen).toHavePathname('/search');
});
