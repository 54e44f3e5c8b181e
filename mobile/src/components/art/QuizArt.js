import { G, Path } from 'react-native-svg';

import { ArtTile } from './ArtTile';
import { Gourd } from './Gourd';
import { LEAF_PATH, Sprig } from './Sprig';
import { CitrusSlice, Pitcher } from './Utensils';
import { Vessel } from './Vessel';
import { artColors } from '../../theme';

function Leaves({ angles, color }) {
  return angles.map((angle) => (
    <G key={angle} transform={`translate(100 152) rotate(${angle}) scale(1.75)`}>
      <Path d={LEAF_PATH} fill={color} />
      <Path
        d="M0 8V-50M0-16l-7-9M0-16l7-9M0-30l-7-9M0-30l7-9"
        fill="none"
        stroke={artColors.forest}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  ));
}

const COMPOSITIONS = {
  mate: <Gourd transform="translate(24 8) scale(0.76)" />,
  terere: (
    <>
      <Pitcher transform="translate(54 18) scale(0.82)" />
      <Vessel preparation="terere" transform="translate(-14 52) scale(0.74)" />
    </>
  ),
  chimarrao: <Vessel preparation="chimarrao" transform="translate(0 4)" />,
  mild: <Leaves angles={[0]} color="#A5C672" />,
  medium: <Leaves angles={[-28, 28]} color={artColors.leaf} />,
  strong: <Leaves angles={[-52, 52, 0]} color="#4F8A42" />,
  plain: <Sprig transform="translate(100 186)" />,
  flavored: (
    <>
      <Sprig transform="translate(88 180) rotate(-14) scale(0.92)" />
      <CitrusSlice transform="translate(152 92) scale(1.3)" />
      <CitrusSlice transform="translate(132 142) scale(2)" color="#EE9B35" />
    </>
  ),
};

/** @param {{option: keyof COMPOSITIONS, size: number}} props */
export function QuizArt({ option, size }) {
  return <ArtTile size={size}>{COMPOSITIONS[option]}</ArtTile>;
}
