// Orders notification calls and routes the Stop action. Notifee builds each
// notification on a thread pool, so an unordered update could follow a removal.

import notifee, {
  AlarmType,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import type {
  NotificationContent,
  NotificationKind,
  Notifications,
} from '../../notifications';
import { STOP_ACTION, type NotificationPresenter } from './presenter';

export function createNotifications(
  presenter: NotificationPresenter
): Notifications {
  /** One queue for each kind, so that no other kind can delay the alarm. */
  const queueTails = new Map<NotificationKind, Promise<void>>();
  const stopListeners = new Set<() => Promise<void>>();

  function enqueueCall(
    kind: NotificationKind,
    call: () => Promise<void>
  ): Promise<void> {
    const previousCall = queueTails.get(kind) ?? Promise.resolve();
    // The previous call's rejection belongs to its own caller.
    const result = previousCall.then(call, call);
    queueTails.set(kind, result);
    return result;
  }

  async function replaceWatchdog(
    content: NotificationContent,
    delayMs: number
  ): Promise<void> {
    // The new trigger replaces a pending one, so there is no gap without one.
    await notifee.createTriggerNotification(
      await presenter.buildWatchdog(content),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + delayMs,
        // Android schedules nothing for an exact type without its permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }
    );
    await notifee.cancelDisplayedNotification('watchdog');
  }

  /** A tap on the body only opens the app, and a dismissal does nothing. */
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (
      type === EventType.ACTION_PRESS &&
      detail.pressAction?.id === STOP_ACTION.id
    ) {
      await Promise.all([...stopListeners].map(listener => listener()));
    }
  }

  // Notifee calls one of the two, according to the app's state at that moment.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    show: (kind, content) =>
      enqueueCall(kind, () => presenter.show(kind, content)),
    scheduleWatchdog: (content, delayMs) =>
      enqueueCall('watchdog', () => replaceWatchdog(content, delayMs)),
    scheduleGeofence: (content, region) =>
      enqueueCall('geofence', () =>
        presenter.scheduleGeofence(content, region)
      ),
    hide: kind => enqueueCall(kind, () => presenter.hide(kind)),
    subscribeToStop(listener) {
      stopListeners.add(listener);
      return () => void stopListeners.delete(listener);
    },
  };
}
