// The layout of a list row: an icon circle, a title, an optional detail line,
// and whatever follows them.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconCircle, type Tint } from './IconCircle';

export interface RowProps {
  icon: LucideIcon;
  tint?: Tint;
  title: string;
  titleColor?: ColorName;
  detail?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Row({
  icon,
  tint,
  title,
  titleColor,
  detail,
  style,
  children,
}: RowProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <IconCircle icon={icon} tint={tint} />
      <View style={styles.text}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    minHeight: 60,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
  },
  text: { flex: 1, gap: 1 },
});
