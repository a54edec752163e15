// Warns of the one condition that most threatens the alarm.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { BANNER_MESSAGES } from '../../components/healthText';
import { WarningBanner } from '../../components/WarningBanner';
import { useServices } from '../../context/ServicesContext';
import { findBlockingIssue, findMostSevereIssue } from '../../domain/health';
import {
  describeSignalLoss,
  LOCATION_OFF_MESSAGE,
} from '../../domain/tripText';
import { useTripStatus } from '../../hooks/useTripStatus';

export function TrackingWarning(): ReactNode {
  const { health } = useServices();
  const healthIssue = useStore(
    health.store,
    ({ status }) => status && findMostSevereIssue(status)
  );
  const isLocationOff = useTripStatus(status => status.isLocationOff);
  const signalLoss = useTripStatus(status =>
    status.gpsStatus === 'lost' ? describeSignalLoss(status) : null
  );

  /** The cause is the system's switch, or a permission that was revoked. */
  async function handleFix(): Promise<void> {
    const status = await health.refreshStatus();
    const issue = status && findBlockingIssue(status);
    await health.openSettings(issue ?? 'locationServices');
  }

  if (isLocationOff) {
    return (
      <WarningBanner
        icon={MapPinOff}
        {...LOCATION_OFF_MESSAGE}
        onFix={() => void handleFix()}
      />
    );
  }
  if (signalLoss) return <WarningBanner icon={SatelliteDish} {...signalLoss} />;
  return (
    healthIssue && (
      <WarningBanner
        icon={TriangleAlert}
        {...BANNER_MESSAGES[healthIssue]}
        onFix={() => void health.openSettings(healthIssue)}
      />
    )
  );
}
