// The content of a dialog. Its text scrolls, so that the buttons stay in view.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconCircle, type Tint } from './IconCircle';

const MAX_FONT_SCALE_WITH_ICON = 1.3;

export interface DialogBodyProps {
  icon?: LucideIcon;
  tint?: Tint;
  title: string;
  message?: string;
  /** Unless they say otherwise, the first is primary and the rest secondary. */
  actions: ButtonProps[];
  /** Puts short actions side by side, which leaves room for the keyboard. */
  hasInlineActions?: boolean;
  children?: ReactNode;
}

export function DialogBody({
  icon,
  tint,
  title,
  message,
  actions,
  hasInlineActions = false,
  children,
}: DialogBodyProps): ReactNode {
  const hasRoomForIcon = PixelRatio.getFontScale() <= MAX_FONT_SCALE_WITH_ICON;
  return (
    <>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <View style={styles.heading}>
          {icon && hasRoomForIcon && (
            <IconCircle icon={icon} tint={tint} size={56} />
          )}
          <AppText role="heading" variant="title" isCentred style={styles.text}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText
              variant="body"
              maxFontSizeMultiplier={1.5}
              color="secondaryText"
              isCentred
              style={styles.text}
            >
              {message}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
      <View style={[styles.actions, hasInlineActions && styles.inlineActions]}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            style={hasInlineActions && styles.inlineAction}
            {...action}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.l, padding: SPACING.l, paddingTop: SPACING.xl },
  heading: { alignItems: 'center', gap: SPACING.s },
  text: { alignSelf: 'stretch' },
  actions: { gap: SPACING.s, padding: SPACING.l, paddingTop: SPACING.xs },
  inlineActions: { flexDirection: 'row-reverse' },
  inlineAction: { flex: 1 },
});
