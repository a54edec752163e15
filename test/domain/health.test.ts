// Which device condition is reported, and which ones block Start.

import {
  findBlockingIssue,
  findMostSevereIssue,
  type HealthIssue,
  type HealthStatus,
} from '../../src/domain/health';
import { FakePermissions } from '../fakes/fakePermissions';

const HEALTHY = new FakePermissions().status;

/** Most severe first. */
const CONDITIONS: [HealthIssue, Partial<HealthStatus>][] = [
  ['locationServices', { locationServicesOn: false }],
  ['locationForeground', { locationForeground: false }],
  ['preciseLocation', { preciseLocation: false }],
  ['locationAlways', { locationAlways: false }],
  ['notifications', { notifications: false }],
  ['doNotDisturb', { doNotDisturbOn: true }],
  ['alarmVolume', { alarmVolume: 0.1 }],
  ['batterySaver', { batterySaverOn: true }],
  ['lockScreenAlarm', { fullScreenAllowed: false }],
  ['batteryOptimisation', { batteryOptimised: true }],
];

function createStatusFrom(firstIssue: HealthIssue): HealthStatus {
  const index = CONDITIONS.findIndex(([issue]) => issue === firstIssue);
  const changes = CONDITIONS.slice(index).map(([, change]) => change);
  return Object.assign({}, HEALTHY, ...changes);
}

test.each(CONDITIONS)('%s precedes every less severe issue', issue => {
  expect(findMostSevereIssue(createStatusFrom(issue))).toBe(issue);
});

test('audio, battery and lock-screen issues do not block Start', () => {
  expect(findBlockingIssue(createStatusFrom('doNotDisturb'))).toBeNull();
});

test('a setting that the platform lacks is not an issue', () => {
  const status = {
    ...HEALTHY,
    fullScreenAllowed: null,
    batteryOptimised: null,
    batterySaverOn: null,
    doNotDisturbOn: null,
  };

  expect(findMostSevereIssue(status)).toBeNull();
});
