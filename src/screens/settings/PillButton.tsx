// The small filled button at the end of a settings row.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';

interface Props {
  text: string;
  /** Says what `text` applies to, for screen readers. */
  label: string;
  onPress: () => void;
}

export function PillButton({ text, label, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={label} style={styles.target} onPress={onPress}>
      <View style={[styles.pill, { backgroundColor: colors.button }]}>
        <AppText variant="chip" color="onButton">
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    paddingVertical: 7,
    paddingHorizontal: SPACING.l,
    borderRadius: CORNER_RADIUS.pill,
  },
});
