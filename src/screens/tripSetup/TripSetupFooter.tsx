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
import { useTheme } from '../../context/ThemeContext';
import { useTripDraftStore } from '../../context/TripDraftContext';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useIsStarting } from '../../hooks/useIsStarting';
import { useTripDraftSubmit } from '../../hooks/useTripDraftSubmit';
import { SPACING } from '../../theme/metrics';

export function TripSetupFooter(props: BottomSheetFooterProps): ReactNode {
  const { colors } = useTheme();
  const { submitDraft } = useTripDraftSubmit();
  const paddingBottom = useBottomPadding();
  const isSaving = useStore(useTripDraftStore(), ({ draft }) =>
    Boolean(draft?.saveKind)
  );
  const isStarting = useIsStarting();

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
