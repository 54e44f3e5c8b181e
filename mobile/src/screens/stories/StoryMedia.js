import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaImage } from '../../components/ui';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useServices } from '../../services/ServicesContext';

// 9:16 media fills the screen. Anything wider would lose too much, so it is shown whole.
const MAX_COVER_ASPECT_RATIO = 0.6;
const VIDEO_STATUSES = {
  idle: 'loading',
  loading: 'loading',
  readyToPlay: 'ready',
  error: 'error',
};

/**
 * A story's photo or video, over its blurred thumbnail. Also takes the props of `VideoPlayer`.
 *
 * @param {object} props
 * @param {import('../../api/stories').Story} props.story
 * @param {(status: 'loading' | 'ready' | 'error') => void} props.onStatusChange
 */
export function StoryMedia({ story, onStatusChange, ...playerProps }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const source = useMediaSource(story.mediaUrl);
  const [contentFit, setContentFit] = useState('contain');

  function updateContentFit({ source: { width, height } }) {
    setContentFit(width / height <= MAX_COVER_ASPECT_RATIO ? 'cover' : 'contain');
  }

  function handlePhotoLoad(event) {
    updateContentFit(event);
    onStatusChange('ready');
  }

  return (
    <>
      <MediaImage
        isThumbnail
        url={story.mediaUrl}
        blurRadius={30}
        onLoad={updateContentFit}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      {story.mediaType === 'video' ? (
        <VideoPlayer
          source={source}
          contentFit={contentFit}
          onStatusChange={(status) => onStatusChange(VIDEO_STATUSES[status])}
          {...playerProps}
        />
      ) : (
        <MediaImage
          url={story.mediaUrl}
          label={t('media.photoBy', { name: story.author.displayName })}
          contentFit={contentFit}
          onLoad={handlePhotoLoad}
          onError={() => onStatusChange('error')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.5 },
});
