// The simulation's state outside the phone. It survives a reload, so that the
// position and the time stay consistent with the app's stored data.

import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { START_POINT } from '../map/network';
import type { Point } from '../map/projection';

interface World {
  position: Point;
  /** How far the speed-up has moved the virtual clock ahead of real time. */
  clockOffsetMs: number;
}

export const worldStore = createStore<World>()(
  persist(() => ({ position: START_POINT, clockOffsetMs: 0 }), {
    name: 'preview.world',
  })
);
