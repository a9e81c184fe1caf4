import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { FRONTEND_DIRECTORY } from './servers';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect.getTiming().iterations !== Infinity)
        .map((animation) => animation.finished),
    );
    // A resize takes one frame to measure, one to render and one to paint.
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function saveScreenshots(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForPaint(page);
    const fileName = `${name}-${viewport.width}x${viewport.height}.png`;
    await page.screenshot({ path: path.join(FRONTEND_DIRECTORY, 'screenshots', fileName) });
  }
}

/** Fails on a serious accessibility violation. With HEFT_SAVE_SCREENSHOTS set, also saves screenshots. */
export async function captureScreen(page: Page, name: string) {
  await waitForPaint(page);
  if (process.env.HEFT_SAVE_SCREENSHOTS) await saveScreenshots(page, name);

  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html.slice(0, 300)}`),
    );
  expect(seriousViolations, `accessibility violations on ${name}`).toEqual([]);
}
