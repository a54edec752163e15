// Whole trips on the preview's simulated vehicle.

import { expect } from '@playwright/test';
import { getButton, pressButton, pressStopOnMap, startTrip } from './actions';
import { test } from './fixtures';

const RIDE_TIMEOUT = { timeout: 60_000 };

test('a trip runs from the tap on the map to Stop', async ({
  phone,
  speaker,
}) => {
  await pressStopOnMap(phone, 'Central Station');
  await expect(phone.getByText('5.0 km')).toBeVisible();
  await startTrip(phone);

  await expect(phone.getByText("You're nearly there")).toBeVisible(
    RIDE_TIMEOUT
  );
  await expect(phone.getByText(/^\d{3}\sm away$/)).toBeVisible();
  await expect
    .poll(() =>
      speaker.evaluate((audio: HTMLAudioElement) => audio.currentTime)
    )
    .toBeGreaterThan(0);
  await expect(speaker).toHaveJSProperty('paused', false);

  await pressButton(phone, 'Stop');
  await expect(speaker).toHaveJSProperty('paused', true);
  await expect(phone.getByText('Tap the map to pick your stop')).toBeVisible();
});

test('a tunnel ends in the backup alarm', async ({ phone, panel, speaker }) => {
  await panel.getByLabel('Ride to the pin').uncheck();
  await pressStopOnMap(phone, 'Central Station');
  await startTrip(phone);
  await panel.getByLabel('Tunnel').check();
  await panel.getByLabel('Speed-up').selectOption('60×');
  await panel.getByLabel('Ride to the pin').check();

  await expect(phone.getByText('You may be nearly there')).toBeVisible(
    RIDE_TIMEOUT
  );
  await expect(speaker).toHaveJSProperty('paused', false);
});

test('a trip can be resumed after a reload', async ({ page, phone, panel }) => {
  await panel.getByLabel('Ride to the pin').uncheck();
  await pressStopOnMap(phone, 'Central Station');
  await startTrip(phone);

  await page.reload();
  await pressButton(phone.getByRole('dialog'), 'Resume');

  await expect(phone.getByRole('heading')).toHaveText('Central Station');
  await expect(phone.getByText('GPS Good')).toBeVisible();
  await expect(phone.getByLabel('5.0 km')).toBeVisible();
});

test('a repeat trip takes two taps', async ({ phone, panel }) => {
  await panel.getByLabel('Ride to the pin').uncheck();
  await pressStopOnMap(phone, 'Central Station');
  await phone.getByLabel('Label').fill('Gym');
  await startTrip(phone);
  await pressButton(phone, 'Cancel trip');
  await pressButton(phone.getByRole('dialog'), 'Cancel trip');

  await pressButton(phone, 'Gym');
  await pressButton(phone, 'Start trip');

  await expect(phone.getByRole('heading')).toHaveText('Gym');
  await expect(phone.getByText('Alarm set')).toBeVisible();
});

test("the notification's Stop action ends a trip", async ({ phone, panel }) => {
  await panel.getByLabel('Ride to the pin').uncheck();
  await pressStopOnMap(phone, 'Central Station');
  await startTrip(phone);
  const notification = panel.getByRole('listitem');
  await expect(notification).toContainText('5.0 km to Central Station');

  await notification.getByRole('button').click();

  await expect(notification).toBeHidden();
  await expect(phone.getByText('Tap the map to pick your stop')).toBeVisible();
});

test('Back minimises a trip', async ({ page, phone, panel }) => {
  await panel.getByLabel('Ride to the pin').uncheck();
  await pressStopOnMap(phone, 'Central Station');
  await startTrip(phone);

  await page.keyboard.press('Escape');

  await expect(phone.getByRole('button', { name: 'Open trip' })).toBeVisible();
  await expect(getButton(phone, 'Cancel trip')).toBeHidden();
});

test('a double tap on Start does not press Cancel trip', async ({ phone }) => {
  await pressStopOnMap(phone, 'Central Station');

  await getButton(phone, 'Start trip').dblclick({ delay: 60 });

  await expect(phone.getByText('Alarm set')).toBeVisible();
  await expect(phone.getByRole('dialog')).toHaveCount(0);
});
