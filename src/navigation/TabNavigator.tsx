import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ChartPieIcon,
  type Icon,
  MessageCircleHeartIcon,
  SettingsIcon,
  SunIcon,
} from '@components/ui/icons';
import { useTheme } from '@context/ThemeContext';
import { SettingsScreen } from '@screens/settings/SettingsScreen';
import { TodayScreen } from '@screens/today/TodayScreen';
import { WingmanScreen } from '@screens/wingman/WingmanScreen';
import { ZonesScreen } from '@screens/zones/ZonesScreen';
import { TEXT_STYLES } from '@theme/typography';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 54;

function getTabOptions(title: string, TabIcon: Icon): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS is in English.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused }) => (
      <TabIcon color={color} size={24} strokeWidth={focused ? 2.3 : 1.8} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: theme.textCaption,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.tab,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={getTabOptions(t('tab.today'), SunIcon)}
      />
      <Tab.Screen
        name="Zones"
        getComponent={() => ZonesScreen}
        options={getTabOptions(t('tab.zones'), ChartPieIcon)}
      />
      <Tab.Screen
        name="Wingman"
        getComponent={() => WingmanScreen}
        options={getTabOptions(t('tab.wingman'), MessageCircleHeartIcon)}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={getTabOptions(t('tab.settings'), SettingsIcon)}
      />
    </Tab.Navigator>
  );
}
