// Text in one of the theme's styles and colours.

import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import {
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '../theme/typography';

interface Props extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
}

/** Keeps a line from breaking between a distance and its unit. */
function bindDistanceUnits(child: ReactNode): ReactNode {
  return typeof child === 'string'
    ? child.replace(/(\d) (k?m)\b/g, '$1\u00A0$2')
    : child;
}

export function AppText({
  variant,
  color = 'text',
  isCentred = false,
  style,
  children,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        isCentred ? styles.centred : styles.leading,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    >
      {Children.map(children, bindDistanceUnits)}
    </Text>
  );
}

const styles = StyleSheet.create({
  leading: { textAlign: 'left' },
  centred: { textAlign: 'center' },
});
