// Keeps the system's notifications in line with a trip's status. It calls the
// platform only for what changed, and never waits for it.

import { shallow } from 'zustand/vanilla/shallow';
import type { TripStatus } from '../../domain/tripStatus';
import type {
  ImmediateNotificationKind,
  NotificationContent,
  NotificationKind,
  ScheduledNotificationKind,
} from '../../platform/notifications';
import type { Platform } from '../../platform/platform';
import { callDetached, callSafely, callWithRetries } from '../platformCalls';
import {
  createGeofenceContent,
  selectNotifications,
  WATCHDOG_CONTENT,
  type NotificationSet,
} from './notificationContent';

const WATCHDOG_DELAY_MS = 3 * 60_000;
const WATCHDOG_RENEWAL_INTERVAL_MS = 60_000;

/** Most urgent first. */
const IMMEDIATE_KINDS: ImmediateNotificationKind[] = [
  'alarm',
  'alarmFallback',
  'tripStatus',
  'locationOff',
  'signalLost',
];
const SCHEDULED_KINDS: ScheduledNotificationKind[] = ['watchdog', 'geofence'];

export interface TripNotifier {
  /** Call on every tick: it also postpones the watchdog and retries failures. */
  applyStatus(status: TripStatus, hasSoundFailed: boolean): void;
  /** Also removes what an earlier process left behind. */
  hideAll(): void;
}

export function createTripNotifier(platform: Platform): TripNotifier {
  const { clock, notifications } = platform;
  let shown: NotificationSet = {};
  /** Until the first update, a killed process may have left any notification. */
  let isFirstUpdate = true;
  const failedKinds = new Set<ImmediateNotificationKind>();
  let armedTripId: string | null = null;
  let watchdogRenewalMs = -Infinity;

  async function showNotification(
    kind: ImmediateNotificationKind,
    content: NotificationContent
  ): Promise<void> {
    failedKinds.delete(kind);
    const result = await callSafely(
      platform,
      `notifications.show(${kind})`,
      () => notifications.show(kind, content)
    );
    if (!result.ok) failedKinds.add(kind);
  }

  function hideNotification(
    kind: NotificationKind,
    isNeededAgain: () => boolean
  ): void {
    callWithRetries(
      platform,
      `notifications.hide(${kind})`,
      () => notifications.hide(kind),
      isNeededAgain
    );
  }

  function hideImmediateNotification(kind: ImmediateNotificationKind): void {
    hideNotification(kind, () => shown[kind] !== undefined);
  }

  function applyNotifications(next: NotificationSet): void {
    for (const kind of IMMEDIATE_KINDS) {
      const content = next[kind];
      if (!content) {
        if (shown[kind] || isFirstUpdate) hideImmediateNotification(kind);
      } else if (failedKinds.has(kind) || !shallow(content, shown[kind])) {
        void showNotification(kind, content);
      }
    }
    shown = next;
  }

  function scheduleNotifications(status: TripStatus): void {
    if (armedTripId !== status.id) {
      armedTripId = status.id;
      const { lat, lon, radiusM } = status;
      const content = createGeofenceContent(status);
      callWithRetries(
        platform,
        'notifications.scheduleGeofence',
        () => notifications.scheduleGeofence(content, { lat, lon, radiusM }),
        () => armedTripId !== status.id
      );
    }
    const nowMs = clock.getMonotonicMs();
    if (nowMs - watchdogRenewalMs >= WATCHDOG_RENEWAL_INTERVAL_MS) {
      watchdogRenewalMs = nowMs;
      callDetached(platform, 'notifications.scheduleWatchdog', () =>
        notifications.scheduleWatchdog(WATCHDOG_CONTENT, WATCHDOG_DELAY_MS)
      );
    }
  }

  function cancelScheduledNotifications(): void {
    armedTripId = null;
    watchdogRenewalMs = -Infinity;
    for (const kind of SCHEDULED_KINDS) {
      hideNotification(kind, () => armedTripId !== null);
    }
  }

  return {
    applyStatus(status, hasSoundFailed) {
      applyNotifications(selectNotifications(status, hasSoundFailed));
      if (status.state === 'armed') scheduleNotifications(status);
      else if (armedTripId !== null || isFirstUpdate) {
        cancelScheduledNotifications();
      }
      isFirstUpdate = false;
    },
    hideAll() {
      shown = {};
      isFirstUpdate = false;
      IMMEDIATE_KINDS.forEach(hideImmediateNotification);
      cancelScheduledNotifications();
    },
  };
}
