// Renames a saved place. A tap outside does not close it, which would lose text.

import { useState, type ReactNode } from 'react';
import { DialogBody } from '../../components/DialogBody';
import { Overlay } from '../../components/Overlay';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import {
  normaliseName,
  validateLabel,
  validatePlaceName,
} from '../../domain/names';
import type { Place } from '../../domain/places';
import { useBackPress } from '../../hooks/useBackPress';

const TITLE = 'Rename place';

interface Props {
  place: Place;
  onClose: () => void;
}

export function RenameDialog(props: Props): ReactNode {
  return (
    <Overlay label={TITLE}>
      <RenameForm {...props} />
    </Overlay>
  );
}

/** Its state is inside the overlay, whose content updates one render late. */
function RenameForm({ place, onClose }: Props): ReactNode {
  const { places } = useServices();
  const [name, setName] = useState(place.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  useBackPress(onClose);

  function handleSave(): void {
    setHasSubmitted(true);
    if (validatePlaceName(name)) return;
    places.editPlace(place.id, { name: normaliseName(name) });
    onClose();
  }

  return (
    <DialogBody
      title={TITLE}
      hasInlineActions
      actions={[
        { label: 'Save', onPress: handleSave },
        { label: 'Cancel', onPress: onClose },
      ]}
    >
      <TextField
        label="Place name"
        placeholder="Name this place"
        autoFocus
        selectTextOnFocus
        value={name}
        error={hasSubmitted ? validatePlaceName(name) : validateLabel(name)}
        onChangeText={setName}
        onSubmitEditing={handleSave}
      />
    </DialogBody>
  );
}
