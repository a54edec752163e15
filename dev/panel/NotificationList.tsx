// The notifications that the app has posted, with their Stop action.

import type { ReactElement } from 'react';
import type { NotificationKind } from '../../src/platform/notifications';
import { useSystemUi } from '../preview/systemUi';

const KINDS_WITH_STOP: NotificationKind[] = [
  'tripStatus',
  'alarm',
  'alarmFallback',
];

interface NotificationListProps {
  onStop: () => void;
}

export function NotificationList({
  onStop,
}: NotificationListProps): ReactElement {
  const notifications = useSystemUi(systemUi => systemUi.notifications);

  return (
    <section>
      <h2>Notifications posted</h2>
      {notifications.length === 0 && <p>None</p>}
      <ul aria-label="Notifications posted">
        {notifications.map(([kind, { title, body }]) => (
          <li key={kind}>
            <div>
              <strong>{title}</strong>
              <p>{body}</p>
            </div>
            {KINDS_WITH_STOP.includes(kind) && (
              <button aria-label="Notification action: Stop" onClick={onStop}>
                Stop
              </button>
            )}
          </li>
        ))}
      </ul>
    </section>
  );
}
