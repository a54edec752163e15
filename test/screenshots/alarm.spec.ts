// The states of the Alarm screen.

import { test } from './fixtures';
import { LONG_NAME } from './sampleData';

const LABELS = {
  arrival: 'Central Station',
  'no-label': '',
  'long-name': LONG_NAME,
};

for (const [name, label] of Object.entries(LABELS)) {
  test(`alarm-${name}`, async ({ app }) => {
    await app.launchApp();
    await app.startTrip(label);
    await app.advanceSeconds(272);
    await app.expectText("You're nearly there");
  });
}

test('alarm-backup', async ({ app }) => {
  await app.launchApp();
  await app.startTrip();
  await app.advanceSeconds(105);
  await app.setControls({ isInTunnel: true });
  await app.advanceSeconds(180);
  await app.expectText('You may be nearly there');
});
