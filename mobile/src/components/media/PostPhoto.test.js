import { fireEvent, screen } from '@testing-library/react-native';

import { PostPhoto } from './PostPhoto';
import { buildCheckin } from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/render';

function renderPhoto({ isPreview }) {
  const post = buildCheckin({ photoUrl: '/media/media-1' });
  return renderScreen(() => <PostPhoto post={post} isPreview={isPreview} />);
}

it('loads the thumbnail in a list', async () => {
  await renderPhoto({ isPreview: true });

  expect(screen.getByLabelText('Photo by Lucía').props.source[0].uri).toBe(
    'https://api.example.com/media/media-1?size=thumbnail',
  );
});

it('opens full screen from a detail', async () => {
  const { onNavigate } = await renderPhoto({ isPreview: false });

  await pressButton('View photo');

  expect(onNavigate).toHaveBeenCalledWith('Photo', { url: '/media/media-1' });
});

it('says when the photo did not load', async () => {
  await renderPhoto({ isPreview: true });

  fireEvent(screen.getByLabelText('Photo by Lucía'), 'error', {
    nativeEvent: { error: 'offline' },
  });

  expect(screen.getByText("This photo didn't load")).toBeOnTheScreen();
});
