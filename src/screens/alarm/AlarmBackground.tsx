// The Alarm screen's vertical gradient.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { AlarmReason } from '../../domain/trip';
import { ALARM_COLORS } from '../../theme/colors';

export function AlarmBackground({
  reason,
}: {
  reason: AlarmReason;
}): ReactNode {
  const { top, bottom } = ALARM_COLORS[reason];
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={reason} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="1" stopColor={bottom} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${reason})`} />
    </Svg>
  );
}
