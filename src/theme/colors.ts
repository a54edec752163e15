// Semantic colour tokens. No other directory contains a colour literal.

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FCFCFC',
  field: '#F2F2F7',
  card: '#FFFFFF',
  border: '#E1E1E6',
  selectedSegment: '#FFFFFF',
  switchTrack: '#8E8E96',
  text: '#111114',
  secondaryText: '#66666E',
  accent: '#0761E0',
  accentBackground: '#E6EFFC',
  button: '#0761E0',
  destructiveButton: '#C9281E',
  onButton: '#FFFFFF',
  success: '#1A7F37',
  warning: '#9A5B00',
  warningBackground: '#FFF4DE',
  error: '#C9281E',
  errorBackground: '#FCEBEA',
  toast: '#26262A',
  onToast: '#FFFFFF',
  toastAction: '#8FC1FF',
  backdrop: 'rgba(17, 17, 20, 0.45)',
  shadow: 'rgba(17, 17, 20, 0.14)',
  mapSurface: '#ECEEF1',
  accentOverlay: 'rgba(7, 97, 224, 0.16)',
  neutralOverlay: 'rgba(102, 102, 110, 0.16)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#1C1C1E',
  field: '#2C2C2E',
  card: '#2C2C2E',
  border: '#48484C',
  selectedSegment: '#55555A',
  switchTrack: '#6E6E74',
  text: '#FFFFFF',
  secondaryText: '#A8A8B0',
  accent: '#6AAEFF',
  accentBackground: '#2F3B4C',
  button: '#1A6FE8',
  destructiveButton: '#C9281E',
  onButton: '#FFFFFF',
  success: '#30D158',
  warning: '#FFC44D',
  warningBackground: '#3A2F14',
  error: '#FF7B72',
  errorBackground: '#4A2B2A',
  toast: '#434348',
  onToast: '#FFFFFF',
  toastAction: '#8FC1FF',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  mapSurface: '#26282C',
  accentOverlay: 'rgba(106, 174, 255, 0.16)',
  neutralOverlay: 'rgba(168, 168, 176, 0.16)',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** The Alarm screen looks the same in both themes. */
export const ALARM_COLORS = {
  arrival: { top: '#0761E0', bottom: '#032A66' },
  estimate: { top: '#8A4B00', bottom: '#2E1900' },
  foreground: '#FFFFFF',
};
