// Saved places, with the browser's real storage and pointer gestures.

import { expect } from '@playwright/test';
import {
  getButton,
  openTab,
  pressButton,
  pressStopOnMap,
  swipeLeft,
} from './actions';
import { test } from './fixtures';

const EMPTY_TEXT = 'No saved places yet. Save one from the map.';

test.beforeEach(async ({ phone }) => {
  await pressStopOnMap(phone, 'Old Town');
  await phone.getByRole('switch', { name: 'Save place' }).click();
  await phone.getByLabel('Place name').fill('Gym');
  await pressButton(phone, 'Save');
});

test('a saved place is kept across a reload', async ({ page, phone }) => {
  await page.reload();

  await expect(getButton(phone, 'Gym')).toBeVisible();
});

test('Undo restores a place deleted by a swipe', async ({ phone }) => {
  await openTab(phone, 'Places');
  await swipeLeft(getButton(phone, 'Gym'));
  await pressButton(phone, 'Delete');
  await expect(phone.getByText(EMPTY_TEXT)).toBeVisible();

  await pressButton(phone, 'Undo');

  await expect(getButton(phone, 'Gym')).toBeVisible();
  await expect(phone.getByText(EMPTY_TEXT)).toBeHidden();
});
