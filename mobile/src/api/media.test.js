import { uploadAttachment } from './media';
import { buildAccount } from '../../test/factories';
import { buildUploadResponse } from '../../test/fakeMediaServices';
import { createFakeServices } from '../../test/fakeServices';
import { signedIn } from '../state/authSlice';
import { createAppStore } from '../state/store';

let localFiles;
let store;

beforeEach(() => {
  const services = createFakeServices();
  localFiles = services.localFiles;
  store = createAppStore(services);
  store.dispatch(signedIn({ token: 'session-token', user: buildAccount() }));
});

function uploadPhoto() {
  return store.dispatch(uploadAttachment({ type: 'photo', uri: 'file:///photo.jpg' }));
}

it('uploads a local file with the bearer token', async () => {
  await expect(uploadPhoto()).resolves.toBe('media-1');

  expect(localFiles.uploadFile.mock.lastCall).toMatchObject([
    'file:///photo.jpg',
    { url: 'https://api.example.com/media', headers: { Authorization: 'Bearer session-token' } },
  ]);
});

it('maps a 413 without a JSON body to content_too_large', async () => {
  localFiles.uploadFile.mockResolvedValue({ status: 413, headers: {}, body: 'Content Too Large' });

  await expect(uploadPhoto()).rejects.toMatchObject({ code: 'content_too_large' });
});

it('distinguishes a purged file from a lost connection', async () => {
  localFiles.getFileSize.mockResolvedValue(null);

  await expect(uploadPhoto()).rejects.toMatchObject({ status: 410, code: 'file_missing' });
});

it('ends an expired session', async () => {
  localFiles.uploadFile.mockResolvedValue(buildUploadResponse(401, { code: 'session_expired' }));

  await expect(uploadPhoto()).rejects.toMatchObject({ status: 401 });

  expect(store.getState().auth.token).toBeNull();
});
