// The sentences that describe a trip's progress and its alarm.

import type { TripStatus } from '../../src/domain/tripStatus';
import {
  describeAlarmDistance,
  describeProgress,
} from '../../src/domain/tripText';
import { STOP } from '../support/geography';

const STATUS: TripStatus = {
  ...STOP,
  id: 'trip',
  state: 'armed',
  alarmReason: null,
  trackingMode: 'precise',
  gpsStatus: 'good',
  isLocationOff: false,
  distanceM: 2400,
  initialDistanceM: 5000,
  minutesSinceFix: 0,
  minutesUntilAlarm: null,
};

test.each<[string, Partial<TripStatus>]>([
  ['Alarm rings 1 km before your stop', {}],
  ['Alarm in about 3 min', { minutesUntilAlarm: 3 }],
  ['Last position 4 min ago', { gpsStatus: 'lost', minutesSinceFix: 4 }],
  ['No position yet', { gpsStatus: 'lost', minutesSinceFix: null }],
  ['Location is off', { gpsStatus: 'lost', isLocationOff: true }],
])('progress reads "%s" for %j', (expected, changes) => {
  expect(describeProgress({ ...STATUS, ...changes })).toBe(expected);
});

test.each<[string, Partial<TripStatus>]>([
  ['450 m away', { alarmReason: 'arrival', distanceM: 450 }],
  [
    'No signal for 4 min. You were 2.4 km away, so check where you are.',
    { gpsStatus: 'lost', minutesSinceFix: 4 },
  ],
  [
    'No signal since you set off, so check where you are.',
    { gpsStatus: 'lost', distanceM: null, minutesSinceFix: null },
  ],
  ['The signal is back. You are 2.4 km away.', {}],
])('the alarm reads "%s" for %j', (expected, changes) => {
  const status: TripStatus = {
    ...STATUS,
    state: 'alarming',
    alarmReason: 'estimate',
    ...changes,
  };

  expect(describeAlarmDistance(status)).toBe(expected);
});
