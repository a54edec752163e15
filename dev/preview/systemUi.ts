// What the phone's operating system would show outside the app. The panel
// displays it.

import { create } from 'zustand';
import type {
  NotificationContent,
  NotificationKind,
} from '../../src/platform/notifications';

interface SystemUi {
  notifications: [NotificationKind, NotificationContent][];
  /** Stands in for a system page or sheet that the app opened. */
  message: string | null;
  /** Applies to a narrow window, where the panel covers the app. */
  isPanelOpen: boolean;
}

export const useSystemUi = create<SystemUi>(() => ({
  notifications: [],
  message: null,
  isPanelOpen: false,
}));

export function showSystemMessage(message: string): void {
  useSystemUi.setState({ message, isPanelOpen: true });
}
