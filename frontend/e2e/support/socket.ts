import type { Page } from '@playwright/test';

/** Opens `url` and waits until the app's socket has subscribed, so that no later event is missed. */
export async function openWithSocket(page: Page, url: string) {
  const subscription = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => payload.includes('subscribed')),
    );
  await page.goto(url);
  await subscription;
}
