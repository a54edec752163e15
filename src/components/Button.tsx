// A labelled button, filled for a screen's main action and tinted otherwise.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'button', text: 'onButton' },
  secondary: { fill: 'field', text: 'accent' },
  destructive: { fill: 'destructiveButton', text: 'onButton' },
  secondaryDestructive: { fill: 'field', text: 'error' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      haptic="impact"
      aria-busy={isBusy}
      disabled={isBusy}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      onPress={onPress}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && <Icon icon={icon} color={text} />}
      <AppText variant="button" color={text} isCentred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    minHeight: 52,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
    borderRadius: CORNER_RADIUS.control,
  },
  label: { flexShrink: 1 },
});
