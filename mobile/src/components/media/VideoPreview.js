import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsInForeground } from '../../hooks/useForeground';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../ui';

/** Fills its parent with a looping video. The parent lays out the play button. */
export function VideoPreview({ uri, startsPaused = false }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const source = useMediaSource(uri);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [isPaused, setIsPaused] = useState(startsPaused);
  return (
    <>
      <VideoPlayer isLooping source={source} isPaused={isPaused || !isFocused || !isInForeground} />
      <IconButton
        variant="floating"
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? t('stories.play') : t('stories.pause')}
        onPress={() => setIsPaused(!isPaused)}
      />
    </>
  );
}
