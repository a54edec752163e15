// Moves a vehicle from stop to stop along straight legs, one second at a time.

import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../../src/domain/geo';
import type { Random } from './random';
import type { Vehicle } from './vehicles';

const ORIGIN: Coordinates = { lat: 48, lon: 11 };
const DELAY_PROBABILITY = 0.04;
const DELAY_S = [60, 360] as const;

export interface VehicleState {
  point: Coordinates;
  isAtStop: boolean;
  isUnderground: boolean;
}

export interface Motion {
  /** One state for each second until the arrival. */
  states: VehicleState[];
  destination: Coordinates;
}

export function movePoint(
  { lat, lon }: Coordinates,
  distanceM: number,
  headingDeg: number
): Coordinates {
  const arcDeg = distanceM / METRES_PER_DEGREE;
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return {
    lat: lat + arcDeg * Math.cos(headingRad),
    lon:
      lon +
      (arcDeg * Math.sin(headingRad)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

export function generateMotion(vehicle: Vehicle, random: Random): Motion {
  const { entering, continuing } = vehicle.tunnelProbability;
  const legCount = Math.round(random.drawUniform(vehicle.legCount));
  const lineHeadingDeg = random.drawUniform([0, 360]);
  const states: VehicleState[] = [];
  let stop = ORIGIN;
  let isUnderground = false;

  for (let legIndex = 0; legIndex < legCount; legIndex += 1) {
    const dwellS = random.drawUniform(
      random.drawBoolean(DELAY_PROBABILITY) ? DELAY_S : vehicle.dwellS
    );
    for (let elapsedS = 0; elapsedS < dwellS; elapsedS += 1) {
      states.push({ point: stop, isAtStop: true, isUnderground });
    }

    isUnderground = random.drawBoolean(isUnderground ? continuing : entering);
    const lengthM = random.drawUniform(vehicle.legLengthM);
    const headingDeg =
      lineHeadingDeg + random.drawNormal(vehicle.headingSpreadDeg);
    for (const offsetM of computeLegOffsetsM(vehicle, lengthM, random)) {
      const point = movePoint(stop, offsetM, headingDeg);
      states.push({ point, isAtStop: false, isUnderground });
    }
    stop = movePoint(stop, lengthM, headingDeg);
  }
  return { states, destination: stop };
}

/** Returns the distance covered after each second of one leg. */
function computeLegOffsetsM(
  { accelerationMps2, cruiseSpeedMps }: Vehicle,
  lengthM: number,
  random: Random
): number[] {
  const maxSpeedMps = random.drawUniform(cruiseSpeedMps);
  const offsetsM: number[] = [];
  let speedMps = 0;
  for (let offsetM = 0; offsetM < lengthM; offsetM += speedMps) {
    offsetsM.push(offsetM);
    const brakingLimitMps = Math.sqrt(
      2 * accelerationMps2 * (lengthM - offsetM)
    );
    speedMps = Math.min(
      speedMps + accelerationMps2,
      maxSpeedMps,
      brakingLimitMps
    );
  }
  return offsetsM;
}
