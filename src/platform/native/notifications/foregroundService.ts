// The Android foreground service, which keeps the process, its location updates
// and its audio running. Its notification is the trip status.

import notifee from '@notifee/react-native';
import { AppState } from 'react-native';
import type { NotificationContent } from '../../notifications';
import {
  hasBackgroundLocation,
  hasForegroundLocation,
} from '../permissions/androidLocationAccess';
import { buildAndroidNotification } from './androidContent';

/** Calls must not overlap. */
export interface ForegroundService {
  /** Starts the service, or updates its notification. */
  show(content: NotificationContent): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Starting a location service without access to location crashes the process,
 * and JavaScript cannot catch that exception.
 */
function canStartService(): Promise<boolean> {
  return AppState.currentState === 'active'
    ? hasForegroundLocation()
    : hasBackgroundLocation();
}

export function createForegroundService(): ForegroundService {
  let isStarted = false;
  const taskResolvers: (() => void)[] = [];

  // The service stays in the foreground until this task resolves. The task
  // starts asynchronously, so `stop` can precede it.
  notifee.registerForegroundService(async () => {
    if (isStarted) {
      await new Promise<void>(resolve => taskResolvers.push(resolve));
    }
  });

  return {
    async show(content) {
      const wasStarted = isStarted;
      isStarted ||= await canStartService();
      try {
        await notifee.displayNotification(
          buildAndroidNotification('tripStatus', content, isStarted)
        );
      } catch (error) {
        isStarted = wasStarted;
        throw error;
      }
    },

    async stop() {
      isStarted = false;
      // stopForegroundService does not end the task, and a task that ended
      // later would demote the next trip's service.
      taskResolvers.splice(0).forEach(resolve => resolve());
      await notifee.stopForegroundService();
    },
  };
}
