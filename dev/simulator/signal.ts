// Turns a vehicle's true positions into what a phone reports. Underground, a
// phone repeats its last position with a growing error, then falls silent.

import type { Coordinates } from '../../src/domain/geo';
import type { FixRow } from '../replay/trial';
import { movePoint, type VehicleState } from './motion';
import type { Random, Range } from './random';

export const GPS_ACCURACY_M: Range = [5, 30];
const STATION_ACCURACY_M: Range = [60, 200];
const STATION_COVERAGE_PROBABILITY = 0.3;
const ERROR_GROWTH_MPS = 12;
const REPEAT_DURATION_S = 120;

/** Returns a row for each second in which the phone has a position. */
export function generateFixRows(
  states: VehicleState[],
  surfaceAccuracyM: Range,
  random: Random
): FixRow[] {
  const rows: FixRow[] = [];
  let lastTrueRow: FixRow | null = null;
  let hasStationCoverage = false;

  states.forEach(({ point, isAtStop, isUnderground }, timeS) => {
    if (!isAtStop) {
      hasStationCoverage = random.drawBoolean(STATION_COVERAGE_PROBABILITY);
    }
    if (!isUnderground || (isAtStop && hasStationCoverage)) {
      const range = isUnderground ? STATION_ACCURACY_M : surfaceAccuracyM;
      lastTrueRow = createRow(timeS, point, random.drawUniform(range), random);
      rows.push(lastTrueRow);
    } else if (lastTrueRow && timeS - lastTrueRow[0] <= REPEAT_DURATION_S) {
      const [fixTimeS, lat, lon, accuracyM] = lastTrueRow;
      const growthM = ERROR_GROWTH_MPS * (timeS - fixTimeS);
      rows.push([timeS, lat, lon, accuracyM + growthM]);
    }
  });
  return rows;
}

/** The error is within `accuracyM` in 68% of rows. */
function createRow(
  timeS: number,
  point: Coordinates,
  accuracyM: number,
  random: Random
): FixRow {
  const errorM = random.drawNormal(accuracyM);
  const { lat, lon } = movePoint(point, errorM, random.drawUniform([0, 180]));
  return [timeS, lat, lon, accuracyM];
}
