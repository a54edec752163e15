// A decorative Lucide icon in a theme colour.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';

interface Props {
  icon: LucideIcon;
  color: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color, size = 20 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
