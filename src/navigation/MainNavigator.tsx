import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import { useDependencies } from '@context/DependenciesContext';
import { useSheet } from '@context/SheetContext';
import { FavouritesScreen } from '@screens/favourites/FavouritesScreen';
import { PaywallScreen } from '@screens/paywall/PaywallScreen';
import { LogPeriodScreen } from '@screens/periodLog/LogPeriodScreen';
import { PrivacyScreen } from '@screens/settings/PrivacyScreen';
import { WidgetsScreen } from '@screens/settings/WidgetsScreen';
import { RecentActionsScreen } from '@screens/today/RecentActionsScreen';
import { HelpScreen } from '@screens/wingman/HelpScreen';
import { ThreadScreen } from '@screens/wingman/ThreadScreen';
import { ZoneDetailScreen } from '@screens/zones/ZoneDetailScreen';
import { combineSubscriptions } from '@store/watchState';

import type { MainParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<MainParamList>();

export function MainNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<MainParamList>();
  const { links, notifier } = useDependencies();
  const { dismissSheet } = useSheet();

  // A cold start opens Today anyway, so only taps that reach the running app need handling.
  useEffect(() => {
    function openToday(): void {
      dismissSheet();
      navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
    return combineSubscriptions([notifier.onPress(openToday), links.onOpenUrl(openToday)]);
  }, [dismissSheet, links, navigationRef, notifier]);

  // Metro inlines imports, so getComponent defers a screen's modules until it is opened.
  // No screen is presented as a native modal, which would appear above the app lock.
  return (
    <ThemedNavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Favourites" getComponent={() => FavouritesScreen} />
        <Stack.Screen name="Help" getComponent={() => HelpScreen} />
        <Stack.Screen name="LogPeriod" getComponent={() => LogPeriodScreen} />
        <Stack.Screen
          name="Paywall"
          getComponent={() => PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="RecentActions" getComponent={() => RecentActionsScreen} />
        <Stack.Screen name="Thread" getComponent={() => ThreadScreen} />
        <Stack.Screen name="Widgets" getComponent={() => WidgetsScreen} />
        <Stack.Screen name="ZoneDetail" getComponent={() => ZoneDetailScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
