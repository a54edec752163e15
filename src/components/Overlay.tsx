// A dimmed layer above the screens that holds one dialog or menu.

import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayRegistration } from '../context/OverlayContext';
import { useTheme } from '../context/ThemeContext';
import { useBackPress } from '../hooks/useBackPress';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';
import { getCardStyle } from '../theme/surfaces';

const FADE_IN = FadeIn.duration(150);

interface Props {
  label: string;
  alignment?: 'center' | 'flex-end';
  /** Called for Back and for a tap outside. Omit it to require an answer. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function Overlay({
  label,
  alignment = 'center',
  onDismiss,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const layout = {
    justifyContent: alignment,
    marginTop: insets.top,
    marginBottom: insets.bottom,
  };
  useOverlayRegistration();
  useBackPress(() => onDismiss?.());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        entering={FADE_IN}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
          <View style={[styles.layout, layout]}>
            <View
              role="dialog"
              aria-label={label}
              aria-modal
              onAccessibilityEscape={onDismiss}
              style={[
                styles.surface,
                getCardStyle(colors),
                { backgroundColor: colors.background },
              ]}
            >
              {children}
            </View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layout: {
    flex: 1,
    alignItems: 'center',
    padding: SPACING.l,
    pointerEvents: 'box-none',
  },
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: CORNER_RADIUS.sheet,
    overflow: 'hidden',
  },
});
