import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Row } from '../../components/ui';

const HOLD_DELAY_MS = 250;
const MAX_TAP_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 60;

function GestureArea({ name, flex, onTap, onHoldChange, onDrag, onDragEnd }) {
  const { t } = useTranslation();
  const tap = Gesture.Tap()
    .withTestId(`${name}-tap`)
    .maxDuration(HOLD_DELAY_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(onTap);
  const hold = Gesture.LongPress()
    .withTestId(`${name}-hold`)
    .minDuration(HOLD_DELAY_MS)
    .onStart(() => onHoldChange(true))
    .onEnd(() => onHoldChange(false));
  const pan = Gesture.Pan()
    .withTestId(`${name}-pan`)
    .minDistance(MAX_TAP_DISTANCE)
    .onUpdate(onDrag)
    .onEnd(onDragEnd);
  const gestures = [tap, hold, pan].map((gesture) => gesture.runOnJS(true));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(...gestures)}>
      <View
        accessible
        role="button"
        aria-label={t(`stories.${name}`)}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onTap}
        style={{ flex }}
      />
    </GestureDetector>
  );
}

/**
 * Tap to change the story, hold to pause, swipe sideways to change the group and down to close.
 *
 * @param {object} props
 * @param {ReturnType<import('./useStorySequence').useStorySequence>} props.sequence
 * @param {Animated.Value} props.dragOffset Follows a downward drag.
 */
export function StoryGestures({ sequence, dragOffset, onHoldChange, onDismiss }) {
  // The story can change during a gesture, and an unmounted gesture reports no end.
  useEffect(() => {
    return () => {
      onHoldChange(false);
      dragOffset.setValue(0);
    };
  }, [dragOffset, onHoldChange]);

  function handleDrag({ translationX, translationY }) {
    onHoldChange(true);
    dragOffset.setValue(Math.max(0, translationY - Math.abs(translationX)));
  }

  function handleDragEnd({ translationX, translationY }, isCompleted) {
    const isSwipe = (distance, crossDistance) =>
      isCompleted && distance > Math.max(MIN_SWIPE_DISTANCE, Math.abs(crossDistance));
    if (isSwipe(translationY, translationX)) return onDismiss();

    onHoldChange(false);
    Animated.spring(dragOffset, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
    if (isSwipe(-translationX, translationY)) sequence.showNextGroup();
    if (isSwipe(translationX, translationY)) sequence.showPreviousGroup();
  }

  const handlers = { onHoldChange, onDrag: handleDrag, onDragEnd: handleDragEnd };
  return (
    <Row gap="none" align="stretch" style={StyleSheet.absoluteFill}>
      <GestureArea name="previous" flex={1} onTap={sequence.showPreviousStory} {...handlers} />
      <GestureArea name="next" flex={2} onTap={sequence.showNextStory} {...handlers} />
    </Row>
  );
}
