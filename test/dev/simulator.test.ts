// The ride simulator's physics and reproducibility.

import { parseTrial } from '../../dev/replay/trial';
import { generateMotion } from '../../dev/simulator/motion';
import { createRandom } from '../../dev/simulator/random';
import { generateRideTrials } from '../../dev/simulator/rides';
import { generateFixRows } from '../../dev/simulator/signal';
import { VEHICLES } from '../../dev/simulator/vehicles';
import { computeDistanceM } from '../../src/domain/geo';

describe.each(VEHICLES)('a $name ride', vehicle => {
  test('depends only on the seed', () => {
    const trials = generateRideTrials(vehicle, 'a');

    expect(generateRideTrials(vehicle, 'a')).toEqual(trials);
    expect(generateRideTrials(vehicle, 'b')).not.toEqual(trials);
  });

  test('gives a valid trial that crosses the radius before it ends', () => {
    const [{ trial, crossingS }] = generateRideTrials(vehicle, 'a');

    expect(() => parseTrial(trial)).not.toThrow();
    expect(crossingS).toBeLessThan(trial.durationS);
  });

  test('reaches the destination without exceeding its cruise speed', () => {
    const { states, destination } = generateMotion(vehicle, createRandom('a'));
    const stepsM = states.map(({ point }, timeS) =>
      computeDistanceM(point, states[timeS + 1]?.point ?? destination)
    );

    expect(Math.max(...stepsM)).toBeLessThan(1.02 * vehicle.cruiseSpeedMps[1]);
  });
});

test('a tunnel repeats the last position with a growing error, then is silent', () => {
  const states = Array.from({ length: 300 }, (_, timeS) => ({
    point: { lat: timeS / 10_000, lon: 0 },
    isAtStop: false,
    isUnderground: timeS > 0,
  }));

  const rows = generateFixRows(states, [10, 10], createRandom('a'));

  const [, lat, lon] = rows[0];
  expect(rows.at(-1)).toEqual([120, lat, lon, 1450]);
});
