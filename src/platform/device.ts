// The remaining device capabilities, each too small for a file of its own.

import type { ThemeSetting } from '../domain/settings';
import type { Unsubscribe } from './subscription';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export type HapticKind = 'selection' | 'impact' | 'warning';

export interface Haptics {
  trigger(kind: HapticKind): void;
}

export interface SystemAppearance {
  /** Themes native views, such as the keyboard, like the app. */
  applyTheme(theme: ThemeSetting): void;
  hideSplashScreen(): void;
}

export interface AppInfo {
  version: string;
  deviceModel: string;
}

export interface Logger {
  /** `message` must not contain coordinates or place names. */
  logError(message: string): void;
}
