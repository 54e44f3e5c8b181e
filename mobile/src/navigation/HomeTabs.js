import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar } from './FloatingTabBar';
import { TAB_ROUTES } from './tabRoutes';
import { useSessionEffects } from './useSessionEffects';
import { useCurrentUser } from '../hooks/useCurrentUser';

const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [initialRouteName] = useState(user ? 'Feed' : 'Brands');
  useSessionEffects();

  return (
    <Tabs.Navigator
      initialRouteName={initialRouteName}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      {TAB_ROUTES.map(({ name, component, path, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`tabs.${path}`), icon }}
        />
      ))}
    </Tabs.Navigator>
  );
}
