import { act, fireEvent, screen } from '@testing-library/react-native';

import { StoryComposerScreen } from './StoryComposerScreen';
import { getRequestBodies, mockApi, mockList } from '../../../test/mockApi';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  PREVIOUS_SCREEN_TEXT,
  renderScreen,
} from '../../../test/render';
import { buildOwnStory } from '../../../test/storyFactories';

beforeEach(() => {
  mockList('/me/rondas', [
    { id: 'ronda-amargos', name: 'Amargos', visibility: 'invite', memberCount: 8 },
  ]);
  mockApi.onPost('/stories').reply(201, buildOwnStory());
});

async function renderWithPhoto(params) {
  const result = await renderScreen(StoryComposerScreen, { params });
  await pressButton('Choose from library');
  return result;
}

/** Starts an upload that stays at 40% until it is aborted. */
async function startPendingUpload() {
  const { services } = await renderWithPhoto();
  services.localFiles.uploadFile.mockImplementation((_uri, { onProgress, signal }) => {
    onProgress({ bytesSent: 40, totalBytes: 100 });
    return new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
  });
  fireEvent.press(screen.getByRole('button', { name: 'Share story' }));
  await advanceTime();
}

it('posts a photo to followers and closes', async () => {
  await renderWithPhoto();
  await fillField('Caption', 'On the rambla');

  await pressButton('Share story');

  expect(getRequestBodies('post', '/stories')).toEqual([
    { mediaId: 'media-1', caption: 'On the rambla', audience: 'followers', rondaId: null },
  ]);
  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('posts to the Ronda that it was opened for', async () => {
  await renderWithPhoto({ rondaId: 'ronda-amargos' });

  await pressButton('Share story');

  expect(getRequestBodies('post', '/stories')).toMatchObject([
    { audience: 'ronda', rondaId: 'ronda-amargos' },
  ]);
});

it('omits rondaId after a change to followers', async () => {
  await renderWithPhoto({ rondaId: 'ronda-amargos' });
  await pressControl('radio', 'Followers');

  await pressButton('Share story');

  expect(getRequestBodies('post', '/stories')).toMatchObject([
    { audience: 'followers', rondaId: null },
  ]);
});

it('requires a Ronda for the Ronda audience', async () => {
  await renderWithPhoto();
  await pressControl('radio', 'A Ronda');

  await pressButton('Share story');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a Ronda.');
});

it('requires a photo or video', async () => {
  await renderScreen(StoryComposerScreen);

  await pressButton('Share story');

  expect(screen.getByRole('alert')).toHaveTextContent('Add a photo or a video.');
});

it('does not post the previous photo while its replacement is being resized', async () => {
  const { services } = await renderWithPhoto();
  services.mediaPicker.resizePhoto.mockReturnValue(new Promise(() => {}));
  await pressButton('Change photo or video');
  await pressButton('Choose from library');

  await pressButton('Share story');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Almost ready/);
  expect(getRequestBodies('post', '/stories')).toEqual([]);
});

it('refuses a caption of 151 characters', async () => {
  await renderWithPhoto();
  await fillField('Caption', 'a'.repeat(151));

  await pressButton('Share story');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 150 characters.');
});

it('previews a recorded video', async () => {
  const { services } = await renderScreen(StoryComposerScreen);
  services.mediaPicker.pickAsset.mockResolvedValue({
    type: 'video',
    uri: 'file:///video.mp4',
    durationSeconds: 12,
  });

  await pressButton('Record a video');

  expect(screen.UNSAFE_getByType('VideoPlayer').props.source).toEqual({ uri: 'file:///video.mp4' });
});

it('shows the upload progress', async () => {
  await startPendingUpload();

  expect(screen.getByRole('progressbar', { name: 'Uploading… 40%' })).toBeOnTheScreen();
});

it('posts nothing and keeps the photo after a cancelled upload', async () => {
  await startPendingUpload();

  await pressButton('Cancel upload');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Upload cancelled/);
  expect(screen.getByLabelText('Preview of your story')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/stories')).toEqual([]);
});

it('keeps the draft for a retry after a failed upload', async () => {
  const { services } = await renderWithPhoto();
  await fillField('Caption', 'On the rambla');
  services.localFiles.uploadFile.mockRejectedValueOnce(new Error('Network request failed'));
  await pressButton('Share story');

  await pressButton('Retry');

  expect(getRequestBodies('post', '/stories')).toMatchObject([{ caption: 'On the rambla' }]);
});

it('says that stories need a connection while offline', async () => {
  const { services } = await renderScreen(StoryComposerScreen);

  act(() => services.connection.setIsOnline(false));

  expect(screen.getByText(/^Stories need a connection/)).toBeOnTheScreen();
});
