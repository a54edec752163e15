// The three tabs, and the sheet and dialogs that open over them.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapScreen } from '../screens/map/MapScreen';
import { LaunchDialogs } from '../screens/launch/LaunchDialogs';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { PreflightDialog } from '../screens/tripSetup/PreflightDialog';
import { TripSetupSheet } from '../screens/tripSetup/TripSetupSheet';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <View style={styles.container}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} />}
      >
        <Tabs.Screen name="Map" component={MapScreen} />
        <Tabs.Screen name="Places" component={PlacesScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <TripSetupSheet />
      <PreflightDialog />
      <LaunchDialogs />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
