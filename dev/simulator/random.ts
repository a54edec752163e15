// A seeded random source, so that a seed always gives the same rides.

import { createHash } from 'node:crypto';

export type Range = readonly [min: number, max: number];

export interface Random {
  drawUniform(range: Range): number;
  drawNormal(standardDeviation: number): number;
  drawBoolean(probability: number): boolean;
}

export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32LE() || 1;

  /** Marsaglia's xorshift32. It never returns 0 or 1. */
  function drawFraction(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  }

  return {
    drawUniform: ([min, max]) => min + (max - min) * drawFraction(),
    // The Box-Muller transform.
    drawNormal: standardDeviation =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(drawFraction())) *
      Math.cos(2 * Math.PI * drawFraction()),
    drawBoolean: probability => drawFraction() < probability,
  };
}
