// Keeps the position current while the calling screen is visible.

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useCanLocate } from './useCanLocate';

export function usePositionPolling(): void {
  const { device, position } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useStore(device.store, state => state.isAppActive);
  const canLocate = useCanLocate();

  useEffect(() => {
    if (isFocused && isAppActive && canLocate) return position.startPolling();
  }, [position, isFocused, isAppActive, canLocate]);
}
