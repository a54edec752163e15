// A short message with an optional action. Its parent positions it.

import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

interface Props {
  text: string;
  action?: { label: string; onPress: () => void };
  style: ViewStyle;
  onDismiss: () => void;
}

export function Snackbar({ text, action, style, onDismiss }: Props): ReactNode {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.toast,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.snackbar, surface, style]}>
      <AppText role="alert" variant="body" color="onToast" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="toastAction"
          onPress={handleAction}
        />
      )}
      <IconButton
        label="Dismiss"
        icon={X}
        color="onToast"
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: SPACING.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingLeft: SPACING.l,
    borderRadius: CORNER_RADIUS.control,
  },
  text: { flex: 1, paddingVertical: SPACING.s },
});
