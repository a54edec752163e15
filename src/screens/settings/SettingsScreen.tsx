// The Settings tab.

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { RadiusControl } from '../../components/RadiusControl';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { THEME_SETTINGS, type ThemeSetting } from '../../domain/settings';
import { SPACING } from '../../theme/metrics';
import { AboutSection } from './AboutSection';
import { AlarmSection } from './AlarmSection';
import { PermissionsSection } from './PermissionsSection';

const THEME_NAMES: Record<ThemeSetting, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export function SettingsScreen(): ReactNode {
  const { settings } = useServices();
  const { defaultRadiusM, theme } = useStore(settings.store);

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <ScreenTitle>Settings</ScreenTitle>
        <AlarmSection />
        <Section title="Default alert distance">
          <RadiusControl
            label="Default alert distance"
            radiusM={defaultRadiusM}
            onChange={settings.setDefaultRadius}
          />
        </Section>
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_SETTINGS}
            value={theme}
            formatOption={option => THEME_NAMES[option]}
            onChange={option => settings.updateSettings({ theme: option })}
          />
        </Section>
        <PermissionsSection />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xl,
    paddingHorizontal: SPACING.l,
    paddingBottom: SPACING.xl,
  },
});
