// An icon on a tinted disc, which leads rows, dialogs and empty states.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import { CORNER_RADIUS } from '../theme/metrics';
import { Icon } from './Icon';

const TINTS = {
  accent: { icon: 'accent', disc: 'accentBackground' },
  neutral: { icon: 'secondaryText', disc: 'neutralOverlay' },
  warning: { icon: 'warning', disc: 'warningBackground' },
  error: { icon: 'error', disc: 'errorBackground' },
} satisfies Record<string, { icon: ColorName; disc: ColorName }>;

export type Tint = keyof typeof TINTS;

interface Props {
  icon: LucideIcon;
  tint?: Tint;
  size?: number;
}

export function IconCircle({
  icon,
  tint = 'accent',
  size = 36,
}: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[TINTS[tint].disc];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={TINTS[tint].icon} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
  },
});
