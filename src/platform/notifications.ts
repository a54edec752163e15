// System notifications. At most one of each kind exists, and calls for one kind
// take effect in order.

import type { Circle } from '../domain/geo';
import type { Unsubscribe } from './subscription';

/** Plain text, which the adapter escapes where the system parses markup. */
export interface NotificationContent {
  title: string;
  body: string;
}

export type ImmediateNotificationKind =
  /** Silent and ongoing, with Stop. On Android it is the foreground service. */
  | 'tripStatus'
  /** Full screen, with Stop. `AlarmAudio` supplies its sound. */
  | 'alarm'
  /** Loud, with Stop. It stands in for `AlarmAudio` when playback fails. */
  | 'alarmFallback'
  /** Loud. */
  | 'locationOff'
  /** Silent. */
  | 'signalLost';

/** The operating system delivers these, loudly, even if the app is killed. */
export type ScheduledNotificationKind = 'watchdog' | 'geofence';

export type NotificationKind =
  ImmediateNotificationKind | ScheduledNotificationKind;

export interface Notifications {
  show(
    kind: ImmediateNotificationKind,
    content: NotificationContent
  ): Promise<void>;
  /** Replaces the watchdog, whether it is pending or already delivered. */
  scheduleWatchdog(
    content: NotificationContent,
    delayMs: number
  ): Promise<void>;
  /** Notifies on entry to `region`. Only iOS offers this. */
  scheduleGeofence(content: NotificationContent, region: Circle): Promise<void>;
  /** Removes the notification, whether it is pending or already delivered. */
  hide(kind: NotificationKind): Promise<void>;
  /** `listener` returns a promise, so that a background task can await it. */
  subscribeToStop(listener: () => Promise<void>): Unsubscribe;
}
