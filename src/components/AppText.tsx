// Text in one of the theme's styles and colours.

import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

interface Props extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
}

export function AppText({
  variant,
  color = 'text',
  isCentred = false,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TEXT_STYLES[variant],
        isCentred ? styles.centred : styles.leading,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  leading: { textAlign: 'left' },
  centred: { textAlign: 'center' },
});
