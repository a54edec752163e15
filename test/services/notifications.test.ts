// The notifications of a trip, the watchdog, and location being switched off.

import { flushPromises, launchTrip } from '../support/serviceHarness';

describe('the trip notification', () => {
  test('mirrors the distance', async () => {
    const app = await launchTrip(5000);

    await app.emitFix(4200);

    expect(app.platform.notifications.shown.get('tripStatus')?.title).toBe(
      '4.2 km to Central Station'
    );
  });

  test('says that it is waiting before the first fix', async () => {
    const app = await launchTrip(null, { label: null });

    expect(app.platform.notifications.shown.get('tripStatus')).toEqual({
      title: 'Heading to your stop',
      body: 'Waiting for GPS',
    });
  });

  test('is not posted again while its text is the same', async () => {
    const app = await launchTrip(5000);

    await app.emitFix(4999);
    await app.advanceSeconds(10);

    expect(app.platform.notifications.showCounts.get('tripStatus')).toBe(1);
  });
});

describe('the alarm notification', () => {
  test('names the stop', async () => {
    const app = await launchTrip(2000);

    await app.emitFix(900);

    expect(app.platform.notifications.shown.get('alarm')).toEqual({
      title: "You're nearly there",
      body: 'Central Station',
    });
  });

  test('is posted once although the distance keeps changing', async () => {
    const app = await launchTrip(2000);

    for (const distanceM of [900, 700, 500]) await app.emitFix(distanceM);

    expect(app.platform.notifications.showCounts.get('alarm')).toBe(1);
  });
});

describe('the Lost notification', () => {
  test('is posted once per outage', async () => {
    const app = await launchTrip(9000);

    await app.advanceSeconds(200);

    expect(app.platform.notifications.showCounts.get('signalLost')).toBe(1);
  });

  test('is removed by the next fix', async () => {
    const app = await launchTrip(9000);
    await app.advanceSeconds(60);

    await app.emitFix(8500);

    expect([...app.platform.notifications.shown.keys()]).toEqual([
      'tripStatus',
    ]);
  });

  test('is not added to the "Location is off" warning', async () => {
    const app = await launchTrip(9000);

    app.platform.setLocationServicesOn(false);
    await app.advanceSeconds(70);

    expect([...app.platform.notifications.shown.keys()]).toEqual([
      'tripStatus',
      'locationOff',
    ]);
  });
});

describe('edge case 7: the watchdog', () => {
  test('is never due while the app runs', async () => {
    const app = await launchTrip(50_000);

    for (let elapsedS = 0; elapsedS < 600; elapsedS += 1) {
      await app.advanceSeconds(1);
      expect(app.platform.notifications.isWatchdogDue).toBe(false);
    }
  });

  test('is due 3 minutes after the process is killed or frozen', async () => {
    const app = await launchTrip(50_000);
    await app.advanceSeconds(150);

    app.platform.clock.advance(3 * 60_000);

    expect(app.platform.notifications.isWatchdogDue).toBe(true);
  });

  test('is never due after Cancel', async () => {
    const app = await launchTrip(5000);

    app.services.trip.endTrip();
    await app.advanceSeconds(300);

    expect(app.platform.notifications.isWatchdogDue).toBe(false);
  });

  test('is withdrawn, with the geofence, when the alarm rings', async () => {
    const app = await launchTrip(2000);

    await app.emitFix(900);

    expect(app.platform.notifications.scheduled.size).toBe(0);
  });

  test('is scheduled again, with the geofence, after "keep tracking"', async () => {
    const app = await launchTrip(1200);
    await app.advanceSeconds(300);

    app.services.trip.snoozeBackupAlarm();

    expect(new Set(app.platform.notifications.scheduled.keys())).toEqual(
      new Set(['watchdog', 'geofence'])
    );
  });
});

describe('edge case 8: location is switched off', () => {
  test('the warning appears within 10 s even without a system event', async () => {
    const app = await launchTrip(50_000);

    jest.spyOn(app.platform.location, 'isAvailable').mockResolvedValue(false);
    await app.advanceSeconds(10);

    expect(app.platform.notifications.shown.get('locationOff')?.title).toBe(
      "Location is off – your alarm can't work"
    );
  });

  test('switching it on again clears the warning', async () => {
    const app = await launchTrip(5000);
    app.platform.setLocationServicesOn(false);
    await flushPromises();
    expect(app.platform.notifications.shown.has('locationOff')).toBe(true);

    app.platform.setLocationServicesOn(true);
    await flushPromises();

    expect(app.platform.notifications.shown.has('locationOff')).toBe(false);
  });

  test('switching it on again restarts the watch', async () => {
    const app = await launchTrip(5000);
    app.platform.setLocationServicesOn(false);
    await flushPromises();

    app.platform.setLocationServicesOn(true);
    await flushPromises();

    expect(app.platform.location.watchStartCount).toBe(2);
  });
});
