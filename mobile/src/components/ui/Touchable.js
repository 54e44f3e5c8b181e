import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { Animated, Pressable } from 'react-native';

import { useTheme } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

/** The base of every control: dims and springs while pressed, and gives haptic feedback. */
export function Touchable({ role = 'button', onPress, disabled, style, ...pressableProps }) {
  const { isMotionReduced } = useTheme();
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);

  function updatePressState(isNowPressed) {
    setIsPressed(isNowPressed);
    if (isMotionReduced) return;
    const toValue = isNowPressed ? PRESSED_SCALE : 1;
    Animated.spring(scale, { toValue, stiffness: 500, damping: 24, useNativeDriver: true }).start();
  }

  function handlePress() {
    selectionAsync();
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => updatePressState(true)}
      onPressOut={() => updatePressState(false)}
      style={[
        style,
        { transform: [{ scale }] },
        isPressed && { opacity: 0.8 },
        disabled && { opacity: 0.5 },
      ]}
      {...pressableProps}
    />
  );
}
