// Android's notification channels. Their sound, vibration and importance are
// fixed at creation, so a change to any of them needs a new version in the id.

import { AndroidImportance, type AndroidChannel } from '@notifee/react-native';
import type { ToneId } from '../../../domain/settings';

const LOUD_VIBRATION_MS = [100, 600, 200, 600];

export const CHANNELS = {
  tripStatus: {
    id: 'trip-status-v1',
    name: 'Trip in progress',
    description: 'Shows the distance to your stop.',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
  // Silent mode mutes a channel's sound, so AlarmAudio plays the tone instead.
  alarm: {
    id: 'alarm-v1',
    name: 'Alarm',
    description: 'Shows the alarm when you are near your stop.',
    importance: AndroidImportance.HIGH,
    vibration: false,
  },
  alarmFallback: {
    id: 'alarm-fallback-v1',
    name: 'Spare alarm sound',
    description: 'Rings if the alarm sound cannot play.',
    importance: AndroidImportance.HIGH,
    sound: 'siren' satisfies ToneId,
    vibrationPattern: LOUD_VIBRATION_MS,
  },
  problems: {
    id: 'problems-v1',
    name: 'Trip problems',
    description: 'Wakes you if your alarm can no longer work.',
    importance: AndroidImportance.HIGH,
    sound: 'pulse' satisfies ToneId,
    vibrationPattern: LOUD_VIBRATION_MS,
  },
  signal: {
    id: 'signal-v1',
    name: 'GPS signal',
    description: 'Tells you quietly when the GPS signal is lost.',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
} satisfies Record<string, AndroidChannel>;
