import { useImperativeHandle, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

export const DEVICE_POSITION = { lat: 41.402371, lng: 2.156419 };

/** Each marker is a button. The view's `region` prop is the region on display. */
function MapView({ ref, initialRegion, markers = [], onRegionChange }) {
  const [region, setRegion] = useState(initialRegion);

  function showRegion(nextRegion) {
    setRegion(nextRegion);
    onRegionChange?.(nextRegion);
  }
  useImperativeHandle(ref, () => ({ showRegion }));

  return (
    <View testID="map" region={region} onRegionChange={showRegion}>
      {markers.map(({ key, label, onPress, element }) => (
        <Pressable key={key} role="button" aria-label={label} onPress={onPress}>
          {element}
        </Pressable>
      ))}
    </View>
  );
}

function TimePicker({ label, time, onChange }) {
  return <TextInput aria-label={label} value={time} onChangeText={onChange} />;
}

export function createFakeStoreServices() {
  return {
    location: {
      readPosition: jest.fn(async () => ({ status: 'available', position: DEVICE_POSITION })),
      requestPermission: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    MapView,
    TimePicker,
  };
}
