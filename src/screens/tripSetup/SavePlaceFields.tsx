// The "Save place" switch and the choice of type that it reveals.

import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PLACE_KIND_NAMES } from '../../components/placeKinds';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { WarningBanner } from '../../components/WarningBanner';
import { useServices } from '../../context/ServicesContext';
import { normaliseName } from '../../domain/names';
import {
  findSaveConflict,
  MAX_PLACE_COUNT,
  PLACE_KINDS,
  type PlaceKind,
} from '../../domain/places';
import type { TripDraft } from '../../domain/tripDraft';
import { useTripDraftActions } from '../../hooks/useTripDraftActions';
import { SPACING } from '../../theme/metrics';

function inferPlaceKind(name: string): PlaceKind {
  const lowerCaseName = normaliseName(name).toLowerCase();
  return PLACE_KINDS.find(kind => kind === lowerCaseName) ?? 'other';
}

export function SavePlaceFields({ draft }: { draft: TripDraft }): ReactNode {
  const places = useStore(useServices().places.store);
  const { editDraft } = useTripDraftActions();
  const { name, point, saveKind } = draft;
  const isSaved = places.some(
    ({ lat, lon }) => lat === point.lat && lon === point.lon
  );
  const isAtLimit =
    saveKind !== null &&
    findSaveConflict(places, saveKind)?.type === 'limitReached';

  /** Home and Work name the place, unless it has a name of its own. */
  function handleKindChange(kind: PlaceKind): void {
    const hasOwnName =
      draft.hasUnsavedName ||
      (name !== '' && name !== PLACE_KIND_NAMES[saveKind ?? kind]);
    const defaultName = kind === 'other' ? '' : PLACE_KIND_NAMES[kind];
    editDraft({ saveKind: kind, name: hasOwnName ? name : defaultName });
  }

  if (isSaved && saveKind === null) {
    return (
      <Row icon={BookmarkCheck} title="Saved in Places" style={styles.row} />
    );
  }
  return (
    <View style={styles.fields}>
      <SwitchRow
        icon={Bookmark}
        title="Save place"
        style={styles.row}
        isOn={saveKind !== null}
        onChange={isOn =>
          editDraft({ saveKind: isOn ? inferPlaceKind(name) : null })
        }
      />
      {saveKind && (
        <SegmentedControl
          label="Place type"
          options={PLACE_KINDS}
          value={saveKind}
          formatOption={kind => PLACE_KIND_NAMES[kind]}
          onChange={handleKindChange}
        />
      )}
      {isAtLimit && (
        <WarningBanner
          icon={TriangleAlert}
          title={`You have ${MAX_PLACE_COUNT} saved places`}
          body="Delete one to save another."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.s },
  row: { minHeight: 44, paddingHorizontal: 0, paddingVertical: 0 },
});
