// Sentences about a trip that both the screens and the notifications show.

import { formatDistance, formatMinutes, formatRadius } from './format';
import { isDistanceStale, type TripStatus } from './tripStatus';

export interface Message {
  title: string;
  body: string;
}

export const LOCATION_OFF_MESSAGE: Message = {
  title: "Location is off – your alarm can't work",
  body: 'Turn it back on to be woken.',
};

export function getStopName({ label }: { label: string | null }): string {
  return label ?? 'Your stop';
}

export function describeDistanceToStop(status: TripStatus): string {
  const stopName = status.label ?? 'your stop';
  return status.distanceM === null
    ? `Heading to ${stopName}`
    : `${formatDistance(status.distanceM)} to ${stopName}`;
}

export function describeProgress(status: TripStatus): string {
  const { gpsStatus, minutesSinceFix, minutesUntilAlarm } = status;
  if (status.isLocationOff) return 'Location is off';
  if (gpsStatus === 'waiting') return 'Waiting for GPS';
  if (gpsStatus === 'lost') {
    return minutesSinceFix === null
      ? 'No position yet'
      : `Last position ${formatMinutes(minutesSinceFix)} ago`;
  }
  return minutesUntilAlarm === null
    ? `Alarm rings ${formatRadius(status.radiusM)} before your stop`
    : `Alarm in about ${formatMinutes(minutesUntilAlarm)}`;
}

export function describeSignalLoss({ minutesUntilAlarm }: TripStatus): Message {
  if (minutesUntilAlarm === null) {
    return {
      title: 'No signal',
      body: "Your alarm can't ring until it returns, so watch for your stop.",
    };
  }
  return {
    title: 'No signal, still counting',
    body: `We'll wake you in about ${formatMinutes(minutesUntilAlarm)}, going by your speed.`,
  };
}

export function getAlarmHeadline({ alarmReason }: TripStatus): string {
  return alarmReason === 'estimate'
    ? 'You may be nearly there'
    : "You're nearly there";
}

export function describeAlarmDistance(status: TripStatus): string {
  const { distanceM, minutesSinceFix } = status;
  if (distanceM === null || minutesSinceFix === null) {
    return 'No signal since you set off, so check where you are.';
  }
  const distance = formatDistance(distanceM);
  if (status.alarmReason !== 'estimate') return `${distance} away`;
  if (!isDistanceStale(status)) {
    return `The signal is back. You are ${distance} away.`;
  }
  const outage = formatMinutes(Math.max(1, minutesSinceFix));
  return `No signal for ${outage}. You were ${distance} away, so check where you are.`;
}
