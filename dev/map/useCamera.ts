// Holds the camera, and animates it whenever the viewport or an inset changes.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapTilesProps } from '../../src/platform/views';
import { fitCamera, interpolateCamera, type Camera, type Size } from './camera';
import { START_POINT } from './network';
import { convertToCoordinates } from './projection';

const DEFAULT_VIEWPORT = {
  ...convertToCoordinates(START_POINT),
  radiusM: 5000,
};
const ANIMATION_MS = 450;

export type MoveCamera = (update: (camera: Camera) => Camera) => void;

export function useCamera(
  { viewport, topInset, bottomInset }: MapTilesProps,
  size: Size
): [Camera, MoveCamera] {
  const [camera, setCamera] = useState(() =>
    fitCamera(viewport ?? DEFAULT_VIEWPORT, size, topInset, bottomInset)
  );
  const frameId = useRef(0);
  const isMotionReduced = useReducedMotion();

  const animateCamera = useEffectEvent((target: Camera) => {
    const startMs = performance.now();
    function drawFrame(): void {
      const progress = isMotionReduced
        ? 1
        : Math.min(1, (performance.now() - startMs) / ANIMATION_MS);
      setCamera(interpolateCamera(camera, target, 1 - (1 - progress) ** 3));
      if (progress < 1) frameId.current = requestAnimationFrame(drawFrame);
    }
    frameId.current = requestAnimationFrame(drawFrame);
  });

  useEffect(() => {
    animateCamera(
      fitCamera(viewport ?? DEFAULT_VIEWPORT, size, topInset, bottomInset)
    );
    return () => cancelAnimationFrame(frameId.current);
  }, [viewport, size, topInset, bottomInset]);

  const moveCamera: MoveCamera = update => {
    cancelAnimationFrame(frameId.current);
    setCamera(update);
  };
  return [camera, moveCamera];
}
