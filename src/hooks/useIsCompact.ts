// Tells short screens, which get tighter layouts, from the others.

import { useSafeAreaFrame } from 'react-native-safe-area-context';

const COMPACT_MAX_HEIGHT = 700;

export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < COMPACT_MAX_HEIGHT;
}
