// Passenger actions that the browser tests and the screenshots share.

import { expect, type Locator } from '@playwright/test';

export function getButton(scope: Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Locator, name: string) {
  return getButton(scope, name).click();
}

export function pressStopOnMap(phone: Locator, name: string) {
  return pressButton(phone.getByTestId('map'), name);
}

export function openTab(phone: Locator, name: string) {
  return phone.getByRole('tab', { name }).click();
}

export async function startTrip(phone: Locator) {
  await pressButton(phone, 'Start trip');
  await expect(phone.getByText('Alarm set')).toBeVisible();
}

export async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('swipeLeft requires a visible row');
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width - 8, y);
  await mouse.down();
  await mouse.move(box.x, y, { steps: 12 });
  await mouse.up();
}
