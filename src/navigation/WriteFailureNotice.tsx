// Tells the passenger that a change is in memory only, until a write succeeds.

import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Snackbar } from '../components/Snackbar';
import { useServices } from '../context/ServicesContext';

export function WriteFailureNotice(): ReactNode {
  const { storage } = useServices();
  const { top } = useSafeAreaInsets();
  const hasFailed = useStore(
    storage.store,
    state => state.unsavedRecordNames.length > 0
  );

  if (!hasFailed) return null;
  return (
    <Snackbar
      text="Couldn't save changes"
      action={{ label: 'Retry', onPress: () => void storage.synchronise() }}
      position={{ top }}
      onDismiss={storage.dismissWriteFailure}
    />
  );
}
