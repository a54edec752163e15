// The preview's AdSlot: an empty box, or the phone's banner if the panel asks.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HouseBanner } from '../../src/components/HouseBanner';
import { useControls } from './controls';

export function FakeAdSlot(): ReactElement {
  const showsHouseBanner = useControls(controls => controls.showsHouseBanner);
  if (showsHouseBanner) return <HouseBanner />;
  return <View testID="ad-slot" style={styles.box} />;
}

const styles = StyleSheet.create({ box: { height: 56 } });
