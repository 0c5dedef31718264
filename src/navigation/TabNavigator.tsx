import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useStores } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { ServersScreen } from '../screens/Servers/ServersScreen';
import { SquadScreen } from '../screens/Squad/SquadScreen';
import { FONTS, SIZE } from '../theme';
import { runDetached } from '../utils/logError';
import type { TabParamList } from './routes';
import type { IconName } from '../components/Icon';

const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabIcon(name: IconName) {
  return ({ focused }: { focused: boolean }) => (
    <Icon
      name={name}
      size={24}
      color={focused ? 'accentText' : 'textSecondary'}
    />
  );
}

export const TabNavigator = observer(function TabNavigator() {
  const { history } = useStores();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isLoaded } = history;
  const unreadCount = isLoaded ? history.getUnreadCount(null) : 0;

  useEffect(() => {
    if (!isLoaded) {
      runDetached('loadEvents', history.loadEvents());
    }
  }, [history, isLoaded]);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: SIZE.tabBar + insets.bottom },
        tabBarBadgeStyle: [
          styles.badge,
          { backgroundColor: colors.accent, color: colors.onAccent },
        ],
      }}
    >
      <Tab.Screen
        name="Servers"
        component={ServersScreen}
        options={{ tabBarIcon: createTabIcon('globe-outline') }}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={{
          tabBarIcon: createTabIcon('time-outline'),
          tabBarBadge:
            unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount || undefined,
        }}
      />
      <Tab.Screen
        name="Squad"
        component={SquadScreen}
        options={{ tabBarIcon: createTabIcon('people-outline') }}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ tabBarIcon: createTabIcon('notifications-outline') }}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={{ tabBarIcon: createTabIcon('person-circle-outline') }}
      />
    </Tab.Navigator>
  );
});

const styles = StyleSheet.create({
  badge: { top: -2, end: -12, fontFamily: FONTS.strong, fontSize: 11 },
  label: { fontFamily: FONTS.strong, fontSize: 11 },
});
