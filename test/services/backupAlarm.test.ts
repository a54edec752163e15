// The backup alarm through the services, with a 1 km alert distance.

import {
  flushPromises,
  launchTrip,
  type ServiceHarness,
} from '../support/serviceHarness';

/** Emits one fix a second on the way from `fromM` to `toM`, or until the alarm. */
async function simulateRide(
  harness: ServiceHarness,
  [fromM, toM]: [number, number],
  speedMps: number,
  accuracyM?: number
) {
  let distanceM = fromM;
  while (distanceM > toM && !harness.isSoundPlaying) {
    distanceM -= speedMps;
    await harness.emitFix(distanceM, accuracyM);
  }
  return distanceM;
}

/** Closes at 15 m/s until the last fix, 3 km out and 200 s from the stop. */
async function enterTunnel() {
  const harness = await launchTrip(7500);
  await simulateRide(harness, [7500, 3000], 15);
  return harness;
}

async function measureSecondsUntilAlarm(harness: ServiceHarness) {
  for (let elapsedS = 0; elapsedS <= 3600; elapsedS += 1) {
    if (harness.isSoundPlaying) return elapsedS;
    await harness.advanceSeconds(1);
  }
  return Infinity;
}

async function ringBackupAlarm() {
  const harness = await enterTunnel();
  await measureSecondsUntilAlarm(harness);
  return harness;
}

async function snoozeBackupAlarm() {
  const harness = await ringBackupAlarm();
  harness.services.trip.snoozeBackupAlarm();
  await flushPromises();
  return harness;
}

async function resumeAfterKill(harness: ServiceHarness, downtimeS: number) {
  const relaunched = await harness.killAndRelaunch(downtimeS);
  await relaunched.services.preflight.requestResume();
  return relaunched;
}

describe('without usable fixes', () => {
  test('edge case 1: rings before the stop when the last fix is 3 km out', async () => {
    const harness = await enterTunnel();

    const alarmS = await measureSecondsUntilAlarm(harness);

    expect(alarmS).toBeGreaterThan(90);
    expect(alarmS).toBeLessThan(200 - 60);
    expect(harness.status?.alarmReason).toBe('estimate');
  });

  test.each([
    ['from the start', 800],
    ['after a good fix on the platform', 10],
  ])(
    'edge case 2: rings before the stop with 800 m accuracy %s',
    async (_name, startAccuracyM) => {
      const harness = await launchTrip(null);
      await harness.emitFix(60_000, startAccuracyM);

      const distanceM = await simulateRide(harness, [60_000, 0], 70, 800);

      expect(harness.status?.alarmReason).toBe('estimate');
      expect(distanceM).toBeGreaterThan(1000);
      expect(distanceM).toBeLessThan(1000 + 60 * 70);
    }
  );

  test('edge case 2: rings between 800 m fixes that are 60 s apart', async () => {
    const harness = await launchTrip(60_000);
    for (let distanceM = 55_800; distanceM >= 5400; distanceM -= 4200) {
      await harness.advanceSeconds(59);
      await harness.emitFix(distanceM, 800);
    }

    const alarmS = await measureSecondsUntilAlarm(harness);

    expect(alarmS).toBeGreaterThan(0);
    expect(alarmS).toBeLessThan(4400 / 70);
  });

  test('edge case 16: rings on time after fixes jump back 15 km', async () => {
    const harness = await launchTrip(20_000);
    await simulateRide(harness, [20_000, 5000], 25);
    for (let count = 0; count < 20; count += 1) {
      await harness.emitFix(20_000, 16);
    }

    const alarmS = 20 + (await measureSecondsUntilAlarm(harness));

    expect(alarmS).toBeGreaterThan(120);
    expect(alarmS).toBeLessThan(5000 / 25 - 30);
  });

  test('waits for the Lost status, even if the estimate is due sooner', async () => {
    const harness = await launchTrip(4100);
    await simulateRide(harness, [4100, 1100], 15);

    expect(await measureSecondsUntilAlarm(harness)).toBe(60);
    expect(harness.status?.gpsStatus).toBe('lost');
  });

  test('does not ring if no fix of any accuracy has arrived', async () => {
    const harness = await launchTrip(null);

    expect(await measureSecondsUntilAlarm(harness)).toBe(Infinity);
  });

  test('discards an ignored seed at the first usable fix', async () => {
    const harness = await launchTrip(null);
    await harness.emitFix(1200, 9000);
    await harness.emitFix(9000);

    expect(await measureSecondsUntilAlarm(harness)).toBeGreaterThan(900);
  });

  test('keeps the distance, mode and Lost status despite ignored fixes', async () => {
    const harness = await launchTrip(30_000);

    await simulateRide(harness, [30_000, 9000], 70, 800);

    expect(harness.status).toMatchObject({
      distanceM: expect.closeTo(30_000),
      trackingMode: 'coarse',
      gpsStatus: 'lost',
    });
  });

  test('announces the minutes until it rings', async () => {
    const harness = await launchTrip(9000);
    await harness.advanceSeconds(60);
    const announcedMinutes = harness.status?.minutesUntilAlarm;

    const alarmS = await measureSecondsUntilAlarm(harness);

    expect(announcedMinutes).toBe(Math.round(alarmS / 60));
  });
});

