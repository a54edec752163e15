// The map on which a tap drops the destination pin.

import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { MapPanel } from '../../components/MapPanel';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useTripDraftStore } from '../../context/TripDraftContext';
import { areCoordinatesValid, type Coordinates } from '../../domain/geo';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useTripDraftActions } from '../../hooks/useTripDraftActions';
import { MapControls } from './MapControls';

interface Props {
  topInset: number;
  bottomInset: number;
}

export function StopPickerMap({ topInset, bottomInset }: Props): ReactNode {
  const { device, position, trip } = useServices();
  const { setToast } = useToast();
  const { dropPin } = useTripDraftActions();
  const { fix, isStale } = useStore(position.store);
  const draftStore = useTripDraftStore();
  const point = useStore(draftStore, ({ draft }) => draft?.point);
  const radiusM = useStore(draftStore, ({ draft }) => draft?.radiusM);
  const destination = useMemo(
    () => (point && radiusM ? { ...point, radiusM } : null),
    [point, radiusM]
  );
  const armedDestination = useStore(
    trip.store,
    useShallow(({ status }) =>
      status?.state === 'armed'
        ? { lat: status.lat, lon: status.lon, radiusM: status.radiusM }
        : null
    )
  );
  const { viewport, recentreCamera } = useMapCamera(destination);

  function handlePress(tappedPoint: Coordinates, name: string | null): void {
    if (areCoordinatesValid(tappedPoint)) {
      device.triggerHaptic('impact');
      dropPin(tappedPoint, name);
    } else {
      setToast({ text: "That point isn't on the map. Tap somewhere else." });
    }
  }

  return (
    <MapPanel
      viewport={viewport}
      topInset={topInset}
      bottomInset={bottomInset}
      position={fix}
      isPositionStale={isStale}
      destination={destination ?? armedDestination}
      offlineHint="Saved places and recent stops still work."
      onPress={handlePress}
    >
      {!destination && (
        <MapControls hasPosition={fix !== null} onRecentre={recentreCamera} />
      )}
    </MapPanel>
  );
}
