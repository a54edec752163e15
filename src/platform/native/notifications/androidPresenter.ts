// Posts and removes notifications on Android, creating their channels first.

import notifee, { type AndroidChannel } from '@notifee/react-native';
import { logger } from '../device';
import { CHANNELS } from './androidChannels';
import { buildAndroidNotification, CHANNELS_BY_KIND } from './androidContent';
import { createForegroundService } from './foregroundService';
import type { NotificationPresenter } from './presenter';

export function createAndroidPresenter(): NotificationPresenter {
  const foregroundService = createForegroundService();
  const createdChannelIds = new Set<string>();

  async function ensureChannel(channel: AndroidChannel): Promise<void> {
    if (createdChannelIds.has(channel.id)) return;
    await notifee.createChannel(channel);
    createdChannelIds.add(channel.id);
  }

  // Creating the channels at launch lists them in the system settings and saves
  // the alarm a call. A channel that fails here is retried when it is needed.
  for (const channel of Object.values(CHANNELS)) {
    ensureChannel(channel).catch(error =>
      logger.logError(`Creating channel ${channel.id} failed: ${error}`)
    );
  }

  return {
    async show(kind, content) {
      await ensureChannel(CHANNELS_BY_KIND[kind]);
      if (kind === 'tripStatus') return foregroundService.show(content);
      await notifee.displayNotification(
        buildAndroidNotification(kind, content)
      );
    },

    async buildWatchdog(content) {
      await ensureChannel(CHANNELS_BY_KIND.watchdog);
      return buildAndroidNotification('watchdog', content);
    },

    // Android has no notification that the system posts on entry to a region.
    scheduleGeofence: async () => {},

    async hide(kind) {
      if (kind === 'tripStatus') await foregroundService.stop();
      await notifee.cancelNotification(kind);
    },
  };
}