test('does not ring while a stationary vehicle has a signal', async () => {
  const harness = await launchTrip(4200);
  await simulateRide(harness, [4200, 1200], 15);

  for (let count = 0; count < 1200; count += 1) await harness.emitFix(1200);

  expect(harness.status).toMatchObject({
    state: 'armed',
    minutesUntilAlarm: null,
  });
});

describe('with the Settings switch off', () => {
  async function enterTunnelWithSwitchOff() {
    const harness = await enterTunnel();
    harness.services.settings.updateSettings({ backupAlarmEnabled: false });
    await harness.advanceSeconds(600);
    return harness;
  }

  test('neither rings nor announces a time', async () => {
    const { status } = await enterTunnelWithSwitchOff();

    expect(status).toMatchObject({ state: 'armed', minutesUntilAlarm: null });
  });

  test('rings an overdue alarm once it is switched on', async () => {
    const harness = await enterTunnelWithSwitchOff();

    harness.services.settings.updateSettings({ backupAlarmEnabled: true });

    expect(await measureSecondsUntilAlarm(harness)).toBeLessThanOrEqual(1);
  });
});

describe('"Not there yet"', () => {
  test('silences the alarm and returns to armed', async () => {
    const { isSoundPlaying, status } = await snoozeBackupAlarm();

    expect(isSoundPlaying).toBe(false);
    expect(status).toMatchObject({ state: 'armed', alarmReason: null });
  });

  test('rings again after 3 minutes without a fix', async () => {
    expect(await measureSecondsUntilAlarm(await snoozeBackupAlarm())).toBe(180);
  });

  test('keeps the arrival trigger live', async () => {
    const harness = await snoozeBackupAlarm();

    await harness.emitFix(900);

    expect(harness.isSoundPlaying).toBe(true);
    expect(harness.status?.alarmReason).toBe('arrival');
  });

  test('does not silence an arrival alarm', async () => {
    const harness = await launchTrip(2000);
    await harness.emitFix(900);

    harness.services.trip.snoozeBackupAlarm();

    expect(harness.status?.state).toBe('alarming');
  });
});

describe('during a backup alarm', () => {
  test('an arrival turns it into the normal alarm without a restart', async () => {
    const harness = await ringBackupAlarm();

    await harness.emitFix(900);

    expect(harness.status?.alarmReason).toBe('arrival');
    expect(harness.platform.audio.playCount).toBe(1);
  });

  test('a fix outside the alert distance does not silence it', async () => {
    const harness = await ringBackupAlarm();

    await harness.emitFix(2000);

    expect(harness.isSoundPlaying).toBe(true);
  });
});

describe('after Resume', () => {
  test('counts from the stored distance and fix time', async () => {
    const uninterruptedS = await measureSecondsUntilAlarm(
      await launchTrip(6000)
    );
    const harness = await resumeAfterKill(await launchTrip(6000), 120);

    expect(await measureSecondsUntilAlarm(harness)).toBe(uninterruptedS - 120);
  });

  test('an old trip waits 60 s for a fix', async () => {
    const harness = await resumeAfterKill(await enterTunnel(), 3 * 3600);

    expect(await measureSecondsUntilAlarm(harness)).toBe(60);
  });

  test('the first fix replaces the stored distance of an old trip', async () => {
    const harness = await resumeAfterKill(await enterTunnel(), 3 * 3600);

    await harness.emitFix(9000);

    expect(await measureSecondsUntilAlarm(harness)).toBeGreaterThan(900);
  });
});
