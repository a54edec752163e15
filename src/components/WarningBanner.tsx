// A warning with an optional button that fixes its cause.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

interface Props {
  icon: LucideIcon;
  title: string;
  body: string;
  style?: StyleProp<ViewStyle>;
  onFix?: () => void;
}

export function WarningBanner({
  icon,
  title,
  body,
  style,
  onFix,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.banner,
        style,
        { backgroundColor: colors.warningBackground },
      ]}
    >
      <Icon icon={icon} color="warning" size={22} />
      <View role="alert" aria-live="polite" style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        <AppText
          variant="detail"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
        >
          {body}
        </AppText>
      </View>
      {onFix && <TextButton label="Fix" onPress={onFix} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingLeft: SPACING.l,
    paddingRight: SPACING.s,
    paddingVertical: SPACING.m,
    borderRadius: CORNER_RADIUS.card,
  },
  text: { flex: 1, gap: 1 },
});
