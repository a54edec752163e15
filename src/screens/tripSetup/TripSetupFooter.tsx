// Start and Save, pinned to the sheet's bottom edge and above the keyboard.

import {
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useTripDraftStore } from '../../context/TripDraftContext';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useTripDraftSubmit } from '../../hooks/useTripDraftSubmit';
import { SPACING } from '../../theme/metrics';

export function TripSetupFooter(props: BottomSheetFooterProps): ReactNode {
  const { preflight } = useServices();
  const { colors } = useTheme();
  const { submitDraft } = useTripDraftSubmit();
  const paddingBottom = useBottomPadding();
  const isSaving = useStore(useTripDraftStore(), ({ draft }) =>
    Boolean(draft?.saveKind)
  );
  const isStarting = useStore(
    preflight.store,
    ({ isPending, prompt }) => isPending && prompt === null
  );

  return (
    <BottomSheetFooter {...props}>
      <View
        style={[
          styles.footer,
          { paddingBottom, backgroundColor: colors.background },
        ]}
      >
        {isSaving && (
          <Button
            label="Save"
            variant="secondary"
            style={styles.save}
            onPress={() => submitDraft('save')}
          />
        )}
        <Button
          label={isStarting ? 'Starting…' : 'Start trip'}
          icon={Bell}
          isBusy={isStarting}
          style={styles.start}
          onPress={() => submitDraft('start')}
        />
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.m,
  },
  save: { paddingHorizontal: SPACING.xl },
  start: { flex: 1 },
});
