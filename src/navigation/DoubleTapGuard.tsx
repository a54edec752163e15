// Absorbs touches just after the screen changes, so that the second tap of a
// double tap does not press whatever has appeared under the finger.

import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootStackParamList } from './types';

const GUARD_DURATION_MS = 400;

export function DoubleTapGuard({
  routeName,
}: {
  routeName: keyof RootStackParamList;
}): ReactNode {
  const [settledName, setSettledName] = useState(routeName);

  useEffect(() => {
    const timeout = setTimeout(
      () => setSettledName(routeName),
      GUARD_DURATION_MS
    );
    return () => clearTimeout(timeout);
  }, [routeName]);

  // Stop must never wait for a timer.
  if (routeName === settledName || routeName === 'Alarm') return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
