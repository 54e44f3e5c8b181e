import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

/**
 * Fills its parent with a video, without controls.
 *
 * @param {object} props
 * @param {{uri: string, headers?: object}} props.source
 * @param {'contain' | 'cover'} [props.contentFit]
 * @param {(status: import('expo-video').VideoPlayerStatus) => void} [props.onStatusChange]
 */
export function VideoPlayer({
  source,
  isPaused = false,
  isMuted = false,
  isLooping = false,
  contentFit = 'contain',
  onStatusChange,
  onEnd,
}) {
  const player = useVideoPlayer(source);
  useEventListener(player, 'statusChange', ({ status }) => onStatusChange?.(status));
  useEventListener(player, 'playToEnd', () => onEnd?.());

  // The player starts loading during the render, before the listener above is attached.
  const reportStatus = useEffectEvent(() => onStatusChange?.(player.status));
  useEffect(() => {
    reportStatus();
  }, [player]);

  useEffect(() => {
    Object.assign(player, { muted: isMuted, loop: isLooping, audioMixingMode: 'auto' });
  }, [player, isMuted, isLooping]);

  useEffect(() => {
    if (isPaused) player.pause();
    else player.play();
  }, [player, isPaused]);

  return (
    <VideoView
      playsInline
      player={player}
      contentFit={contentFit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores opacity, transforms and rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
