// Offers to resume or end a trip that was armed when the app was killed.

import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { useServices } from '../../context/ServicesContext';
import type { ActiveTrip } from '../../domain/trip';

interface Props {
  interruptedTrip: ActiveTrip;
}

export function ResumeDialog({ interruptedTrip }: Props): ReactNode {
  const { device, preflight, trip } = useServices();
  const { label, startedAt } = interruptedTrip;
  const tripName = label ? `Your trip to ${label}` : 'Your trip';
  const age = formatDistanceStrict(startedAt, device.getWallTimeMs());

  return (
    <Dialog
      icon={BellOff}
      tint="warning"
      title="Resume your trip?"
      message={`${tripName} began ${age} ago. Dozeline was closed, so the alarm won't ring unless you resume.`}
      actions={[
        { label: 'Resume', onPress: () => void preflight.requestResume() },
        {
          label: 'End trip',
          variant: 'secondaryDestructive',
          onPress: trip.endTrip,
        },
      ]}
    />
  );
}
