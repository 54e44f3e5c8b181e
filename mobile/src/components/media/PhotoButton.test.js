import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { buildCheckin, buildReview, buildVariant } from '../../../test/factories';
import { buildUploadResponse } from '../../../test/fakeMediaServices';
import { createFakeServices } from '../../../test/fakeServices';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { advanceTime, fillField, pressButton, renderScreen } from '../../../test/render';
import { CheckinForm } from '../../screens/checkins/CheckinForm';
import { ReviewForm } from '../../screens/reviews/ReviewForm';

const EXISTING_PHOTO = { mediaId: 'media-old', photoUrl: '/media/media-old' };

let services;

beforeEach(() => {
  services = createFakeServices();
  mockApi.onPost('/reviews').reply(200, { post: buildReview(), earnedBadges: [] });
});

function renderReviewForm(overrides) {
  const review = buildReview(overrides);
  return renderScreen(() => <ReviewForm variant={buildVariant()} review={review} />, { services });
}

async function addPhoto(sourceLabel = 'Choose from library') {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
}

function getSentMediaIds(url = '/reviews') {
  return getRequestBodies('post', url).map((body) => body.mediaId);
}

/** Submits a photo whose upload never ends. Resolves to the options of that upload. */
async function startUpload() {
  services.localFiles.uploadFile.mockImplementation(
    (_uri, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await renderReviewForm();
  await addPhoto();
  await pressButton('Save changes');
  return services.localFiles.uploadFile.mock.lastCall[1];
}

describe('choosing a photo', () => {
  it.each([
    ['Take a photo', 'Camera access is off'],
    ['Choose from library', 'Photo access is off'],
  ])('explains a denied permission after "%s"', async (sourceLabel, expectedTitle) => {
    services.mediaPicker.requestPermission.mockResolvedValue(false);
    await renderReviewForm();

    await addPhoto(sourceLabel);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('opens settings from the explanation', async () => {
    services.mediaPicker.requestPermission.mockResolvedValue(false);
    await renderReviewForm();
    await addPhoto();

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('keeps the current photo when the picker is cancelled', async () => {
    services.mediaPicker.pickAsset.mockResolvedValue(null);
    await renderReviewForm(EXISTING_PHOTO);

    await pressButton('Change photo');
    await pressButton('Take a photo');

    expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  });

  it('checks the size after resizing', async () => {
    services.localFiles.getFileSize.mockResolvedValue(11_000_000);
    await renderReviewForm();

    await addPhoto();

    expect(services.localFiles.getFileSize.mock.calls).toEqual([['file:///resized.jpg']]);
    expect(screen.getByRole('alert')).toHaveTextContent(/Photos can be up to 10 MB/);
  });

  it('reports a file that cannot be decoded', async () => {
    console.error.mockImplementation(() => {});
    services.mediaPicker.resizePhoto.mockRejectedValue(new Error('Invalid image'));
    await renderReviewForm();

    await addPhoto();

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't open that file/);
  });

  it('does not submit while the photo is being resized', async () => {
    services.mediaPicker.resizePhoto.mockReturnValue(new Promise(() => {}));
    await renderReviewForm();
    await addPhoto();

    await pressButton('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Almost ready/);
    expect(getSentMediaIds()).toEqual([]);
  });

  it('clears the error of an early submission once the photo is resized', async () => {
    let finishResize;
    services.mediaPicker.resizePhoto.mockReturnValue(
      new Promise((resolve) => (finishResize = resolve)),
    );
    await renderReviewForm();
    await addPhoto();
    await pressButton('Save changes');

    finishResize('file:///resized.jpg');
    await advanceTime();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('saves the local photo in the draft', async () => {
    const { store } = await renderReviewForm();

    await addPhoto();

    const draft = store.getState().drafts.valuesByKey['review:variant-tradicional'];
    expect(draft.photo).toEqual({ type: 'photo', uri: 'file:///resized.jpg' });
  });

  it('opens the preview full screen', async () => {
    const { onNavigate } = await renderReviewForm();
    await addPhoto();

    await pressButton('View photo');

    expect(onNavigate).toHaveBeenCalledWith('Photo', { url: 'file:///resized.jpg' });
  });
});

describe('submitting', () => {
  it('posts a check-in with the ID of the upload', async () => {
    mockApi.onPost('/checkins').reply(201, { post: buildCheckin(), earnedBadges: [] });
    await renderScreen(() => <CheckinForm initialVariant={buildVariant()} recentVariants={[]} />, {
      services,
    });
    await addPhoto();

    await pressButton('Check in');

    expect(getSentMediaIds('/checkins')).toEqual(['media-1']);
  });

  it.each([
    ['keeps', [], 'media-old'],
    ['replaces', ['Change photo', 'Take a photo'], 'media-1'],
    ['removes', ['Change photo', 'Remove photo'], null],
  ])('%s the photo of an edited review', async (_behavior, buttonNames, expectedMediaId) => {
    await renderReviewForm(EXISTING_PHOTO);
    for (const name of buttonNames) await pressButton(name);

    await pressButton('Save changes');

    expect(getSentMediaIds()).toEqual([expectedMediaId]);
  });

  it('keeps the text and the photo for Retry after a failed upload', async () => {
    services.localFiles.uploadFile.mockResolvedValueOnce(buildUploadResponse(500, {}));
    await renderReviewForm();
    await fillField('Your review', 'Smoky.');
    await addPhoto();
    await pressButton('Save changes');

    await pressButton('Retry');

    expect(getRequestBodies('post', '/reviews')).toMatchObject([
      { text: 'Smoky.', mediaId: 'media-1' },
    ]);
  });

  it('shows why the server refused the file', async () => {
    services.localFiles.uploadFile.mockResolvedValue(
      buildUploadResponse(422, { code: 'file_corrupt' }),
    );
    await renderReviewForm();
    await addPhoto();

    await pressButton('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(/That file is damaged/);
  });

  it('uploads once when the post is retried', async () => {
    mockApi.onPost('/reviews').reply(500);
    await renderReviewForm();
    await addPhoto();
    await pressButton('Save changes');

    await pressButton('Retry');

    expect(services.localFiles.uploadFile).toHaveBeenCalledTimes(1);
    expect(getSentMediaIds()).toEqual(['media-1', 'media-1']);
  });

  it('shows the progress of the upload', async () => {
    const { onProgress } = await startUpload();

    act(() => onProgress({ bytesSent: 40, totalBytes: 100 }));

    expect(screen.getByRole('progressbar', { name: 'Sending photo' })).toHaveTextContent('40%');
  });

  it('posts nothing when the upload is cancelled', async () => {
    await startUpload();

    await pressButton('Cancel upload');

    expect(screen.getByRole('alert')).toHaveTextContent(/Upload cancelled/);
    expect(getSentMediaIds()).toEqual([]);
  });

  it('cancels the upload when the form is discarded', async () => {
    const { signal } = await startUpload();

    await pressButton('Close');
    await pressButton('Discard');

    expect(signal.aborted).toBe(true);
  });
});
