// Tells the passenger that a change is in memory only, until a write succeeds.
// It pushes the screens down, so that it covers none of their controls.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Snackbar } from '../components/Snackbar';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useTripState } from '../hooks/useTripState';
import { SPACING } from '../theme/metrics';

export function WriteFailureNotice({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { storage } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAlarming = useTripState() === 'alarming';
  const hasFailed = useStore(
    storage.store,
    state => state.unsavedRecordNames.length > 0
  );
  const isShown = hasFailed && !isAlarming;

  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      {isShown && (
        <Snackbar
          text="Couldn't save changes"
          action={{ label: 'Retry', onPress: () => void storage.synchronise() }}
          style={{ marginTop: insets.top, marginBottom: SPACING.s }}
          onDismiss={storage.dismissWriteFailure}
        />
      )}
      <SafeAreaInsetsContext value={isShown ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
