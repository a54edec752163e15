// A location source that delivers scripted fixes.

import type { LocationFix } from '../../src/domain/locationFix';
import type { WatchRequest } from '../../src/domain/trackingMode';
import type { LocationSource } from '../../src/platform/location';
import { Listeners } from './listeners';

export class FakeLocation implements LocationSource {
  private readonly availabilityListeners = new Listeners();
  private onFix: ((fix: LocationFix) => void) | null = null;
  private isSwitchedOn = true;

  /** Supplies the result of `getCurrentFix`. */
  readCurrentFix: () => LocationFix | null = () => null;
  /** The running watch's request. Each `startWatch` call stores a new object. */
  watch: WatchRequest | null = null;
  watchStartCount = 0;

  async getCurrentFix(): Promise<LocationFix | null> {
    return this.isSwitchedOn ? this.readCurrentFix() : null;
  }

  async startWatch(
    request: WatchRequest,
    onFix: (fix: LocationFix) => void
  ): Promise<void> {
    this.watch = { ...request };
    this.watchStartCount += 1;
    this.onFix = onFix;
  }

  stopWatch(): void {
    this.watch = null;
    this.onFix = null;
  }

  async isAvailable(): Promise<boolean> {
    return this.isSwitchedOn;
  }

  subscribeToAvailability(listener: () => void): () => void {
    return this.availabilityListeners.add(listener);
  }

  emitFix(fix: LocationFix): void {
    if (this.isSwitchedOn) this.onFix?.(fix);
  }

  setAvailable(isAvailable: boolean): void {
    this.isSwitchedOn = isAvailable;
    this.availabilityListeners.emit();
  }
}
