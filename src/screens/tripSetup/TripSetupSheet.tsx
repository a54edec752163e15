// The bottom sheet that holds the Trip Setup form while a stop is picked.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useTheme } from '../../context/ThemeContext';
import { useTripDraftStore } from '../../context/TripDraftContext';
import type { TripDraft } from '../../domain/tripDraft';
import { useBackPress } from '../../hooks/useBackPress';
import { useIsStarting } from '../../hooks/useIsStarting';
import { useTripDraftActions } from '../../hooks/useTripDraftActions';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';
import { DraftQuestionDialog } from './DraftQuestionDialog';
import { TripSetupFooter } from './TripSetupFooter';
import { TripSetupForm } from './TripSetupForm';

const HANDLE_HEIGHT = 24;

export function TripSetupSheet(): ReactNode {
  const draft = useStore(useTripDraftStore(), state => state.draft);
  return draft && <OpenSheet draft={draft} />;
}

function OpenSheet({ draft }: { draft: TripDraft }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenHeight = useSafeAreaFrame().height;
  const draftStore = useTripDraftStore();
  const { closeDraft } = useTripDraftActions();
  const isStarting = useIsStarting();
  const background = {
    backgroundColor: colors.background,
    boxShadow: `0 -2px 16px ${colors.shadow}`,
  };
  useBackPress(closeDraft);

  return (
    <>
      <BottomSheet
        accessible={false}
        topInset={insets.top}
        // The sheet ignores a resize that would move it to its very top.
        maxDynamicContentSize={screenHeight - insets.top - SPACING.s}
        // A stray swipe must not discard typed text or cancel Start.
        enablePanDownToClose={!draft.hasUnsavedName && !isStarting}
        keyboardBlurBehavior="restore"
        backgroundStyle={[styles.background, background]}
        handleIndicatorStyle={[
          styles.handle,
          { backgroundColor: colors.border },
        ]}
        handleStyle={styles.handleArea}
        footerComponent={TripSetupFooter}
        onClose={closeDraft}
      >
        <BottomSheetScrollView
          enableFooterMarginAdjustment
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_width, contentHeight) =>
            draftStore.setState({ sheetHeight: HANDLE_HEIGHT + contentHeight })
          }
        >
          <TripSetupForm draft={draft} />
        </BottomSheetScrollView>
      </BottomSheet>
      <DraftQuestionDialog />
    </>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: CORNER_RADIUS.sheet },
  handleArea: { height: HANDLE_HEIGHT },
  handle: { width: 48 },
});
