// The vehicle's path: along a transit line that joins it to the target, and
// otherwise straight.

import { LINES } from '../map/network';
import { measureDistance, movePoint, type Point } from '../map/projection';

const TOLERANCE_KM = 1e-6;

/** Returns the index of the vertex that ends the segment under `point`, or -1. */
function findSegmentIndex(vertices: Point[], point: Point): number {
  return vertices.findIndex((end, index) => {
    const start = vertices[index - 1];
    if (!start) return false;
    const detourKm =
      measureDistance(start, point) +
      measureDistance(point, end) -
      measureDistance(start, end);
    return detourKm < TOLERANCE_KM;
  });
}

function listWaypoints(from: Point, target: Point): Point[] {
  for (const { vertices } of LINES) {
    const fromIndex = findSegmentIndex(vertices, from);
    const targetIndex = findSegmentIndex(vertices, target);
    if (fromIndex === -1 || targetIndex === -1) continue;
    const between =
      fromIndex <= targetIndex
        ? vertices.slice(fromIndex, targetIndex)
        : vertices.slice(targetIndex, fromIndex).reverse();
    return [...between, target];
  }
  return [target];
}

/** Returns the position `distanceKm` further on, and never passes `target`. */
export function moveToward(
  from: Point,
  target: Point,
  distanceKm: number
): Point {
  let position = from;
  let remainingKm = distanceKm;
  for (const waypoint of listWaypoints(from, target)) {
    const legKm = measureDistance(position, waypoint);
    if (legKm > remainingKm) return movePoint(position, waypoint, remainingKm);
    position = waypoint;
    remainingKm -= legKm;
  }
  return target;
}
