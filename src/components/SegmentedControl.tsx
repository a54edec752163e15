// A row of mutually exclusive options.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  formatOption,
  onChange,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.selectedSegment,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.field }]}
    >
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          label={formatOption(option)}
          aria-checked={option === value}
          style={[styles.segment, option === value && selectedStyle]}
          onPress={() => onChange(option)}
        >
          <AppText
            variant="label"
            color={option === value ? 'text' : 'secondaryText'}
            isCentred
          >
            {formatOption(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: CORNER_RADIUS.control,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.control - TRACK_PADDING,
  },
});
