// First-run guidance, which is also the explanation before the location prompt.

import Moon from 'lucide-react-native/icons/moon';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { useTheme } from '../../context/ThemeContext';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';
import { getFloatingStyle } from '../../theme/surfaces';

interface Props {
  onAllowLocation: () => void;
}

export function WelcomeCard({ onAllowLocation }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, getFloatingStyle(colors)]}>
      <View style={styles.heading}>
        <IconCircle icon={Moon} size={36} />
        <AppText role="heading" variant="title" style={styles.title}>
          Sleep until your stop
        </AppText>
      </View>
      <AppText variant="body" color="secondaryText" maxFontSizeMultiplier={1.3}>
        Pick your stop, and Dozeline wakes you just before it. That takes your
        location, which never leaves this phone.
      </AppText>
      <Button
        label="Allow location"
        icon={Navigation}
        onPress={onAllowLocation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.m,
    padding: SPACING.l,
    borderRadius: CORNER_RADIUS.sheet,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  title: { flex: 1 },
});
