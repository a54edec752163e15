// An action that a row offers both in its menu and behind a swipe.

import type { LucideIcon } from 'lucide-react-native';

export interface RowAction {
  label: string;
  /** Fits the narrow swipe button. */
  shortLabel: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}
