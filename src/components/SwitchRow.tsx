// A row with a switch. The whole row is the control, which is easier to hit.

import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface Props extends Omit<RowProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.switchTrack, true: colors.button }}
            thumbColor={colors.onButton}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
