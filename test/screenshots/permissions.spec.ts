// The explanations before the system prompts, and the blocking explainers.

import type { Controls } from '../../dev/preview/controls';
import { test } from './fixtures';
import type { PreviewDriver } from './previewDriver';

const PERMISSIONS = [
  {
    name: 'location',
    controls: { locationForeground: false },
    promptTitle: 'Allow location',
    blockedTitle: 'Dozeline needs your location',
  },
  {
    name: 'background',
    controls: { locationAlways: false },
    promptTitle: 'Allow location while you sleep',
    blockedTitle: 'Dozeline needs background location',
  },
  {
    name: 'notifications',
    controls: { notifications: false },
    promptTitle: 'Allow notifications',
    blockedTitle: 'Dozeline needs notifications',
  },
];

async function attemptStart(app: PreviewDriver, controls: Partial<Controls>) {
  await app.launchApp({ ...controls, grantsPrompts: false });
  await app.pickStop();
  await app.pressButton('Start trip');
}

for (const { name, controls, promptTitle, blockedTitle } of PERMISSIONS) {
  test(`permission-prompt-${name}`, async ({ app }) => {
    await attemptStart(app, controls);
    await app.expectDialog(promptTitle);
  });

  test(`permission-blocked-${name}`, async ({ app }) => {
    await attemptStart(app, controls);
    await app.pressButton('Continue');
    await app.expectDialog(blockedTitle);
  });
}

test('permission-blocked-precise', async ({ app }) => {
  await attemptStart(app, { preciseLocation: false });
  await app.expectDialog('Dozeline needs precise location');
});

test('permission-blocked-location-off', async ({ app }) => {
  await attemptStart(app, { locationServicesOn: false });
  await app.expectDialog('Location is off');
});
