// The map's camera: the mapping between the city's plane and pixels.

import type { Circle } from '../../src/domain/geo';
import { convertToPoint, type Point } from './projection';

const MIN_PIXELS_PER_KM = 2;
const MAX_PIXELS_PER_KM = 600;
const MIN_FIT_SIZE = 48;
const FULL_SYMBOL_PIXELS_PER_KM = 32;
const MIN_SYMBOL_SCALE = 0.4;

export interface Camera {
  /** The pixel at which the plane's origin is drawn. */
  x: number;
  y: number;
  pixelsPerKm: number;
}

export interface Size {
  width: number;
  height: number;
}

export function projectPoint(camera: Camera, point: Point): Point {
  return {
    x: camera.x + point.x * camera.pixelsPerKm,
    y: camera.y - point.y * camera.pixelsPerKm,
  };
}

export function unprojectPixel(camera: Camera, pixel: Point): Point {
  return {
    x: (pixel.x - camera.x) / camera.pixelsPerKm,
    y: (camera.y - pixel.y) / camera.pixelsPerKm,
  };
}

/** Returns the camera that fits `viewport` between the insets. */
export function fitCamera(
  viewport: Circle,
  { width, height }: Size,
  topInset: number,
  bottomInset: number
): Camera {
  const visibleHeight = height - topInset - bottomInset;
  const diameter = Math.max(MIN_FIT_SIZE, Math.min(width, visibleHeight));
  const pixelsPerKm = diameter / ((2 * viewport.radiusM) / 1000);
  const centre = convertToPoint(viewport);
  return {
    x: width / 2 - centre.x * pixelsPerKm,
    y: topInset + visibleHeight / 2 + centre.y * pixelsPerKm,
    pixelsPerKm,
  };
}

/** Lines and stops shrink as the camera zooms out, so that they stay apart. */
export function getSymbolScale({ pixelsPerKm }: Camera): number {
  const scale = pixelsPerKm / FULL_SYMBOL_PIXELS_PER_KM;
  return Math.min(1, Math.max(MIN_SYMBOL_SCALE, scale));
}

export function panCamera(camera: Camera, from: Point, to: Point): Camera {
  return {
    ...camera,
    x: camera.x + to.x - from.x,
    y: camera.y + to.y - from.y,
  };
}

/** Scales by `factor`, and keeps the point under the pixel `anchor` fixed. */
export function zoomCamera(
  camera: Camera,
  anchor: Point,
  factor: number
): Camera {
  const pixelsPerKm = Math.min(
    MAX_PIXELS_PER_KM,
    Math.max(MIN_PIXELS_PER_KM, camera.pixelsPerKm * factor)
  );
  const zoomed = { ...camera, pixelsPerKm };
  const anchorPixel = projectPoint(zoomed, unprojectPixel(camera, anchor));
  return panCamera(zoomed, anchorPixel, anchor);
}

export function interpolateCamera(
  from: Camera,
  to: Camera,
  fraction: number
): Camera {
  const interpolate = (key: keyof Camera): number =>
    from[key] + (to[key] - from[key]) * fraction;
  return {
    x: interpolate('x'),
    y: interpolate('y'),
    pixelsPerKm: interpolate('pixelsPerKm'),
  };
}
