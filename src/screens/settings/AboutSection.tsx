// The app's version and its privacy note.

import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../../assets/icon/app-icon.png';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import { SPACING } from '../../theme/metrics';

export function AboutSection(): ReactNode {
  const { version, deviceModel } = useServices().device.appInfo;
  return (
    <Section title="About and privacy">
      <Card>
        <View style={styles.content}>
          <View style={styles.heading}>
            <Image aria-hidden source={appIcon} style={styles.icon} />
            <View style={styles.name}>
              <AppText variant="label">Dozeline</AppText>
              <AppText variant="detail" color="secondaryText">
                {`Version ${version} · ${deviceModel}`}
              </AppText>
            </View>
          </View>
          <AppText variant="detail" color="secondaryText">
            Your trips, places and recent stops stay on this phone. There is no
            account and no route history, and your location is never shared with
            advertisers. The map loads from your phone's map provider.
          </AppText>
          <AppText variant="detail" color="secondaryText">
            Distances are in a straight line. Battery savers, force-stopping the
            app or turning off location can stop your alarm.
          </AppText>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.m, padding: SPACING.l },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  icon: { width: 44, height: 44, borderRadius: 10 },
  name: { flex: 1 },
});
