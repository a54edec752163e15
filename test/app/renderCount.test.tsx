// Counts which of the app's components render when a fix arrives. The benchmark
// runs this file with RENDER_REPORT_PATH set, to read the counts.

import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { RenderReport } from '../../dev/bench/renderCount';
import { renderTrip, runAndFlush } from '../support/appHarness';
import { addNumberedPlaces } from '../support/places';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const START_DISTANCE_M = 9000;
const SPEED_MPS = 25;
const WARM_UP_FIX_COUNT = 30;
const MEASURED_FIX_COUNT = 60;

/** These show the distance, the minutes left or the position. */
const PROGRESS_COMPONENTS = [
  'LiveDistance',
  'DistanceFigure',
  'ProgressLine',
  'TripMap',
  'TripBar',
  'StopPickerMap',
];

jest.useFakeTimers();

const reports: RenderReport[] = [];

/** Spies on every component that a file matching `pattern` exports. */
function spyOnComponents(pattern: RegExp) {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path) && path.endsWith('.tsx'))
    .flatMap(path => {
      const exports = jest.requireActual(join(SOURCE_DIRECTORY, path));
      return Object.keys(exports)
        .filter(name => /^[A-Z]/.test(name))
        .filter(name => typeof exports[name] === 'function')
        .map(name => {
          const spy = jest.spyOn(exports, name);
          // React Navigation warns about a screen with a lowercase name.
          Object.defineProperty(spy, 'name', { value: name });
          return { name, spy };
        });
    });
}

// Shared components take their data from props, so they render only with one of
// the features.
const featureSpies = spyOnComponents(/^(App|context|navigation|screens)/);
const allSpies = [...featureSpies, ...spyOnComponents(/^components/)];

afterAll(() => {
  const reportPath = process.env.RENDER_REPORT_PATH;
  if (reportPath) writeFileSync(reportPath, JSON.stringify(reports));
});

test.each([
  { scenario: 'Active Trip', placeCount: 0, isMinimised: false },
  { scenario: 'Active Trip, 50 places', placeCount: 50, isMinimised: false },
  { scenario: 'minimised, 50 places', placeCount: 50, isMinimised: true },
])(
  'a fix renders only trip progress: $scenario',
  async ({ scenario, placeCount, isMinimised }) => {
    const app = await renderTrip(START_DISTANCE_M);
    await runAndFlush(() => {
      addNumberedPlaces(app.services, placeCount);
      app.services.trip.setMinimised(isMinimised);
    });
    // Timers that the change of screen started are not caused by a fix.
    await runAndFlush(() => jest.advanceTimersByTime(1000));
    let distanceM = START_DISTANCE_M;
    async function emitFixes(fixCount: number) {
      for (let count = 0; count < fixCount; count += 1) {
        distanceM -= SPEED_MPS;
        await app.emitFix(distanceM);
      }
    }
    await emitFixes(WARM_UP_FIX_COUNT);
    allSpies.forEach(({ spy }) => spy.mockClear());

    await emitFixes(MEASURED_FIX_COUNT);

    const renderedNames = featureSpies
      .filter(({ spy }) => spy.mock.calls.length > 0)
      .map(({ name }) => name);
    const unexpectedNames = renderedNames.filter(
      name => !PROGRESS_COMPONENTS.includes(name)
    );
    const renderCount = allSpies.flatMap(({ spy }) => spy.mock.calls).length;
    const rendersPerFix = renderCount / MEASURED_FIX_COUNT;
    reports.push({ scenario, rendersPerFix, unexpectedNames });
    expect(renderedNames).toContain(isMinimised ? 'TripBar' : 'LiveDistance');
    expect(unexpectedNames).toEqual([]);
  }
);
