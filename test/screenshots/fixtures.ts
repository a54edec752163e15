// Saves the screen that a test ends on as out/screenshots/PROJECT/TITLE.png.

import path from 'node:path';
import { test as base, type Page } from '@playwright/test';
import { OUTPUT_DIRECTORY } from '../browser/previewConfig';
import { PreviewDriver } from './previewDriver';

const IDLE_DURATION_MS = 250;

export interface ScreenshotOptions {
  insets: { top: number; bottom: number };
}

/** Layout, the sheet and the camera take several frames to follow a change. */
function waitUntilIdle(page: Page) {
  return page.evaluate(async durationMs => {
    await document.fonts.ready;
    let isChanging = true;
    new MutationObserver(() => (isChanging = true)).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (isChanging) {
      isChanging = false;
      await new Promise(resolve => setTimeout(resolve, durationMs));
      await new Promise(requestAnimationFrame);
    }
  }, IDLE_DURATION_MS);
}

export const test = base.extend<ScreenshotOptions & { app: PreviewDriver }>({
  insets: [{ top: 0, bottom: 0 }, { option: true }],
  app: async ({ page, insets }, provide, testInfo) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provide(new PreviewDriver(page));

    if (testInfo.status !== 'passed') return;
    await page.mouse.move(0, 0);
    await waitUntilIdle(page);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        'screenshots',
        testInfo.project.name,
        `${testInfo.title}.png`
      ),
      style: '#panel { display: none !important }',
    });
  },
});
