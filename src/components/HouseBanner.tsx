// The bundled banner ad for Dozeline itself. It makes no network request.

import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Share, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

const SHARE_MESSAGE =
  'Try Dozeline. It wakes you before your stop, so you can sleep on the bus or train.';

export function HouseBanner(): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label="Ad: Know a sleepy commuter? Share Dozeline with them"
      style={styles.banner}
      onPress={() => void Share.share({ message: SHARE_MESSAGE })}
    >
      <IconCircle icon={Share2} />
      <View style={styles.text}>
        <AppText allowFontScaling={false} variant="chip">
          Know a sleepy commuter?
        </AppText>
        <AppText
          variant="detail"
          color="secondaryText"
          allowFontScaling={false}
        >
          Share Dozeline with them
        </AppText>
      </View>
      <View style={[styles.marker, { borderColor: colors.border }]}>
        <AppText variant="caption" color="secondaryText">
          Ad
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    minHeight: 56,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
  marker: {
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 5,
  },
});
