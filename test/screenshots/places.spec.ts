// The states of the Places tab.

import { expect } from '@playwright/test';
import { getButton, openTab, swipeLeft } from '../browser/actions';
import { test } from './fixtures';
import type { PreviewDriver } from './previewDriver';
import { LONG_NAME, MAX_PLACES, PLACES, RECENT_STOPS } from './sampleData';

async function openPlaces(
  app: PreviewDriver,
  places = PLACES,
  recentStops = RECENT_STOPS
) {
  await app.launchApp({}, { places, recentStops });
  await openTab(app.phone, 'Places');
}

async function chooseMenuAction(app: PreviewDriver, name: string) {
  await openPlaces(app);
  await app.pressButton('Options for Airport');
  await app.pressButton(name);
}

test('places-list', async ({ app }) => {
  await openPlaces(app);
  await app.expectText('Clear recents');
});

test('places-empty', async ({ app }) => {
  await openPlaces(app, [], []);
  await app.expectText('No saved places yet');
});

test('places-no-saved', async ({ app }) => {
  await openPlaces(app, [], RECENT_STOPS);
  await app.expectText('No saved places yet');
});

test('places-no-recents', async ({ app }) => {
  await openPlaces(app, PLACES, []);
  await app.expectText('Your recent stops will appear here.');
});

test('places-fifty', async ({ app }) => {
  await openPlaces(app, MAX_PLACES);
  await app.expectText(LONG_NAME);
});

test('places-swipe', async ({ app }) => {
  await openPlaces(app);
  await swipeLeft(getButton(app.phone, 'Work'));
  await expect(getButton(app.phone, 'Delete')).toBeVisible();
});

test('places-menu', async ({ app }) => {
  await openPlaces(app);
  await app.pressButton('Options for Airport');
  await app.expectDialog('Airport');
});

test('places-rename', async ({ app }) => {
  await chooseMenuAction(app, 'Rename');
  await app.expectDialog('Rename place');
});

test('places-rename-keyboard', async ({ app }) => {
  await chooseMenuAction(app, 'Rename');
  await app.reserveKeyboardSpace();
  await expect(getButton(app.phone, 'Save')).toBeInViewport();
});

test('places-change-radius', async ({ app }) => {
  await chooseMenuAction(app, 'Change alert distance');
  await app.expectDialog('Alert distance');
});

test('places-undo', async ({ app }) => {
  await chooseMenuAction(app, 'Delete');
  await app.expectText('Deleted Airport');
});

test('places-clear-recents', async ({ app }) => {
  await openPlaces(app);
  await app.pressButton('Clear recents');
  await app.expectDialog('Clear your recent stops?');
});
