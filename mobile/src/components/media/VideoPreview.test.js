import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { VideoPreview } from './VideoPreview';
import { changeAppState } from '../../../test/realtime';
import { renderWithProviders } from '../../../test/render';

const Stack = createNativeStackNavigator();

function renderStack(routeNames) {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Preview">{() => <VideoPreview uri="file:///video.mp4" />}</Stack.Screen>
      <Stack.Screen name="Other">{() => null}</Stack.Screen>
    </Stack.Navigator>,
    { initialState: { routes: routeNames.map((name) => ({ name })) } },
  );
}

function getIsPaused() {
  return screen.UNSAFE_getByType('VideoPlayer').props.isPaused;
}

it('plays on the top screen', async () => {
  await renderStack(['Other', 'Preview']);

  expect(getIsPaused()).toBe(false);
});

it('pauses under another screen', async () => {
  await renderStack(['Preview', 'Other']);

  expect(getIsPaused()).toBe(true);
});

it('pauses in the background', async () => {
  await renderStack(['Preview']);

  await changeAppState('background');

  expect(getIsPaused()).toBe(true);
});
