// A button that shows only its text, for banners and section headers.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function TextButton({
  label,
  color = 'accent',
  onPress,
}: Props): ReactNode {
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      <AppText variant="label" color={color} isCentred>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
