// A bell inside rings that pulse, unless the system asks for reduced motion.
// It takes the height that the text leaves.

import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { ALARM_COLORS } from '../../theme/colors';
import { CORNER_RADIUS } from '../../theme/metrics';

const MAX_DIAMETER = 300;
const RINGS = [
  { diameterRatio: 1, opacity: 0.07 },
  { diameterRatio: 0.75, opacity: 0.1 },
  { diameterRatio: 0.5, opacity: 0.14 },
];

export function PulsingBell(): ReactNode {
  const [diameter, setDiameter] = useState(0);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  useEffect(
    () => scale.set(withRepeat(withTiming(0.88, { duration: 700 }), -1, true)),
    [scale]
  );

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER))
      }
    >
      {RINGS.map(({ diameterRatio, opacity }) => (
        <Animated.View
          key={diameterRatio}
          style={[
            styles.ring,
            {
              width: diameter * diameterRatio,
              height: diameter * diameterRatio,
              opacity,
            },
            pulseStyle,
          ]}
        />
      ))}
      <Icon icon={BellRing} color="onButton" size={diameter / 4} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',

    maxHeight: 380,
  },
  ring: {
    position: 'absolute',
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: ALARM_COLORS.foreground,
  },
});
