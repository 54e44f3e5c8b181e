import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { MAX_VIDEO_SECONDS } from '../lib/mediaLimits';

const JPEG_QUALITY = 0.85;
const PICKER_MEDIA_TYPES = { photo: 'images', video: 'videos' };

// Cameras record 1080p at up to about 20 Mbit/s, which exceeds the 50 MB limit after 20 seconds.
const MAX_FULL_HD_SECONDS = 20;
const VIDEO_OPTIONS = Platform.select({
  // The picker passes neither a quality nor a size limit to Android's camera app.
  android: { videoMaxDuration: MAX_FULL_HD_SECONDS },
  ios: {
    videoMaxDuration: MAX_VIDEO_SECONDS,
    // Applies to recordings. The larger iFrame qualities have a higher bit rate than 1080p.
    videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
    // Applies to library videos. Brings 4K under the size limit, in a codec that every phone plays.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  },
});

/** @param {'camera' | 'library'} source */
async function requestPermission(source) {
  const permission = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  return permission.granted;
}

/** Resolves to `{type, uri, durationSeconds}`, or to null when the user cancels. */
async function pickAsset({ source, mediaTypes, cropsToSquare }) {
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { canceled, assets } = await launchPicker({
    mediaTypes: mediaTypes.map((type) => PICKER_MEDIA_TYPES[type]),
    allowsEditing: cropsToSquare,
    aspect: [1, 1],
    ...VIDEO_OPTIONS,
  });
  if (canceled) return null;
  const [{ type, uri, duration }] = assets;
  return {
    type: type === 'video' ? 'video' : 'photo',
    uri,
    durationSeconds: (duration ?? 0) / 1000,
  };
}

/** Resolves to the URI of a new JPEG file. A small photo is re-encoded too, since it can be HEIC. */
async function resizePhoto(uri, maxEdgeLength) {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report dimensions of 0, so they are read from the decoded image.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  if (original[longEdge] > maxEdgeLength) context.resize({ [longEdge]: maxEdgeLength });
  const resized = await context.renderAsync();
  const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return file.uri;
}

export const mediaPicker = { requestPermission, pickAsset, resizePhoto };
