import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerControllerQualityType,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { mediaPicker } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockManipulatorContext(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///saved.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it('converts the duration of a video to seconds', async () => {
  const assets = [{ type: 'video', uri: 'file:///video.mov', duration: 12_500 }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  const asset = await mediaPicker.pickAsset({ source: 'library', mediaTypes: ['video'] });

  expect(asset).toEqual({ type: 'video', uri: 'file:///video.mov', durationSeconds: 12.5 });
});

it('resolves to null when the camera is cancelled', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await mediaPicker.pickAsset({ source: 'camera', mediaTypes: ['photo'] })).toBeNull();
});

it('limits a recording by quality on iOS and by duration on Android', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  await mediaPicker.pickAsset({ source: 'camera', mediaTypes: ['video'] });

  expect(launchCameraAsync.mock.lastCall[0]).toMatchObject(
    Platform.select({
      android: { videoMaxDuration: 20 },
      ios: { videoMaxDuration: 30, videoQuality: UIImagePickerControllerQualityType.VGA640x480 },
    }),
  );
});

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('resizes the long edge of %d x %d', async (width, height, expectedSize) => {
  const context = mockManipulatorContext(width, height);

  await mediaPicker.resizePhoto('file:///photo.heic', 1600);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('re-encodes a small photo as JPEG without enlarging it', async () => {
  const context = mockManipulatorContext(800, 600);

  expect(await mediaPicker.resizePhoto('file:///photo.heic', 1600)).toBe('file:///saved.jpeg');
  expect(context.resize).not.toHaveBeenCalled();
});
