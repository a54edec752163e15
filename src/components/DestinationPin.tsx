// The map marker for the stop. Its tip is at the bottom centre, and it springs
// up from there when it mounts.

import Bell from 'lucide-react-native/icons/bell';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

const PIN_WIDTH = 36;
export const PIN_HEIGHT = 46;
const OUTLINE =
  'M18 44.5C12 37 1.5 28.5 1.5 18a16.5 16.5 0 0 1 33 0C34.5 28.5 24 37 18 44.5Z';

export function DestinationPin(): ReactNode {
  const { colors } = useTheme();
  const scale = useSharedValue(0.5);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  useEffect(() => scale.set(withTiming(1, { duration: 220 })), [scale]);

  return (
    <Animated.View style={[styles.pin, animatedStyle]}>
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Path
          d={OUTLINE}
          fill={colors.button}
          stroke={colors.onButton}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.glyph}>
        <Icon icon={Bell} color="onButton" size={18} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_WIDTH, height: PIN_HEIGHT, transformOrigin: 'bottom' },
  glyph: { position: 'absolute', top: 9, left: 9 },
});
