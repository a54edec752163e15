// Posts and removes notifications on iOS, which shows their text literally.

import notifee, {
  type IOSForegroundPresentationOptions,
  type NotificationIOS,
} from '@notifee/react-native';
import type { ImmediateNotificationKind } from '../../notifications';
import type { Spec as LocationSessionModule } from '../../specs/NativeLocationSessionIOS';
import { logger } from '../device';
import { getSoundFileName } from '../iosSounds';
import { STOP_ACTION, type NotificationPresenter } from './presenter';

const STOP_CATEGORY_ID = 'trip';

/** For the kinds whose content the app's own screen already shows. */
const LIST_ONLY: IOSForegroundPresentationOptions = {
  list: true,
  banner: false,
  sound: false,
  badge: false,
};

/** At any other level, each update would light the screen. */
const SILENT: NotificationIOS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: LIST_ONLY,
};

const PROBLEM: NotificationIOS = {
  interruptionLevel: 'timeSensitive',
  sound: getSoundFileName('pulse'),
};

const OPTIONS_BY_KIND: Record<ImmediateNotificationKind, NotificationIOS> = {
  tripStatus: { ...SILENT, categoryId: STOP_CATEGORY_ID },
  // AlarmAudio plays at media volume, which can be zero. This sound plays at
  // ringer volume.
  alarm: {
    interruptionLevel: 'timeSensitive',
    sound: getSoundFileName('chime'),
    categoryId: STOP_CATEGORY_ID,
    foregroundPresentationOptions: LIST_ONLY,
  },
  alarmFallback: {
    interruptionLevel: 'timeSensitive',
    sound: getSoundFileName('siren'),
    categoryId: STOP_CATEGORY_ID,
  },
  locationOff: PROBLEM,
  signalLost: SILENT,
};

export function createIosPresenter(
  locationSession: LocationSessionModule
): NotificationPresenter {
  // Without `foreground` or `authenticationRequired`, Stop works while locked.
  notifee
    .setNotificationCategories([
      { id: STOP_CATEGORY_ID, actions: [STOP_ACTION] },
    ])
    .catch(error =>
      logger.logError(`Registering the Stop action failed: ${error}`)
    );

  return {
    async show(kind, { title, body }) {
      await notifee.displayNotification({
        id: kind,
        title,
        body,
        ios: OPTIONS_BY_KIND[kind],
      });
    },

    buildWatchdog: async ({ title, body }) => ({
      id: 'watchdog',
      title,
      body,
      ios: PROBLEM,
    }),

    scheduleGeofence: ({ title, body }, { lat, lon, radiusM }) =>
      locationSession.scheduleRegionNotification(
        title,
        body,
        getSoundFileName('siren'),
        lat,
        lon,
        radiusM
      ),

    async hide(kind) {
      if (kind === 'geofence') {
        locationSession.cancelRegionNotification();
      } else {
        await notifee.cancelNotification(kind);
      }
    },
  };
}
