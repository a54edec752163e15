// What Android and iOS each implement for the notifications adapter. A
// notification's id is its kind, so a second post replaces the first.

import type { Notification } from '@notifee/react-native';
import type { NotificationContent, Notifications } from '../../notifications';

export const STOP_ACTION = { id: 'stop', title: 'Stop' } as const;

export interface NotificationPresenter extends Pick<
  Notifications,
  'show' | 'hide' | 'scheduleGeofence'
> {
  buildWatchdog(content: NotificationContent): Promise<Notification>;
}
