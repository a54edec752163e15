// How each kind of vehicle moves and what signal it gets. The values are
// plausible assumptions, not measurements.

import type { Range } from './random';

export interface Vehicle {
  name: string;
  legCount: Range;
  legLengthM: Range;
  cruiseSpeedMps: Range;
  accelerationMps2: number;
  dwellS: Range;
  /** The standard deviation of a leg's heading from the line's direction. */
  headingSpreadDeg: number;
  /** The chance that a leg is underground, and that the next one is too. */
  tunnelProbability: { entering: number; continuing: number };
  /** The accuracy of a balanced request: Wi-Fi in towns, cell towers outside. */
  balancedAccuracyM: Range;
}

export const VEHICLES: Vehicle[] = [
  {
    name: 'bus',
    legCount: [12, 35],
    legLengthM: [250, 700],
    cruiseSpeedMps: [6, 14],
    accelerationMps2: 1.2,
    dwellS: [10, 50],
    headingSpreadDeg: 45,
    tunnelProbability: { entering: 0.03, continuing: 0.2 },
    balancedAccuracyM: [30, 150],
  },
  {
    name: 'metro',
    legCount: [5, 18],
    legLengthM: [700, 1800],
    cruiseSpeedMps: [14, 22],
    accelerationMps2: 1,
    dwellS: [20, 45],
    headingSpreadDeg: 25,
    tunnelProbability: { entering: 0.25, continuing: 0.9 },
    balancedAccuracyM: [30, 150],
  },
  {
    name: 'train',
    legCount: [3, 10],
    legLengthM: [2500, 8000],
    cruiseSpeedMps: [22, 40],
    accelerationMps2: 0.6,
    dwellS: [30, 90],
    headingSpreadDeg: 20,
    tunnelProbability: { entering: 0.1, continuing: 0.3 },
    balancedAccuracyM: [100, 2500],
  },
  {
    name: 'express',
    legCount: [1, 3],
    legLengthM: [25_000, 70_000],
    cruiseSpeedMps: [50, 80],
    accelerationMps2: 0.4,
    dwellS: [60, 180],
    headingSpreadDeg: 15,
    tunnelProbability: { entering: 0, continuing: 0 },
    balancedAccuracyM: [600, 3000],
  },
  {
    name: 'ferry',
    legCount: [1, 2],
    legLengthM: [5000, 14_000],
    cruiseSpeedMps: [6, 14],
    accelerationMps2: 0.15,
    dwellS: [120, 300],
    headingSpreadDeg: 20,
    tunnelProbability: { entering: 0, continuing: 0 },
    balancedAccuracyM: [600, 3000],
  },
];
