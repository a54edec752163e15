// The fields of Trip Setup: label, alert distance and "Save place".

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RadiusControl } from '../../components/RadiusControl';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useTripDraftStore } from '../../context/TripDraftContext';
import { normaliseName, validateLabel } from '../../domain/names';
import type { TripDraft } from '../../domain/tripDraft';
import { useTripDraftActions } from '../../hooks/useTripDraftActions';
import { SPACING } from '../../theme/metrics';
import { SavePlaceFields } from './SavePlaceFields';
import { TripSetupHeader } from './TripSetupHeader';

export function TripSetupForm({ draft }: { draft: TripDraft }): ReactNode {
  const { editDraft } = useTripDraftActions();
  const submitError = useStore(useTripDraftStore(), state => state.nameError);
  const isSaving = draft.saveKind !== null;

  return (
    <View style={styles.form}>
      <TripSetupHeader point={draft.point} />
      <TextField
        inputComponent={BottomSheetTextInput}
        label={isSaving ? 'Place name' : 'Label'}
        placeholder={isSaving ? 'Name this place' : 'Add a label (optional)'}
        value={draft.name}
        error={submitError ?? validateLabel(draft.name)}
        onChangeText={name =>
          editDraft({ name, hasUnsavedName: normaliseName(name) !== '' })
        }
      />
      <Section title="Wake me this far before">
        <RadiusControl
          label="Alert distance"
          radiusM={draft.radiusM}
          onChange={radiusM => editDraft({ radiusM })}
        />
      </Section>
      <SavePlaceFields draft={draft} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.m, paddingHorizontal: SPACING.l },
});
