// Runs the real services over the real adapters, for a trip due south.

import { METRES_PER_DEGREE } from '../../../src/domain/geo';
import { createPosition, flushPromises, loadPhone } from './phone';

const STOP = { lat: 51.5, lon: -0.1 };

function getCoordinatesAt(distanceM) {
  return { lat: STOP.lat + distanceM / METRES_PER_DEGREE, lon: STOP.lon };
}

/** Starts a trip 3.5 km from a stop with a 1 km radius, and locks the phone. */
export async function startRide(os, { label = 'Home', beforeLaunch } = {}) {
  const phone = loadPhone(os, { beforeLaunch });
  const { createServices } = jest.requireActual(
    '../../../src/services/createServices'
  );
  const services = createServices(phone.platform);
  phone.RNCGeolocation.getCurrentPosition.mockImplementation(
    (_options, onSuccess) => onSuccess(createPosition(getCoordinatesAt(3500)))
  );
  await services.launch.loadApp();
  await services.preflight.requestStart({ ...STOP, label, radiusM: 1000 });
  await flushPromises();
  phone.setAppState('background');

  /** Runs no JavaScript timer and no heartbeat, as in a frozen process. */
  function advanceSystemTime(seconds) {
    jest.setSystemTime(Date.now() + seconds * 1000);
    phone.notifee.deliverDueTriggers();
  }

  /** Runs the heartbeat but no JavaScript timer, as with the screen off. */
  async function advanceSeconds(seconds) {
    for (let second = 0; second < seconds; second += 1) {
      advanceSystemTime(1);
      phone.Heartbeat.onBeat.emit();
      await flushPromises();
    }
  }

  return {
    ...phone,
    services,
    advanceSystemTime,
    advanceSeconds,
    getTripState: () => services.trip.store.getState().status.state,
    async moveTo(distanceM) {
      await advanceSeconds(1);
      phone.emitPosition(getCoordinatesAt(distanceM));
      await flushPromises();
    },
  };
}
