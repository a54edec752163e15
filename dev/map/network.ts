// The simulated city: two transit lines and a river, in kilometres from the
// interchange where the passenger starts.

import type { Point } from './projection';

export type LabelSide =
  'left' | 'right' | 'topLeft' | 'topRight' | 'bottomRight';

export interface Stop extends Point {
  name: string;
  labelSide: LabelSide;
}

export interface Line {
  id: 'green' | 'orange';
  /** The line's stops and bends, in order. */
  vertices: (Point | Stop)[];
}

export const START_POINT: Point = { x: 0, y: 0 };

export const INTERCHANGE: Stop = {
  ...START_POINT,
  name: 'Market Square',
  labelSide: 'topRight',
};

export const LINES: Line[] = [
  {
    id: 'orange',
    vertices: [
      { x: -6, y: 12, name: 'Hillcrest', labelSide: 'topRight' },
      { x: -2.7, y: 8.7 },
      { x: -2.7, y: 7.8, name: 'Observatory', labelSide: 'right' },
      { x: -2.7, y: 5.3, name: 'Botanic Garden', labelSide: 'right' },
      { x: -2.7, y: 2.9, name: 'Old Town', labelSide: 'right' },
      { x: -2.7, y: 1.4 },
      { x: -1.3, y: 0 },
      INTERCHANGE,
      { x: 1.4, y: 0 },
      { x: 2.7, y: -1.3 },
      { x: 2.7, y: -2.3, name: 'Stadium', labelSide: 'left' },
      { x: 2.7, y: -4.9, name: 'Harbour', labelSide: 'left' },
      { x: 2.7, y: -6.4 },
      { x: 5.2, y: -8.9, name: 'Ferry Terminal', labelSide: 'topRight' },
    ],
  },
  {
    id: 'green',
    vertices: [
      { x: -6, y: -16.6, name: 'Airport', labelSide: 'topLeft' },
      { x: -2.4, y: -13 },
      { x: -2.4, y: -11, name: 'Southfield', labelSide: 'right' },
      { x: -2.4, y: -7.5, name: 'Mill Lane', labelSide: 'right' },
      { x: -2.4, y: -4.6, name: 'Elm Street', labelSide: 'right' },
      { x: -2.4, y: -3.7 },
      { x: -0.9, y: -2.2, name: 'Riverside', labelSide: 'topLeft' },
      { x: 0, y: -1.3 },
      INTERCHANGE,
      { x: 0, y: 1.2 },
      { x: 1.2, y: 2.4, name: 'Museum', labelSide: 'bottomRight' },
      { x: 2.4, y: 3.6 },
      { x: 2.4, y: 4.39, name: 'Central Station', labelSide: 'left' },
      { x: 2.4, y: 6.7, name: 'University', labelSide: 'left' },
      { x: 2.4, y: 8.2 },
      { x: 4.2, y: 10, name: 'Northgate', labelSide: 'topLeft' },
      { x: 7.2, y: 13, name: 'Lakeside', labelSide: 'topLeft' },
    ],
  },
];

export const RIVER: Point[] = [
  { x: -60, y: 4 },
  { x: -12, y: 4 },
  { x: -6.6, y: -1.4 },
  { x: -3.9, y: -1.4 },
  { x: -1.7, y: -3.6 },
  { x: 4.2, y: -3.6 },
  { x: 7.4, y: -6.8 },
  { x: 7.4, y: -12 },
  { x: 40, y: -44.6 },
];

export function listStops(line: Line): Stop[] {
  return line.vertices.filter(vertex => 'name' in vertex);
}
