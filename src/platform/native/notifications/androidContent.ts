// Builds the Android notification of each kind.

import {
  AndroidCategory,
  AndroidDefaults,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { COLORS } from '../../../theme/colors';
import type {
  ImmediateNotificationKind,
  NotificationContent,
} from '../../notifications';
import { CHANNELS } from './androidChannels';
import { STOP_ACTION } from './presenter';

export type AndroidKind = ImmediateNotificationKind | 'watchdog';

export const CHANNELS_BY_KIND: Record<AndroidKind, AndroidChannel> = {
  tripStatus: CHANNELS.tripStatus,
  alarm: CHANNELS.alarm,
  alarmFallback: CHANNELS.alarmFallback,
  locationOff: CHANNELS.problems,
  signalLost: CHANNELS.signal,
  watchdog: CHANNELS.problems,
};

const ONGOING_WITH_STOP: NotificationAndroid = {
  ongoing: true,
  autoCancel: false,
  actions: [{ title: STOP_ACTION.title, pressAction: { id: STOP_ACTION.id } }],
};

/** Do Not Disturb lets this category through when it allows alarms. */
const URGENT: NotificationAndroid = {
  category: AndroidCategory.ALARM,
  visibility: AndroidVisibility.PUBLIC,
};

const OPTIONS_BY_KIND: Record<AndroidKind, NotificationAndroid> = {
  tripStatus: {
    ...ONGOING_WITH_STOP,
    category: AndroidCategory.NAVIGATION,
    onlyAlertOnce: true,
  },
  // The action launches the main activity, whose screen follows trip state.
  alarm: {
    ...ONGOING_WITH_STOP,
    ...URGENT,
    fullScreenAction: { id: 'default' },
  },
  alarmFallback: { ...ONGOING_WITH_STOP, ...URGENT, loopSound: true },
  locationOff: URGENT,
  signalLost: { category: AndroidCategory.STATUS, onlyAlertOnce: true },
  watchdog: URGENT,
};

/** Notifee parses the title and the body as HTML on Android. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

export function buildAndroidNotification(
  kind: AndroidKind,
  { title, body }: NotificationContent,
  asForegroundService = false
): Notification {
  const { id, importance, sound, vibrationPattern } = CHANNELS_BY_KIND[kind];
  return {
    id: kind,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: id,
      smallIcon: 'ic_notification',
      color: COLORS.light.accent,
      pressAction: { id: 'default' },
      asForegroundService,
      // Android 7 has no channels. It reads these four from the notification,
      // and the default value of `defaults` would add a sound.
      importance,
      sound,
      vibrationPattern,
      defaults: [AndroidDefaults.LIGHTS],
      ...OPTIONS_BY_KIND[kind],
    },
  };
}
