// A recent stop, with how long ago it was used.

import { useIsFocused } from '@react-navigation/native';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { Destination } from '../../domain/destination';
import { formatCoordinates, formatRadius } from '../../domain/format';
import { isSameStop, type RecentStop } from '../../domain/recentStops';
import { StopRow } from './StopRow';

const JUST_NOW_LIMIT_MS = 60_000;

interface Props {
  stop: RecentStop;
  onOpen: (destination: Destination) => void;
}

export function RecentStopRow({ stop, onOpen }: Props): ReactNode {
  const { device, places, recentStops } = useServices();
  // Both render the row again when it comes into view, which updates its age.
  useIsFocused();
  useStore(device.store, state => state.isAppActive);
  const savedName = useStore(
    places.store,
    list => list.find(place => isSameStop(place, stop))?.name
  );
  const label = savedName ?? stop.label;
  const age = formatAge(stop.usedAt, device.getWallTimeMs());

  return (
    <StopRow
      icon={History}
      tint="neutral"
      title={label ?? formatCoordinates(stop)}
      detail={`${age} · alert at ${formatRadius(stop.radiusM)}`}
      actions={[
        {
          label: 'Remove',
          shortLabel: 'Remove',
          icon: Trash,
          isDestructive: true,
          onPress: () => recentStops.removeStop(stop.id),
        },
      ]}
      onPress={() => onOpen({ ...stop, label })}
    />
  );
}

function formatAge(usedAt: string, wallTimeMs: number): string {
  return wallTimeMs - Date.parse(usedAt) < JUST_NOW_LIMIT_MS
    ? 'Just now'
    : formatDistanceStrict(usedAt, wallTimeMs, { addSuffix: true });
}
