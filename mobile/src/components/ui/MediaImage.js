import { Image } from 'expo-image';

import { getThumbnailUrl, useMediaSource } from '../../hooks/useMediaSource';
import { useTheme } from '../../theme';

const FADE_DURATION_MS = 150;

/**
 * An uploaded or local photo, decorative unless it has a `label`. Also takes expo-image's props.
 *
 * @param {{url: string, isThumbnail?: boolean, label?: string}} props
 */
export function MediaImage({ url, isThumbnail = false, label = '', ...imageProps }) {
  const { isMotionReduced } = useTheme();
  const source = useMediaSource(isThumbnail ? getThumbnailUrl(url) : url);
  return (
    <Image
      source={source}
      accessible={label !== ''}
      accessibilityLabel={label}
      cachePolicy="memory-disk"
      transition={isMotionReduced ? null : FADE_DURATION_MS}
      {...imageProps}
    />
  );
}
