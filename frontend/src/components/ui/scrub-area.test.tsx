import { renderScreen } from '@tests/render';
import { screen } from 'expo-router/testing-library';

import { ScrubArea } from './scrub-area';

test("a screen with a chart turns off iOS's full-screen back swipe", async () => {
  await renderScreen(
    <ScrubArea dragTestId="drag" onScrub={jest.fn()} onStep={jest.fn()}>
      {() => null}
    </ScrubArea>,
  );

  expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
});
