// Sound and vibration of a trip's alarm and of the samples in Settings.

import { launchServices, launchTrip } from '../support/serviceHarness';
import { listActiveResources } from '../support/resources';

describe("a trip's alarm", () => {
  test('uses the tone and vibration setting at the time it rings', async () => {
    const app = await launchTrip(2000);
    app.services.settings.updateSettings({ toneId: 'siren', vibrate: false });

    await app.emitFix(900);

    expect(app.platform.audio.playingToneId).toBe('siren');
    expect(app.platform.vibration.isVibrating).toBe(false);
  });

  test('has no timeout', async () => {
    const app = await launchTrip(2000);
    await app.emitFix(900);

    await app.advanceSeconds(3600);

    expect(app.isSoundPlaying).toBe(true);
  });

  test('continues after the vehicle has passed the stop', async () => {
    const app = await launchTrip(2000);
    await app.emitFix(900);

    await app.emitFix(-1500);

    expect(app.isSoundPlaying).toBe(true);
  });

  test('vibrates again after the system cancels the vibration', async () => {
    const app = await launchTrip(2000);
    await app.emitFix(900);

    app.platform.vibration.cancel();
    await app.advanceSeconds(1);

    expect(app.platform.vibration.isVibrating).toBe(true);
  });

  test('cannot be replaced or stopped by a sample', async () => {
    const app = await launchTrip(2000);
    await app.emitFix(900);

    app.services.alarm.startSample('tonePreview');
    app.services.alarm.stopSample();

    expect(app.isSoundPlaying).toBe(true);
  });
});

describe('a sample', () => {
  test('counts down the seconds that remain', async () => {
    const app = await launchServices();
    app.services.alarm.startSample('testAlarm');

    await app.advanceSeconds(4);

    expect(app.services.alarm.store.getState().remainingS).toBe(6);
  });

  test('of a tone does not vibrate, even when it replaces the test alarm', async () => {
    const app = await launchServices();
    app.services.alarm.startSample('testAlarm');

    app.services.alarm.startSample('tonePreview');

    expect(app.platform.vibration.isVibrating).toBe(false);
  });

  test('leaves nothing running when it ends', async () => {
    const app = await launchServices();
    app.services.alarm.startSample('testAlarm');
    app.services.alarm.startSample('tonePreview');

    await app.advanceSeconds(3);

    expect(listActiveResources(app.platform)).toEqual([]);
  });
});

describe('edge case 17', () => {
  test('the 10 s limit does not stop a real alarm that interrupts the test alarm', async () => {
    const app = await launchTrip(2000);
    app.services.alarm.startSample('testAlarm');

    await app.emitFix(900);
    await app.advanceSeconds(15);

    expect(app.isSoundPlaying).toBe(true);
    expect(app.platform.vibration.isVibrating).toBe(true);
  });

  test('a lone test alarm ends at 10 s while the screen is locked', async () => {
    const app = await launchServices();
    app.services.alarm.startSample('testAlarm');
    app.platform.lifecycle.setActive(false);

    app.platform.clock.advance(10_000);
    app.platform.heartbeat.emitBeat();

    expect(app.isSoundPlaying).toBe(false);
  });
});
