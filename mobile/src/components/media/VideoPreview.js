import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMediaSource } from '../../hooks/useMediaSource';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../ui';

/** Fills its parent with a looping video. The parent lays out the play button. */
export function VideoPreview({ uri, startsPaused = false }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const source = useMediaSource(uri);
  const [isPaused, setIsPaused] = useState(startsPaused);
  return (
    <>
      <VideoPlayer isLooping source={source} isPaused={isPaused} />
      <IconButton
        variant="floating"
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? t('stories.play') : t('stories.pause')}
        onPress={() => setIsPaused(!isPaused)}
      />
    </>
  );
}
