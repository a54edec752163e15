// Stands in for a section that has no rows.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { SPACING } from '../../theme/metrics';

interface Props {
  icon: LucideIcon;
  text: string;
}

export function EmptySection({ icon, text }: Props): ReactNode {
  return (
    <Card>
      <View style={styles.content}>
        <IconCircle icon={icon} size={48} />
        <AppText
          variant="body"
          color="secondaryText"
          isCentred
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.m, padding: SPACING.xl },
  text: { maxWidth: 196 },
});
