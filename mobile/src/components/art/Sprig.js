import { G, Path } from 'react-native-svg';

import { artColors } from '../../theme';

const LEAF_TRANSFORMS = [
  'translate(0 -24) rotate(-58)',
  'translate(0 -42) rotate(56)',
  'translate(0 -68) rotate(-48) scale(0.9)',
  'translate(0 -86) rotate(46) scale(0.85)',
  'translate(0 -114) scale(0.9)',
];

export const LEAF_PATH = 'M0 0C-16-14-22-44 0-62C22-44 16-14 0 0Z';

/** Grows 170 units upward from the origin. */
export function Sprig({
  transform,
  color = artColors.leaf,
  veinColor = artColors.forest,
  opacity,
}) {
  return (
    <G transform={transform} opacity={opacity} strokeLinecap="round">
      <Path d="M0 0V-118" stroke={color} strokeWidth={3} />
      {LEAF_TRANSFORMS.map((leafTransform) => (
        <G key={leafTransform} transform={leafTransform}>
          <Path d={LEAF_PATH} fill={color} />
          <Path
            d="M0-2V-52M0-18l-8-10M0-18l8-10M0-32l-8-10M0-32l8-10"
            fill="none"
            stroke={veinColor}
            strokeWidth={1.3}
            opacity={0.55}
          />
        </G>
      ))}
    </G>
  );
}
