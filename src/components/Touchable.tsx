// The base of every control: a required label, a thumb-sized target, press
// feedback and a haptic.

import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../context/ServicesContext';
import type { HapticKind } from '../platform/device';
import { MIN_TOUCH_SIZE } from '../theme/metrics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Touchable({
  label,
  haptic = 'selection',
  style,
  onPress,
  ...pressableProps
}: Props): ReactNode {
  const { device } = useServices();

  function handlePress(): void {
    device.triggerHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
