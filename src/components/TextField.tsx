// A single-line text field with its error beneath it.

import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';
import { MAX_FONT_SCALES, TEXT_STYLES } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props extends TextInputProps {
  label: string;
  error: string | null;
  /** A bottom sheet needs its own input, to move with the keyboard. */
  inputComponent?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  error,
  inputComponent: Input = TextInput,
  ...inputProps
}: Props): ReactNode {
  const { colors } = useTheme();
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  const fieldColors = {
    backgroundColor: colors.field,
    borderColor: error ? colors.error : colors.field,
  };

  return (
    <View style={styles.container}>
      <View style={[styles.field, fieldColors]}>
        <Icon icon={Pencil} color="secondaryText" size={18} />
        <Input
          aria-label={label}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALES.label}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
      </View>
      {error && (
        <AppText role="alert" variant="detail" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    borderWidth: 1.5,
    borderRadius: CORNER_RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
