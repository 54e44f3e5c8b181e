import { Animated, StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { artColors } from '../../theme';
import { useEntranceAnimation } from '../ui/useEntranceAnimation';

const COLORS = [artColors.leaf, artColors.sun, artColors.ember, artColors.lake];
// Steps that share no factor with the box's size scatter the pieces without a visible grid.
const PIECES = Array.from({ length: 30 }, (_, index) => ({
  transform: `translate(${8 + ((index * 97) % 344)} ${8 + ((index * index * 31) % 137)}) rotate(${index * 47})`,
  fill: COLORS[index % COLORS.length],
}));

export function Confetti() {
  const animation = useEntranceAnimation(-40, 900);
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animation]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 156">
        {PIECES.map((piece) => (
          <Rect key={piece.transform} width={11} height={5} rx={2} {...piece} />
        ))}
      </Svg>
    </Animated.View>
  );
}
