// Drives the virtual clock from real time, and rides the vehicle toward the
// destination of the trip being tracked.

import type { Coordinates } from '../../src/domain/geo';
import { convertToPoint, type Point } from '../map/projection';
import { useControls } from './controls';
import type { PreviewPlatform } from './previewPlatform';
import { moveToward } from './route';
import { worldStore } from './world';

const STEP_MS = 200;
const HEARTBEAT_INTERVAL_MS = 1000;
const VEHICLE_SPEED_KM_PER_MS = 60 / 3_600_000;

/** Unlike `setTimeout`, a message is not delayed in a background tab. */
function waitForNextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise(resolve => (port1.onmessage = resolve));
}

export class Simulation {
  private isRunning = false;

  constructor(
    private readonly platform: PreviewPlatform,
    private readonly getDestination: () => Coordinates | null
  ) {
    platform.clock.wallTimeMs =
      Date.now() + worldStore.getState().clockOffsetMs;
  }

  /** Follows real time until `stop`. */
  async run(): Promise<void> {
    this.isRunning = true;
    let nextStepMs = performance.now();
    while (this.isRunning) {
      const delayMs = nextStepMs - performance.now();
      if (delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      } else {
        await this.advance(STEP_MS);
        nextStepMs += STEP_MS / this.getSpeedUp();
      }
    }
  }

  stop(): void {
    this.isRunning = false;
  }

  /** Runs `durationMs` of virtual time as fast as possible. */
  async advance(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      this.runStep();
      // The app's pending promises must settle before their timeouts run.
      await waitForNextTask();
    }
  }

  private runStep(): void {
    const { clock, heartbeat, location } = this.platform;
    const { position } = worldStore.getState();
    const target = this.findTarget();
    clock.advance(STEP_MS);
    worldStore.setState({
      position: target
        ? moveToward(position, target, VEHICLE_SPEED_KM_PER_MS * STEP_MS)
        : position,
      clockOffsetMs: clock.wallTimeMs - Date.now(),
    });
    location.emitDueFix();
    if (clock.getMonotonicMs() % HEARTBEAT_INTERVAL_MS === 0) {
      heartbeat.emitBeat();
    }
    clock.runDueTimers();
  }

  /** Returns null unless the vehicle is riding to a trip's destination. */
  private findTarget(): Point | null {
    const destination = this.getDestination();
    const { isRiding } = useControls.getState();
    return destination && isRiding ? convertToPoint(destination) : null;
  }

  /** An alarm, a test alarm and a tone preview all play in real time. */
  private getSpeedUp(): number {
    const isSilent = this.platform.audio.playingToneId === null;
    return isSilent && this.findTarget() ? useControls.getState().speedUp : 1;
  }
}
