// A virtual clock and heartbeat. Time passes only through `advance`.

import type { Clock, Heartbeat } from '../../src/platform/time';
import { Listeners } from './listeners';

interface Timer {
  callback: () => void;
  dueMs: number;
  intervalMs: number | null;
}

export class FakeClock implements Clock {
  private monotonicMs = 0;
  private readonly timers = new Set<Timer>();

  /** Assign this to simulate a change of the phone's clock. */
  wallTimeMs = Date.UTC(2027, 0, 11, 8);

  get timerCount(): number {
    return this.timers.size;
  }

  getWallTimeMs(): number {
    return this.wallTimeMs;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  startTimeout(callback: () => void, delayMs: number): () => void {
    return this.addTimer(callback, delayMs, null);
  }

  startInterval(callback: () => void, intervalMs: number): () => void {
    return this.addTimer(callback, intervalMs, intervalMs);
  }

  /** Moves time without running timers, as Android does with the screen off. */
  advance(durationMs: number): void {
    this.monotonicMs += durationMs;
    this.wallTimeMs += durationMs;
  }

  runDueTimers(): void {
    for (const timer of this.timers) {
      if (timer.dueMs > this.monotonicMs) continue;
      if (timer.intervalMs === null) this.timers.delete(timer);
      else timer.dueMs = this.monotonicMs + timer.intervalMs;
      timer.callback();
    }
  }

  private addTimer(
    callback: () => void,
    delayMs: number,
    intervalMs: number | null
  ): () => void {
    const timer = { callback, dueMs: this.monotonicMs + delayMs, intervalMs };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }
}

export class FakeHeartbeat implements Heartbeat {
  private readonly listeners = new Listeners();

  get isRunning(): boolean {
    return this.listeners.size > 0;
  }

  subscribe(listener: () => void): () => void {
    return this.listeners.add(listener);
  }

  emitBeat(): void {
    this.listeners.emit();
  }
}
