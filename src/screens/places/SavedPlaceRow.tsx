// A saved place, which can be renamed, given another radius or deleted.

import Pencil from 'lucide-react-native/icons/pencil';
import Radius from 'lucide-react-native/icons/radius';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { PLACE_KIND_ICONS } from '../../components/placeKinds';
import { RadiusControl } from '../../components/RadiusControl';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { Destination } from '../../domain/destination';
import { formatRadius } from '../../domain/format';
import { convertPlaceToDestination, type Place } from '../../domain/places';
import { useFormattedDistance } from '../../hooks/useFormattedDistance';
import { RenameDialog } from './RenameDialog';
import { StopRow } from './StopRow';

interface Props {
  place: Place;
  onOpen: (destination: Destination) => void;
}

export function SavedPlaceRow({ place, onOpen }: Props): ReactNode {
  const { places } = useServices();
  const { setToast } = useToast();
  const [editedField, setEditedField] = useState<'name' | 'radius' | null>(
    null
  );
  const distance = useFormattedDistance(place);
  const radius = formatRadius(place.defaultRadiusM);

  function handleUndo(): void {
    const conflict = places.restorePlace(place);
    if (conflict) {
      setToast({
        text: `Couldn't restore ${place.name}: a newer place has taken its slot.`,
      });
    }
  }

  function handleDelete(): void {
    places.deletePlace(place.id);
    setToast({
      text: `Deleted ${place.name}`,
      action: { label: 'Undo', onPress: handleUndo },
    });
  }

  function handleCloseEditor(): void {
    setEditedField(null);
  }

  return (
    <>
      <StopRow
        icon={PLACE_KIND_ICONS[place.kind]}
        title={place.name}
        detail={
          distance
            ? `${distance} away · alert at ${radius}`
            : `Alert at ${radius}`
        }
        actions={[
          {
            label: 'Rename',
            shortLabel: 'Rename',
            icon: Pencil,
            onPress: () => setEditedField('name'),
          },
          {
            label: 'Change alert distance',
            shortLabel: 'Distance',
            icon: Radius,
            onPress: () => setEditedField('radius'),
          },
          {
            label: 'Delete',
            shortLabel: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
        onPress={() => onOpen(convertPlaceToDestination(place))}
      />
      {editedField === 'name' && (
        <RenameDialog place={place} onClose={handleCloseEditor} />
      )}
      {editedField === 'radius' && (
        <Dialog
          title="Alert distance"
          message={`How far before ${place.name} should the alarm ring?`}
          actions={[{ label: 'Done', onPress: handleCloseEditor }]}
          onDismiss={handleCloseEditor}
        >
          <RadiusControl
            label="Alert distance"
            radiusM={place.defaultRadiusM}
            onChange={defaultRadiusM =>
              places.editPlace(place.id, { defaultRadiusM })
            }
          />
        </Dialog>
      )}
    </>
  );
}
