// Selects the light or dark colours from the theme setting and the system.

import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, type Colors, type ColorScheme } from '../theme/colors';
import { useServices } from './ServicesContext';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { device, settings } = useServices();
  const setting = useStore(settings.store, state => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = setting === 'system' ? systemScheme : setting;
  const theme = useMemo(() => ({ scheme, colors: COLORS[scheme] }), [scheme]);

  useEffect(() => device.applyTheme(setting), [device, setting]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}
