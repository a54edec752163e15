// Opens the preview as a fresh install, and fails a test on any console error.

import { test as base, expect, type Locator } from '@playwright/test';

interface Fixtures {
  phone: Locator;
  panel: Locator;
  speaker: Locator;
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.goto('/');
    await provide(page);
    expect(errors).toEqual([]);
  },
  phone: ({ page }, provide) => provide(page.getByRole('main')),
  panel: ({ page }, provide) => provide(page.getByRole('complementary')),
  speaker: ({ page }, provide) => provide(page.locator('audio')),
});
