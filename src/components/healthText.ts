// What the passenger reads about each health issue.

import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import Navigation from 'lucide-react-native/icons/navigation';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { Platform } from 'react-native';
import type {
  AudioIssue,
  BlockingIssue,
  HealthIssue,
  RuntimePermission,
} from '../domain/health';
import type { Message } from '../domain/tripText';

const CANNOT_RING = "Your alarm can't work";
const MAY_BE_INAUDIBLE = 'You may not hear your alarm';
const ALWAYS_OPTION =
  Platform.OS === 'android' ? 'Allow all the time' : 'Always';

export const BANNER_MESSAGES: Record<HealthIssue, Message> = {
  locationServices: { title: CANNOT_RING, body: 'Location is off' },
  locationForeground: { title: CANNOT_RING, body: 'Location is not allowed' },
  preciseLocation: { title: CANNOT_RING, body: 'Precise location is off' },
  locationAlways: {
    title: CANNOT_RING,
    body: 'Background location is not allowed',
  },
  notifications: { title: CANNOT_RING, body: 'Notifications are off' },
  doNotDisturb: {
    title: MAY_BE_INAUDIBLE,
    body: 'Do Not Disturb mutes alarms',
  },
  alarmVolume: { title: MAY_BE_INAUDIBLE, body: 'The volume is low' },
  batterySaver: {
    title: 'Your alarm may not ring',
    body: 'Battery Saver turns off GPS',
  },
  lockScreenAlarm: {
    title: 'Your alarm may be hidden',
    body: "It can't show on the lock screen",
  },
  batteryOptimisation: {
    title: 'Your alarm may be delayed',
    body: 'Battery optimisation is on',
  },
};

export const DIALOG_ICONS: Record<BlockingIssue | AudioIssue, LucideIcon> = {
  locationServices: MapPinOff,
  locationForeground: Navigation,
  preciseLocation: Crosshair,
  locationAlways: Moon,
  notifications: Bell,
  doNotDisturb: Moon,
  alarmVolume: VolumeX,
};

/** Shown before the system's own prompt. */
export const PROMPT_EXPLANATIONS: Record<RuntimePermission, Message> = {
  locationForeground: {
    title: 'Allow location',
    body: 'Dozeline measures how far you are from your stop. Your location never leaves this phone.',
  },
  locationAlways: {
    title: 'Allow location while you sleep',
    body: `To follow your trip with the screen off, choose “${ALWAYS_OPTION}”. Tracking stops when the trip ends.`,
  },
  notifications: {
    title: 'Allow notifications',
    body: 'They show your alarm on the lock screen, and warn you if tracking stops.',
  },
};

/** Shown when only the system's settings can fix the issue. */
export const BLOCKING_EXPLANATIONS: Record<BlockingIssue, Message> = {
  locationServices: {
    title: 'Location is off',
    body: "Dozeline can't tell when you are near your stop. Turn on location in your phone's settings.",
  },
  locationForeground: {
    title: 'Dozeline needs your location',
    body: `It can't tell when you are near your stop. In settings, set Location to “${ALWAYS_OPTION}”.`,
  },
  preciseLocation: {
    title: 'Dozeline needs precise location',
    body: 'An approximate position can be kilometres out, so you could miss your stop. In settings, turn on precise location.',
  },
  locationAlways: {
    title: 'Dozeline needs background location',
    body: `Without it, tracking stops when the screen turns off. In settings, set Location to “${ALWAYS_OPTION}”.`,
  },
  notifications: {
    title: 'Dozeline needs notifications',
    body: "Without them, your alarm can't reach the lock screen. In settings, turn on all of its notifications.",
  },
};

export const AUDIO_HINTS: Record<AudioIssue, Message> = {
  doNotDisturb: {
    title: 'Do Not Disturb mutes alarms',
    body: 'Allow alarms in its settings, or you may sleep through your stop.',
  },
  alarmVolume: {
    title: 'Your volume is low',
    body:
      Platform.OS === 'android'
        ? 'Dozeline will ring at half volume. Turn up the alarm volume if you are a heavy sleeper.'
        : 'Turn it up with the volume buttons, or you may sleep through your stop.',
  },
};
