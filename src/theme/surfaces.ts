// Styles for the surfaces that hold content.

import { StyleSheet, type ViewStyle } from 'react-native';
import type { Colors } from './colors';

export function getCardStyle(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
  };
}

/** For cards over the map. In the dark theme the border does a shadow's job. */
export function getFloatingStyle(colors: Colors): ViewStyle {
  return { ...getCardStyle(colors), boxShadow: `0 2px 8px ${colors.shadow}` };
}
