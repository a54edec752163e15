// Assembles the fakes into a Platform, for tests, the preview and the replay.

import type { Platform } from '../../src/platform/platform';
import { FakeAudio, FakeLockScreen, FakeVibration } from './fakeAlarm';
import {
  FakeConnectivity,
  FakeLifecycle,
  FakeLogger,
  FakeStorage,
} from './fakeDevice';
import { FakeLocation } from './fakeLocation';
import { FakeNotifications } from './fakeNotifications';
import { FakePermissions } from './fakePermissions';
import { FakeClock, FakeHeartbeat } from './fakeTime';

export class FakePlatform implements Platform {
  readonly clock = new FakeClock();
  readonly heartbeat = new FakeHeartbeat();
  readonly location = new FakeLocation();
  readonly audio = new FakeAudio();
  readonly vibration = new FakeVibration();
  readonly lockScreen = new FakeLockScreen();
  readonly notifications = new FakeNotifications(this.clock);
  readonly permissions = new FakePermissions();
  readonly storage = new FakeStorage();
  readonly connectivity = new FakeConnectivity();
  readonly lifecycle = new FakeLifecycle();
  readonly logger = new FakeLogger();
  readonly haptics = { trigger: (): void => {} };
  readonly appearance = {
    applyTheme: (): void => {},
    hideSplashScreen: (): void => {},
  };
  readonly appInfo = { version: '1.0.0', deviceModel: 'Simulated phone' };

  /** Advances the clock by one second, then runs the heartbeat and timers. */
  advanceOneSecond(): void {
    this.clock.advance(1000);
    this.heartbeat.emitBeat();
    this.clock.runDueTimers();
  }

  setLocationServicesOn(isOn: boolean): void {
    this.permissions.status.locationServicesOn = isOn;
    this.location.setAvailable(isOn);
  }
}
