// Drives every output that can wake the passenger from a trip's status: sound,
// vibration, the lock screen and notifications.

import type { TripStatus } from '../../domain/tripStatus';
import { getAlarmHeadline, getStopName } from '../../domain/tripText';
import type { Platform } from '../../platform/platform';
import type { AlarmService } from '../alarm/alarmService';
import { callWithRetries } from '../platformCalls';
import type { SettingsService } from '../settingsService';
import { createTripNotifier } from './tripNotifier';

export interface TripAlerts {
  applyStatus(status: TripStatus): void;
  clearAll(): void;
}

export function createTripAlerts(
  platform: Platform,
  alarm: AlarmService,
  settings: SettingsService
): TripAlerts {
  const { lockScreen } = platform;
  const notifier = createTripNotifier(platform);
  let isRinging = false;
  let hasSoundFailed = false;

  function startRinging(status: TripStatus): void {
    isRinging = true;
    alarm.startTripAlarm(hasFailed => {
      hasSoundFailed = hasFailed;
    });
    const title = `${getAlarmHeadline(status)}: ${getStopName(status)}`;
    const { toneId } = settings.store.getState();
    callWithRetries(
      platform,
      'lockScreen.show',
      () => lockScreen.show(title, toneId),
      () => !isRinging
    );
  }

  function stopRinging(): void {
    isRinging = false;
    hasSoundFailed = false;
    alarm.stopTripAlarm();
    callWithRetries(
      platform,
      'lockScreen.hide',
      () => lockScreen.hide(),
      () => isRinging
    );
  }

  return {
    applyStatus(status) {
      const isAlarming = status.state === 'alarming';
      if (isAlarming && !isRinging) startRinging(status);
      if (!isAlarming && isRinging) stopRinging();
      notifier.applyStatus(status, hasSoundFailed);
    },
    clearAll() {
      stopRinging();
      notifier.hideAll();
    },
  };
}
