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
import type { TripState } from '../domain/trip';
import { useTripState } from '../hooks/useTripState';
import { ActiveTripScreen } from '../screens/activeTrip/ActiveTripScreen';
import { AlarmScreen } from '../screens/alarm/AlarmScreen';
import { DoubleTapGuard } from './DoubleTapGuard';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { WriteFailureNotice } from './WriteFailureNotice';

const Stack = createNativeStackNavigator<RootStackParamList>();

function selectRouteName(
  tripState: TripState | null,
  isMinimised: boolean
): keyof RootStackParamList {
  if (tripState === 'alarming') return 'Alarm';
  return tripState === 'armed' && !isMinimised ? 'ActiveTrip' : 'Tabs';
}

export function RootNavigator(): ReactNode {
  const { trip } = useServices();
  const { scheme, colors } = useTheme();
  const tripState = useTripState();
  const isMinimised = useStore(trip.store, state => state.isMinimised);
  const routeName = selectRouteName(tripState, isMinimised);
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
          scheme === 'dark' || routeName === 'Alarm'
            ? 'light-content'
            : 'dark-content'
        }
      />
      <WriteFailureNotice>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: 'fade' }}
        >
          {routeName === 'Alarm' && (
            <Stack.Screen
              name="Alarm"
              component={AlarmScreen}
              options={{ animation: 'none' }}
            />
          )}
          {routeName === 'ActiveTrip' && (
            <Stack.Screen
              name="ActiveTrip"
              component={ActiveTripScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
          )}
          {routeName === 'Tabs' && (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          )}
        </Stack.Navigator>
      </WriteFailureNotice>
      <DoubleTapGuard routeName={routeName} />
    </NavigationContainer>
  );
}
