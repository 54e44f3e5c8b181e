export function buildUploadResponse(status, body) {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

/** Picks a photo, and uploads any file as `media-1`. */
export function createFakeMediaServices() {
  return {
    documentFiles: {
      getUri: (path) => `file:///documents/${path}`,
      copyFile: jest.fn(async () => {}),
      deleteDirectory: jest.fn(),
    },
    localFiles: {
      getFileSize: jest.fn(async () => 300_000),
      uploadFile: jest.fn(async () =>
        buildUploadResponse(201, { id: 'media-1', url: '/media/media-1' }),
      ),
    },
    mediaPicker: {
      requestPermission: jest.fn(async () => true),
      pickAsset: jest.fn(async () => ({
        type: 'photo',
        uri: 'file:///original.heic',
        durationSeconds: 0,
      })),
      resizePhoto: jest.fn(async () => 'file:///resized.jpg'),
    },
  };
}
