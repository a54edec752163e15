// A location source that reports the simulated vehicle's position, except in a
// tunnel.

import type { LocationFix } from '../../src/domain/locationFix';
import type { WatchRequest } from '../../src/domain/trackingMode';
import { CURRENT_FIX_TIMEOUT_MS } from '../../src/platform/location';
import type { Clock } from '../../src/platform/time';
import { FakeLocation } from '../../test/fakes/fakeLocation';
import { convertToCoordinates } from '../map/projection';
import { useControls } from './controls';
import { worldStore } from './world';

const FIRST_FIX_DELAY_MS = 1000;

export class SimulatedReceiver extends FakeLocation {
  private nextFixMs = 0;

  constructor(private readonly clock: Clock) {
    super();
    this.readCurrentFix = () => this.readFix();
  }

  override async getCurrentFix(): Promise<LocationFix | null> {
    if (useControls.getState().isInTunnel) {
      await new Promise<void>(resolve =>
        this.clock.startTimeout(resolve, CURRENT_FIX_TIMEOUT_MS)
      );
    }
    return super.getCurrentFix();
  }

  override startWatch(
    request: WatchRequest,
    onFix: (fix: LocationFix) => void
  ): Promise<void> {
    this.nextFixMs = this.clock.getMonotonicMs() + FIRST_FIX_DELAY_MS;
    return super.startWatch(request, onFix);
  }

  /** Delivers a fix if the watch's interval has elapsed. */
  emitDueFix(): void {
    const nowMs = this.clock.getMonotonicMs();
    if (!this.watch || nowMs < this.nextFixMs) return;
    const fix = this.readFix();
    if (!fix) return;
    this.nextFixMs = nowMs + this.watch.intervalMs;
    this.emitFix(fix);
  }

  private readFix(): LocationFix | null {
    const { isInTunnel, accuracyM } = useControls.getState();
    if (isInTunnel) return null;
    return {
      ...convertToCoordinates(worldStore.getState().position),
      accuracyM,
      timestamp: this.clock.getWallTimeMs(),
    };
  }
}
