// The two predictions, from scripted distances and a 1 km alert distance.

import fc from 'fast-check';
import {
  addSample,
  createEstimate,
  predictEarliestCrossingMs,
  predictLikelyCrossingMs,
  type ArrivalEstimate,
} from '../../src/domain/arrivalEstimate';

const RADIUS_M = 1000;

function createEstimateAt(distanceM: number, accuracyM = 10) {
  return createEstimate({ timeMs: 0, distanceM, accuracyM });
}

function addFix(
  estimate: ArrivalEstimate,
  timeS: number,
  distanceM: number,
  accuracyM = 10
) {
  return addSample(estimate, { timeMs: timeS * 1000, distanceM, accuracyM });
}

/** Continues from the latest sample with one fix a second. */
function addMovementSamples(
  start: ArrivalEstimate,
  speedMps: number,
  durationS: number
) {
  const { timeMs, distanceM } = start.latest;
  let estimate = start;
  for (let elapsedS = 1; elapsedS <= durationS; elapsedS += 1) {
    const timeS = timeMs / 1000 + elapsedS;
    estimate = addFix(estimate, timeS, distanceM - speedMps * elapsedS);
  }
  return estimate;
}

function getEarliestWaitS(estimate: ArrivalEstimate) {
  const crossingMs = predictEarliestCrossingMs(estimate, RADIUS_M);
  return (crossingMs - estimate.latest.timeMs) / 1000;
}

function getLikelyWaitS(estimate: ArrivalEstimate) {
  const crossingMs = predictLikelyCrossingMs(estimate, RADIUS_M);
  return crossingMs && (crossingMs - estimate.latest.timeMs) / 1000;
}

describe('the earliest crossing', () => {
  test.each([10, 25, 80])('is up to a quarter early at %d m/s', speedMps => {
    const estimate = addMovementSamples(
      createEstimateAt(RADIUS_M + speedMps * 2400),
      speedMps,
      1800
    );

    expect(getEarliestWaitS(estimate)).toBeLessThan(600);
    expect(getEarliestWaitS(estimate)).toBeGreaterThan(450);
  });

  test('assumes a city metro when no speed is known', () => {
    expect(getEarliestWaitS(createEstimateAt(8200, 0))).toBeCloseTo(1000);
  });

  test('assumes that a crawling vehicle speeds up to a city metro', () => {
    const estimate = addMovementSamples(createEstimateAt(10_000), 2, 600);

    expect(getEarliestWaitS(estimate)).toBe(
      getEarliestWaitS(createEstimateAt(8800))
    );
  });

  test('assumes the peak speed for the run after a station', () => {
    const estimate = addMovementSamples(
      addMovementSamples(createEstimateAt(7000), 30, 120),
      0,
      90
    );

    expect(getEarliestWaitS(estimate)).toBeLessThan(2400 / 29);
  });

  test('does not assume a brief sprint for a long outage', () => {
    const estimate = addMovementSamples(
      addMovementSamples(createEstimateAt(31_000), 9, 900),
      25,
      60
    );

    expect(getEarliestWaitS(estimate)).toBeGreaterThan(20_400 / 14);
  });

  test('forgets a motorway speed after a long ride through town', () => {
    const estimate = addMovementSamples(
      addMovementSamples(createEstimateAt(17_800), 30, 60),
      6,
      2000
    );

    expect(getEarliestWaitS(estimate)).toBeGreaterThan(3000 / 14);
  });

  test('is not delayed by a long wait on the platform', () => {
    const afterWait = addMovementSamples(
      addMovementSamples(createEstimateAt(40_000), 0, 1800),
      25,
      600
    );

    expect(getEarliestWaitS(afterWait)).toBeLessThan(24_000 / 25);
  });

  test('measures a speed across an outage', () => {
    const estimate = addFix(createEstimateAt(31_000), 600, 16_000);

    expect(getEarliestWaitS(estimate)).toBeLessThan(15_000 / 25);
  });

  test('is earlier after a less accurate fix', () => {
    expect(getEarliestWaitS(createEstimateAt(5000, 400))).toBeLessThan(
      getEarliestWaitS(createEstimateAt(5000, 10))
    );
  });

  test('takes no speed from a step within the accuracy', () => {
    expect(
      addFix(createEstimateAt(5000, 400), 20, 4650, 400).peakSpeedMps
    ).toBe(0);
  });
});

