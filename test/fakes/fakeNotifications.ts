// A notification tray that holds at most one notification of each kind.

import type {
  ImmediateNotificationKind,
  NotificationContent,
  NotificationKind,
  Notifications,
} from '../../src/platform/notifications';
import type { Clock } from '../../src/platform/time';
import { Listeners } from './listeners';

export class FakeNotifications implements Notifications {
  private readonly stopListeners = new Listeners<[], Promise<void>>();
  private watchdogDueMs = Infinity;

  readonly shown = new Map<NotificationKind, NotificationContent>();
  readonly scheduled = new Map<NotificationKind, NotificationContent>();
  readonly showCounts = new Map<NotificationKind, number>();

  constructor(private readonly clock: Clock) {}

  get isWatchdogDue(): boolean {
    return (
      this.scheduled.has('watchdog') &&
      this.clock.getMonotonicMs() >= this.watchdogDueMs
    );
  }

  async show(
    kind: ImmediateNotificationKind,
    content: NotificationContent
  ): Promise<void> {
    this.shown.set(kind, content);
    this.showCounts.set(kind, (this.showCounts.get(kind) ?? 0) + 1);
  }

  async scheduleWatchdog(
    content: NotificationContent,
    delayMs: number
  ): Promise<void> {
    this.scheduled.set('watchdog', content);
    this.watchdogDueMs = this.clock.getMonotonicMs() + delayMs;
  }

  async scheduleGeofence(content: NotificationContent): Promise<void> {
    this.scheduled.set('geofence', content);
  }

  async hide(kind: NotificationKind): Promise<void> {
    this.shown.delete(kind);
    this.scheduled.delete(kind);
  }

  subscribeToStop(listener: () => Promise<void>): () => void {
    return this.stopListeners.add(listener);
  }

  async pressStop(): Promise<void> {
    await Promise.all(this.stopListeners.emit());
  }
}
