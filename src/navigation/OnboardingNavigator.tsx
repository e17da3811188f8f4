import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SetupCycleScreen } from '@screens/onboarding/SetupCycleScreen';
import { SetupDraftProvider } from '@screens/onboarding/SetupDraftContext';
import { SetupNameScreen } from '@screens/onboarding/SetupNameScreen';
import { SetupReminderScreen } from '@screens/onboarding/SetupReminderScreen';
import { WelcomeScreen } from '@screens/onboarding/WelcomeScreen';

import type { OnboardingParamList } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<OnboardingParamList>();

export function OnboardingNavigator(): ReactElement {
  return (
    <SetupDraftProvider>
      <ThemedNavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SetupName" component={SetupNameScreen} />
          <Stack.Screen name="SetupCycle" component={SetupCycleScreen} />
          <Stack.Screen name="SetupReminder" component={SetupReminderScreen} />
        </Stack.Navigator>
      </ThemedNavigationContainer>
    </SetupDraftProvider>
  );
}
