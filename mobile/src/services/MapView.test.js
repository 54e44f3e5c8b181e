import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { MapView } from './MapView';
import { renderWithProviders } from '../../test/render';
import { buildStore } from '../../test/storeFactories';
import { buildStoreMarker } from '../components/stores/StorePin';

const REGION = { lat: 41, lng: 2, lngDelta: 1 };
const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: NativeMapView,
    Marker: View,
    Circle: (props) => <View testID="circle" {...props} />,
  };
});

async function renderMap(props) {
  await renderWithProviders(<MapView initialRegion={REGION} {...props} />);
  return screen.getByTestId('map');
}

it("puts a static marker's tip on its position", async () => {
  await renderMap({ markers: [buildStoreMarker(buildStore(), {})] });

  expect(screen.getByLabelText('Casa Verde').props).toMatchObject({
    coordinate: { latitude: 41.4043, longitude: 2.1636 },
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -22 },
    tracksViewChanges: false,
  });
});

it('draws the circle in meters', async () => {
  await renderMap({ circle: { lat: 41, lng: 2, radiusKm: 25 } });

  expect(screen.getByTestId('circle')).toHaveProp('radius', 25_000);
});

it('defers showRegion until the map is ready', async () => {
  const ref = createRef();
  const map = await renderMap({ ref });

  ref.current.showRegion({ lat: -34, lng: -56, lngDelta: 1 });
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  fireEvent(map, 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(
    { latitude: -34, longitude: -56, latitudeDelta: 0.1, longitudeDelta: 1 },
    expect.any(Number),
  );
});

it('reports a positive width across the antimeridian', async () => {
  const onRegionChange = jest.fn();
  const map = await renderMap({ onRegionChange });

  fireEvent(map, 'regionChangeComplete', { latitude: -16, longitude: 180, longitudeDelta: -358 });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: -16, lng: 180, lngDelta: 2 });
});

it.each([
  ['press', 1],
  ['marker-press', 0],
])('calls onPress for the action %s %i times', async (action, callCount) => {
  const onPress = jest.fn();
  const map = await renderMap({ onPress });

  fireEvent.press(map, { nativeEvent: { action } });

  expect(onPress).toHaveBeenCalledTimes(callCount);
});
