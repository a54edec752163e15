// Decides which notifications a trip shows, and their text.

import { formatRadius } from '../../domain/format';
import type { TripStatus } from '../../domain/tripStatus';
import {
  describeDistanceToStop,
  describeProgress,
  describeSignalLoss,
  getAlarmHeadline,
  getStopName,
  LOCATION_OFF_MESSAGE,
} from '../../domain/tripText';
import type {
  ImmediateNotificationKind,
  NotificationContent,
} from '../../platform/notifications';

export type NotificationSet = Partial<
  Record<ImmediateNotificationKind, NotificationContent>
>;

export const WATCHDOG_CONTENT: NotificationContent = {
  title: 'Dozeline stopped tracking your trip',
  body: "Your alarm won't ring. Open Dozeline to resume.",
};

/** Its text never changes within an outage, so it is posted once. */
const SIGNAL_LOST_CONTENT: NotificationContent = {
  title: 'GPS signal lost',
  body: 'Dozeline is still searching for your position.',
};

export function selectNotifications(
  status: TripStatus,
  hasSoundFailed: boolean
): NotificationSet {
  const title = describeDistanceToStop(status);
  if (status.state === 'alarming') {
    // It omits the live distance, because each update would alert again.
    const alarm = {
      title: getAlarmHeadline(status),
      body: getStopName(status),
    };
    return {
      alarm,
      alarmFallback: hasSoundFailed ? alarm : undefined,
      tripStatus: { title, body: 'Your alarm is ringing' },
    };
  }

  const isSignalLost = status.gpsStatus === 'lost' && !status.isLocationOff;
  const body = isSignalLost
    ? `No signal. ${describeSignalLoss(status).body}`
    : describeProgress(status);
  return {
    tripStatus: { title, body },
    locationOff: status.isLocationOff ? LOCATION_OFF_MESSAGE : undefined,
    signalLost: isSignalLost ? SIGNAL_LOST_CONTENT : undefined,
  };
}

export function createGeofenceContent(status: TripStatus): NotificationContent {
  return {
    title: getAlarmHeadline(status),
    body: `${getStopName(status)} is within ${formatRadius(status.radiusM)}.`,
  };
}
