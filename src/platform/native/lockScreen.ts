// Puts the alarm on the lock screen: the app's own activity on Android, and an
// AlarmKit alarm on iOS.

import { AppState, type NativeEventSubscription } from 'react-native';
import type { ToneId } from '../../domain/settings';
import type { LockScreenAlarm } from '../alarm';
import type { Spec as LockScreenModule } from '../specs/NativeLockScreenAndroid';
import type { Spec as SystemAlarmModule } from '../specs/NativeSystemAlarmIOS';
import { logger } from './device';
import { getSoundFileName } from './iosSounds';

/** AlarmKit accepts a date that is not in the future, and never fires it. */
const SYSTEM_ALARM_DELAY_S = 3;

export function createAndroidLockScreen(
  lockScreen: LockScreenModule
): LockScreenAlarm {
  return {
    show: () => lockScreen.setShowWhenLocked(true),
    hide: () => lockScreen.setShowWhenLocked(false),
    // Android has no system alarm: Stop is on the app's own Alarm screen.
    subscribeToStop: () => () => {},
    consumeStopRequest: async () => false,
  };
}

export function createIosLockScreen(
  systemAlarm: SystemAlarmModule
): LockScreenAlarm {
  let backgroundSubscription: NativeEventSubscription | null = null;

  function cancelDeferredAlarm(): void {
    backgroundSubscription?.remove();
    backgroundSubscription = null;
  }

  function scheduleAlarm(title: string, toneId: ToneId): Promise<void> {
    cancelDeferredAlarm();
    return systemAlarm.schedule(
      title,
      getSoundFileName(toneId),
      SYSTEM_ALARM_DELAY_S
    );
  }

  function deferAlarm(title: string, toneId: ToneId): void {
    cancelDeferredAlarm();
    backgroundSubscription = AppState.addEventListener('change', state => {
      if (state !== 'background') return;
      scheduleAlarm(title, toneId).catch(error =>
        logger.logError(`Scheduling the system alarm failed: ${error}`)
      );
    });
  }

  return {
    async show(title, toneId) {
      // On an unlocked phone the system alarm may only vibrate, and it can
      // interrupt the app's own tone. It therefore waits for the background.
      if (AppState.currentState === 'active') deferAlarm(title, toneId);
      else await scheduleAlarm(title, toneId);
    },
    hide() {
      cancelDeferredAlarm();
      return systemAlarm.cancel();
    },
    subscribeToStop(listener) {
      const subscription = systemAlarm.onStop(listener);
      return () => subscription.remove();
    },
    consumeStopRequest: () => systemAlarm.consumeStopRequest(),
  };
}
