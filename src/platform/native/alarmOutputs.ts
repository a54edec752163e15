// The alarm's looping sound and repeating vibration.

import { Platform, Vibration } from 'react-native';
import type { AlarmAudio, AlarmVibration } from '../alarm';
import NativeAlarmAudio from '../specs/NativeAlarmAudio';

const MINIMUM_VOLUME = 0.5;

/**
 * Alternating off and on durations. Each `start` call restarts the pattern, so
 * it lasts one heartbeat and ends with a pause, in which the restart falls.
 */
const ANDROID_PATTERN_MS = [0, 350, 100, 350, 200];

/** Delays between fixed 400 ms pulses. A repeated `start` call is ignored. */
const IOS_PATTERN_MS = [0, 700];

export const alarmAudio: AlarmAudio = {
  play: toneId => NativeAlarmAudio.play(toneId, MINIMUM_VOLUME),
  stop: () => NativeAlarmAudio.stop(),
};

export const alarmVibration: AlarmVibration = {
  start() {
    const pattern =
      Platform.OS === 'android' ? ANDROID_PATTERN_MS : IOS_PATTERN_MS;
    Vibration.vibrate(pattern, true);
  },
  cancel: () => Vibration.cancel(),
};
