// The tab buttons, with the trip bar and any toast above them.

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Settings from 'lucide-react-native/icons/settings';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Snackbar } from '../components/Snackbar';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../context/ThemeContext';
import { useToast } from '../context/ToastContext';
import { useTripDraftStore } from '../context/TripDraftContext';
import { useTripState } from '../hooks/useTripState';
import { SPACING } from '../theme/metrics';
import { TripBar } from './TripBar';
import type { TabParamList } from './types';

const TABS: { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: 'Map', icon: MapIcon },
  { name: 'Places', icon: Bookmark },
  { name: 'Settings', icon: Settings },
];

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const { toast, setToast } = useToast();
  const isTripArmed = useTripState() === 'armed';
  const isSheetOpen = useStore(
    useTripDraftStore(),
    ({ draft }) => draft !== null
  );
  const [height, setHeight] = useState(0);
  const tabListStyle = {
    paddingBottom: insets.bottom,
    borderColor: colors.border,
  };

  return (
    <>
      <View
        aria-hidden={isSheetOpen}
        style={{ backgroundColor: colors.background }}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
      >
        {isTripArmed && <TripBar />}
        <View role="tablist" style={[styles.tabList, tabListStyle]}>
          {TABS.map(({ name, icon }) => {
            const isSelected = state.routes[state.index]?.name === name;
            const color = isSelected ? 'accent' : 'secondaryText';
            return (
              <Touchable
                key={name}
                role="tab"
                label={name}
                aria-selected={isSelected}
                style={styles.tab}
                onPress={() => navigation.navigate(name)}
              >
                <Icon icon={icon} color={color} size={24} />
                <AppText variant="caption" color={color}>
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
      {toast && (
        <Snackbar
          {...toast}
          style={{ ...styles.toast, bottom: height + SPACING.s }}
          onDismiss={() => setToast(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: 0, right: 0 },
  tabList: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.s,
    paddingBottom: SPACING.xs,
  },
});
