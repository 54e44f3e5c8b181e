import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { UserRow } from './UserRow';
import { OTHER_USER } from '../../../test/communityFactories';
import { pressButton, renderWithProviders } from '../../../test/render';

const Stack = createNativeStackNavigator();

function ProfileStub({ navigation }) {
  return <UserRow user={OTHER_USER} subtitle={`Routes: ${navigation.getState().routes.length}`} />;
}

it.each([
  ['pushes the profile of another user', 'user-other', 'Routes: 2'],
  ['does not push the profile that is open', OTHER_USER.id, 'Routes: 1'],
])('%s', async (_name, userId, expectedText) => {
  await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="UserProfile" component={ProfileStub} initialParams={{ userId }} />
    </Stack.Navigator>,
  );

  await pressButton(/Thiago/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
