// A button that shows only an icon.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { CORNER_RADIUS } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function IconButton({
  label,
  icon,
  color = 'secondaryText',
  style,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable label={label} style={[styles.button, style]} onPress={onPress}>
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
  },
});
