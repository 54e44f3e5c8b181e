import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { HomeTabs } from './HomeTabs';
import { STACK_ROUTES } from './routes';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';

const Stack = createNativeStackNavigator();

// A native modal would cover the app's sheets and toasts on iOS.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

export function RootStack() {
  const isGuest = useCurrentUser() === null;
  const hasLeftWelcome = useSelector((state) => state.auth.hasLeftWelcome);
  const generation = useSelector((state) => state.auth.generation);
  const routes = STACK_ROUTES.filter((route) => isGuest || !route.isGuestOnly);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A new navigationKey closes every screen of the previous account. */}
      <Stack.Group navigationKey={`generation-${generation}`}>
        {!hasLeftWelcome && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        <Stack.Screen name="Home" component={HomeTabs} />
        {routes.map(({ name, component, isForm }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isForm ? FORM_OPTIONS : undefined}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
