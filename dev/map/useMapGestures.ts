// Turns pointer events into taps, pans, pinches and wheel zooms.

import { useRef, type DOMAttributes, type MouseEvent } from 'react';
import { panCamera, zoomCamera } from './camera';
import { measureDistance, type Point } from './projection';
import type { MoveCamera } from './useCamera';

const DRAG_THRESHOLD = 6;
const ZOOM_PER_WHEEL_PIXEL = 1.002;

function readPixel(event: MouseEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

export function useMapGestures(
  moveCamera: MoveCamera,
  onTap: (pixel: Point) => void
): DOMAttributes<Element> {
  const pointers = useRef(new Map<number, Point>());
  const hasDragged = useRef(false);

  return {
    onPointerDown: event => {
      if (event.isPrimary) {
        pointers.current.clear();
        hasDragged.current = false;
      }
      pointers.current.set(event.pointerId, readPixel(event));
    },
    onPointerMove: event => {
      const from = pointers.current.get(event.pointerId);
      if (!from || event.buttons === 0) return;
      const to = readPixel(event);
      hasDragged.current ||= measureDistance(from, to) > DRAG_THRESHOLD;
      if (!hasDragged.current) return;

      event.currentTarget.setPointerCapture(event.pointerId);
      pointers.current.delete(event.pointerId);
      const [anchor] = pointers.current.values();
      pointers.current.set(event.pointerId, to);
      if (anchor) {
        const factor =
          measureDistance(anchor, to) / (measureDistance(anchor, from) || 1);
        moveCamera(camera => zoomCamera(camera, anchor, factor));
      } else {
        moveCamera(camera => panCamera(camera, from, to));
      }
    },
    onPointerUp: event => pointers.current.delete(event.pointerId),
    onClick: event => {
      if (!hasDragged.current) onTap(readPixel(event));
    },
    onWheel: event => {
      const anchor = readPixel(event);
      const factor = ZOOM_PER_WHEEL_PIXEL ** -event.deltaY;
      moveCamera(camera => zoomCamera(camera, anchor, factor));
    },
  };
}
