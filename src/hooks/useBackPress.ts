// Handles Android's Back button while the calling component is mounted.

import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** The component that mounted last gets the press. */
export function useBackPress(onBackPress: () => void): void {
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBackPress();
        return true;
      }
    );
    return () => subscription.remove();
  }, []);
}
