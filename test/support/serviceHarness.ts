// Runs the production services over a FakePlatform, in virtual time. Every
// asynchronous method resolves after the services have finished reacting.

import { setImmediate } from 'node:timers/promises';
import type { Destination } from '../../src/domain/destination';
import type { LocationFix } from '../../src/domain/locationFix';
import type { TripStatus } from '../../src/domain/tripStatus';
import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import { FakePlatform } from '../fakes/fakePlatform';
import { createPoint, STOP } from './geography';

const DEFAULT_ACCURACY_M = 10;

/** Waits for every promise that does not depend on virtual time. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}

export class ServiceHarness {
  readonly services: Services;

  /** Starts a process with no UI, as a notification action does. */
  constructor(readonly platform = new FakePlatform()) {
    this.services = createServices(platform);
  }

  get status(): TripStatus | null {
    return this.services.trip.store.getState().status;
  }

  get isSoundPlaying(): boolean {
    return this.platform.audio.playingToneId !== null;
  }

  /** Returns a fix `distanceM` from STOP, taken now. */
  createFix(distanceM: number, accuracyM = DEFAULT_ACCURACY_M): LocationFix {
    const timestamp = this.platform.clock.getWallTimeMs();
    return { ...createPoint(distanceM), accuracyM, timestamp };
  }

  /** Sets the answer to one-shot requests. Null means no signal. */
  setCurrentDistance(distanceM: number | null, accuracyM?: number): void {
    this.platform.location.readCurrentFix = () =>
      distanceM === null ? null : this.createFix(distanceM, accuracyM);
  }

  /** Taps Start `distanceM` from STOP. A pre-flight prompt is left open. */
  async startTrip(
    distanceM: number | null,
    changes: Partial<Destination> = {}
  ): Promise<void> {
    this.setCurrentDistance(distanceM);
    void this.services.preflight.requestStart({ ...STOP, ...changes });
    await flushPromises();
  }

  /** Advances one second first, because each fix needs a newer timestamp. */
  async emitFix(distanceM: number, accuracyM?: number): Promise<void> {
    await this.advanceSeconds(1);
    this.platform.location.emitFix(this.createFix(distanceM, accuracyM));
    await flushPromises();
  }

  async advanceSeconds(durationS: number): Promise<void> {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
      this.platform.advanceOneSecond();
      await flushPromises();
    }
  }

  /**
   * Abandons this process, and returns the platform that the next one finds
   * after `downtimeS`: only what the operating system holds survives.
   */
  killProcess(downtimeS = 0): FakePlatform {
    const { clock, notifications, permissions, storage } = this.platform;
    const next = new FakePlatform();
    next.clock.wallTimeMs = clock.wallTimeMs + downtimeS * 1000;
    next.permissions.status = { ...permissions.status };
    next.setLocationServicesOn(permissions.status.locationServicesOn);
    storage.items.forEach((text, key) => next.storage.items.set(key, text));
    notifications.shown.forEach((content, kind) =>
      next.notifications.shown.set(kind, content)
    );
    notifications.scheduled.forEach((content, kind) =>
      next.notifications.scheduled.set(kind, content)
    );
    return next;
  }

  killAndRelaunch(downtimeS = 0): Promise<ServiceHarness> {
    return launchServices(this.killProcess(downtimeS));
  }
}

/** Starts a process and loads the app, as opening it does. */
export async function launchServices(
  platform = new FakePlatform()
): Promise<ServiceHarness> {
  const harness = new ServiceHarness(platform);
  void harness.services.launch.loadApp();
  await flushPromises();
  return harness;
}

/** Launches a fresh install and starts a trip `distanceM` from STOP. */
export async function launchTrip(
  distanceM: number | null,
  changes: Partial<Destination> = {}
): Promise<ServiceHarness> {
  const harness = await launchServices();
  await harness.startTrip(distanceM, changes);
  return harness;
}
