// Shows the screen that follows from trip state. The modal screens replace the
// tabs, so no ad, saved place or dialog is mounted over the lock screen.

import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useTripState } from '../hooks/useTripState';
import { ActiveTripScreen } from '../screens/activeTrip/ActiveTripScreen';
import { AlarmScreen } from '../screens/alarm/AlarmScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { WriteFailureNotice } from './WriteFailureNotice';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const { trip } = useServices();
  const { scheme, colors } = useTheme();
  const tripState = useTripState();
  const isMinimised = useStore(trip.store, state => state.isMinimised);
  const isAlarming = tripState === 'alarming';
  const isTripOpen = tripState === 'armed' && !isMinimised;
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.background,
      border: colors.border,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar
        barStyle={
          scheme === 'dark' || isAlarming ? 'light-content' : 'dark-content'
        }
      />
      <WriteFailureNotice>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: 'fade' }}
        >
          {isAlarming && (
            <Stack.Screen
              name="Alarm"
              component={AlarmScreen}
              options={{ animation: 'none' }}
            />
          )}
          {isTripOpen && (
            <Stack.Screen
              name="ActiveTrip"
              component={ActiveTripScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
          )}
          {!isAlarming && !isTripOpen && (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          )}
        </Stack.Navigator>
      </WriteFailureNotice>
    </NavigationContainer>
  );
}
