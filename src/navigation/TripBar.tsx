// A minimised trip's progress above the tabs. A tap reopens Active Trip.

import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { describeDistanceToStop, describeProgress } from '../domain/tripText';
import { useTripStatus } from '../hooks/useTripStatus';
import { SPACING } from '../theme/metrics';

export function TripBar(): ReactNode {
  const { trip } = useServices();
  const { colors } = useTheme();
  const title = useTripStatus(describeDistanceToStop);
  const detail = useTripStatus(describeProgress);

  return (
    <Touchable
      label={`Open trip: ${title}. ${detail}`}
      style={[styles.bar, { backgroundColor: colors.button }]}
      onPress={() => trip.setMinimised(false)}
    >
      <Icon icon={BellRing} color="onButton" size={22} />
      <View style={styles.text}>
        <AppText
          variant="label"
          maxFontSizeMultiplier={1.2}
          color="onButton"
          numberOfLines={1}
        >
          {title}
        </AppText>
        <AppText
          variant="detail"
          maxFontSizeMultiplier={1.3}
          color="onButton"
          numberOfLines={1}
        >
          {detail}
        </AppText>
      </View>
      <Icon icon={ChevronUp} color="onButton" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
  },
  text: { flex: 1 },
});
