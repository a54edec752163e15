// What a new process does with the trip that a killed one left.

import { listActiveResources } from '../support/resources';
import {
  flushPromises,
  launchServices,
  launchTrip,
  ServiceHarness,
} from '../support/serviceHarness';
import { getStoredData } from '../support/storedData';

function getInterruptedTrip({ services }: ServiceHarness) {
  return services.trip.store.getState().interruptedTrip;
}

async function launchAlarmingTrip() {
  const app = await launchTrip(2000);
  await app.emitFix(900);
  return app;
}

describe('an armed trip', () => {
  async function relaunchArmedTrip() {
    const killedApp = await launchTrip(5000);
    return killedApp.killAndRelaunch(60);
  }

  test('is offered, and not tracked until the passenger answers', async () => {
    const app = await relaunchArmedTrip();

    expect(getInterruptedTrip(app)?.label).toBe('Central Station');
    expect(app.platform.location.watch).toBeNull();
  });

  test('resumes from its last distance, waiting for GPS', async () => {
    const app = await relaunchArmedTrip();

    await app.services.preflight.requestResume();

    expect(app.status).toMatchObject({
      state: 'armed',
      distanceM: expect.closeTo(5000),
      gpsStatus: 'waiting',
    });
  });

  test('is not resumed if a permission was revoked meanwhile', async () => {
    const app = await relaunchArmedTrip();
    app.platform.permissions.status.locationAlways = false;

    await app.services.preflight.requestResume();

    expect(app.services.preflight.store.getState().prompt).toEqual({
      type: 'blocked',
      issue: 'locationAlways',
    });
  });

  test("loses the killed process's warning when it is resumed", async () => {
    const killedApp = await launchTrip(5000);
    killedApp.platform.setLocationServicesOn(false);
    await flushPromises();
    const app = await killedApp.killAndRelaunch();
    app.platform.setLocationServicesOn(true);

    await app.services.preflight.requestResume();

    expect([...app.platform.notifications.shown.keys()]).toEqual([
      'tripStatus',
    ]);
  });

  test("loses the killed process's notifications when it is ended", async () => {
    const app = await relaunchArmedTrip();

    app.services.trip.endTrip();
    await flushPromises();

    expect(listActiveResources(app.platform)).toEqual([]);
  });

  test('is not offered again once ended', async () => {
    const app = await relaunchArmedTrip();
    app.services.trip.endTrip();
    await flushPromises();

    const nextApp = await app.killAndRelaunch();

    expect(getInterruptedTrip(nextApp)).toBeNull();
  });

  test('that is still tracked is not offered when the UI mounts again', async () => {
    const app = await launchTrip(5000);

    await app.services.launch.loadApp();

    expect(getInterruptedTrip(app)).toBeNull();
    expect(app.status?.state).toBe('armed');
  });
});

describe('an alarming trip', () => {
  test('rings again', async () => {
    const killedApp = await launchAlarmingTrip();

    const app = await killedApp.killAndRelaunch();

    expect(app.isSoundPlaying).toBe(true);
  });

  test('stays silent if the system alarm was stopped meanwhile', async () => {
    const platform = (await launchAlarmingTrip()).killProcess();
    platform.lockScreen.hasStopRequest = true;

    await launchServices(platform);

    expect(platform.audio.playCount).toBe(0);
  });

  test('is ended by a Stop action that itself starts the process', async () => {
    const { platform } = new ServiceHarness(
      (await launchAlarmingTrip()).killProcess()
    );

    await platform.notifications.pressStop();

    expect(getStoredData(platform, 'activeTrip')).toMatchObject({
      state: 'ended',
      endReason: 'stopped',
    });
  });
});

test('an ended trip is erased from storage', async () => {
  const killedApp = await launchTrip(5000);
  killedApp.services.trip.endTrip();
  await flushPromises();

  const app = await killedApp.killAndRelaunch();

  expect(getStoredData(app.platform, 'activeTrip')).toBeNull();
});
