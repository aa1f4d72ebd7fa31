import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useDeletionCleanup } from '../hooks/useDeletion.js';
import { useNotices } from '../hooks/useNotices.js';
import { useSession } from '../hooks/useSession.js';
import { useMateBadgeCount } from '../hooks/useTables.js';
import { screenLayout } from './screenLayout.js';
import { TABS } from './screens.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();

export default function TabNavigator({ navigation }) {
  const isNew = useSession((session) => session.isNew);
  const badgeCounts = { Mates: useMateBadgeCount() };
  useNotices();
  useDeletionCleanup();

  useEffect(() => {
    if (isNew) navigation.navigate('Onboarding');
  }, [isNew, navigation]);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, component, options }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ ...options, tabBarBadge: badgeCounts[name] }}
        />
      ))}
    </Tabs.Navigator>
  );
}
