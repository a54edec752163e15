// The buttons behind a row.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import type { RowAction } from './rowAction';

const ACTION_WIDTH = 68;

interface Props {
  actions: RowAction[];
  isRevealed: boolean;
  onClose: () => void;
}

export function SwipeActions({
  actions,
  isRevealed,
  onClose,
}: Props): ReactNode {
  const { colors } = useTheme();
  // The row measures this width before a swipe, but the buttons can wait.
  const width = actions.length * ACTION_WIDTH;
  return (
    <View style={[styles.actions, { width }]}>
      {isRevealed &&
        actions.map(({ label, shortLabel, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            label={label}
            style={[
              styles.action,
              {
                backgroundColor: isDestructive
                  ? colors.destructiveButton
                  : colors.button,
              },
            ]}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <Icon icon={icon} color="onButton" size={18} />
            <AppText variant="caption" color="onButton">
              {shortLabel}
            </AppText>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 1 },
  action: { alignItems: 'center', justifyContent: 'center', gap: 2, flex: 1 },
});
