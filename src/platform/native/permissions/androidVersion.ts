// The Android API levels at which permissions changed.

import { Platform } from 'react-native';

export const API_LEVELS = {
  notificationChannels: 26,
  backgroundLocationPermission: 29,
  notificationPermission: 33,
  fullScreenPermission: 34,
} as const;

export function isApiLevelAtLeast(apiLevel: number): boolean {
  return Platform.OS === 'android' && Platform.Version >= apiLevel;
}
