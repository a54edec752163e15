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
import { useIsStarting } from '../../hooks/useIsStarting';
import { useTripDraftActions } from '../../hooks/useTripDraftActions';
import { SPACING } from '../../theme/metrics';
import { SavePlaceFields } from './SavePlaceFields';
import { TripSetupHeader } from './TripSetupHeader';

export function TripSetupForm({ draft }: { draft: TripDraft }): ReactNode {
  const { editDraft } = useTripDraftActions();
  const submitError = useStore(useTripDraftStore(), state => state.nameError);
  const isStarting = useIsStarting();
  const isSaving = draft.saveKind !== null;

  return (
    <View style={styles.form}>
      <TripSetupHeader point={draft.point} />
      <View style={[styles.fields, isStarting && styles.locked]}>
        <TextField
          inputComponent={BottomSheetTextInput}
          label={isSaving ? 'Place name' : 'Label'}
          placeholder={isSaving ? 'Name this place' : 'Label (optional)'}
          value={draft.name}
          readOnly={isStarting}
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
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.m },
  locked: { opacity: 0.5, pointerEvents: 'none' },
  form: { gap: SPACING.m, paddingHorizontal: SPACING.l },
});