describe('an ignored fix', () => {
  const estimate = addMovementSamples(createEstimateAt(21_000), 10, 100);

  test('is dropped if it lags behind the estimate', () => {
    expect(addFix(estimate, 1100, 16_000, 800)).toBe(estimate);
  });

  test('is dropped if its error could explain the gain', () => {
    expect(addFix(estimate, 110, 0, 12_000)).toBe(estimate);
  });

  test('brings the crossing forward if the vehicle outruns the estimate', () => {
    const next = addFix(estimate, 200, 14_000, 800);

    expect(predictEarliestCrossingMs(next, RADIUS_M)).toBeLessThan(
      predictEarliestCrossingMs(estimate, RADIUS_M)
    );
  });
});

describe('a backward jump', () => {
  const estimate = addMovementSamples(createEstimateAt(20_000), 25, 600);
  const afterJump = addFix(estimate, 610, 20_000, 16);

  test('edge case 16: leaves the crossing unchanged while it repeats', () => {
    const repeated = addFix(
      addFix(afterJump, 700, 20_040, 16),
      800,
      19_970,
      16
    );

    expect(predictEarliestCrossingMs(repeated, RADIUS_M)).toBe(
      predictEarliestCrossingMs(estimate, RADIUS_M)
    );
  });

  test('edge case 16: leaves no trace once true fixes return', () => {
    expect(addFix(afterJump, 620, 4500)).toEqual(addFix(estimate, 620, 4500));
  });

  test('is believed once the position moves on from there', () => {
    const moved = addFix(afterJump, 670, 21_500);

    expect(getEarliestWaitS(moved)).toBe(
      getEarliestWaitS(createEstimateAt(21_500))
    );
  });

  test('hides the likely crossing', () => {
    expect(getLikelyWaitS(afterJump)).toBeNull();
  });
});

describe('the likely crossing', () => {
  const closing = addMovementSamples(createEstimateAt(20_000), 15, 600);

  test.each([3, 15, 80])('is within 10%% at a steady %d m/s', speedMps => {
    const estimate = addMovementSamples(
      createEstimateAt(RADIUS_M + speedMps * 2400),
      speedMps,
      1800
    );

    expect(getLikelyWaitS(estimate)).toBeGreaterThan(540);
    expect(getLikelyWaitS(estimate)).toBeLessThan(660);
  });

  test('is unknown before the vehicle moves', () => {
    expect(
      getLikelyWaitS(addMovementSamples(createEstimateAt(5000), 0, 60))
    ).toBeNull();
  });

  test('stays known during an ordinary stop', () => {
    expect(getLikelyWaitS(addMovementSamples(closing, 0, 90))).not.toBeNull();
  });

  test('is unknown after standing still for four minutes', () => {
    expect(getLikelyWaitS(addMovementSamples(closing, 0, 240))).toBeNull();
  });

  test('is unknown after a minute of moving away', () => {
    expect(getLikelyWaitS(addMovementSamples(closing, -15, 60))).toBeNull();
  });
});

test('holds at most three window samples at one fix a second', () => {
  let estimate = createEstimateAt(100_000);
  for (let count = 0; count < 3600; count += 1) {
    estimate = addMovementSamples(estimate, 20, 1);
    expect(estimate.window.length).toBeLessThanOrEqual(3);
  }
});

test('predicts a finite crossing after any sequence of fixes', () => {
  const step = fc.tuple(fc.nat(600), fc.nat(50_000), fc.nat(3000));

  fc.assert(
    fc.property(fc.array(step), steps => {
      let estimate = createEstimateAt(20_000);
      let timeS = 0;
      for (const [delayS, distanceM, accuracyM] of steps) {
        timeS += delayS;
        estimate = addFix(estimate, timeS, distanceM, accuracyM);
      }
      expect(Number.isFinite(getEarliestWaitS(estimate))).toBe(true);
    })
  );
});
