// The passenger's preferences and their defaults.

import type { AlertRadiusM } from './destination';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

/** Each id is also the base name of a bundled WAV file. */
export const TONE_IDS = ['chime', 'pulse', 'siren'] as const;
export type ToneId = (typeof TONE_IDS)[number];

export interface Settings {
  theme: ThemeSetting;
  toneId: ToneId;
  vibrate: boolean;
  backupAlarmEnabled: boolean;
  defaultRadiusM: AlertRadiusM;
  lastRadiusM: AlertRadiusM;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  toneId: 'chime',
  vibrate: true,
  backupAlarmEnabled: true,
  defaultRadiusM: 1000,
  lastRadiusM: 1000,
};
