import Svg, { Circle } from 'react-native-svg';

import { Gourd } from './Gourd';
import { Sprig } from './Sprig';
import { Thermos } from './Thermos';
import { useTheme } from '../../theme';

const COMPOSITIONS = {
  table: (
    <>
      <Sprig transform="translate(70 196) rotate(-24) scale(0.72)" />
      <Thermos transform="translate(150 42) scale(0.44)" />
      <Gourd transform="translate(58 82) scale(0.52)" />
    </>
  ),
  gourd: (
    <>
      <Sprig transform="translate(104 196) rotate(-42) scale(0.66)" />
      <Sprig transform="translate(156 196) rotate(42) scale(0.66)" />
      <Gourd transform="translate(62 40) scale(0.68)" />
    </>
  ),
  sprigs: (
    <>
      <Sprig transform="translate(120 192) rotate(-38) scale(0.68)" opacity={0.55} />
      <Sprig transform="translate(140 192) rotate(38) scale(0.68)" opacity={0.55} />
      <Sprig transform="translate(130 194) scale(0.92)" />
    </>
  ),
  thermos: (
    <>
      <Sprig transform="translate(112 198) rotate(-36) scale(0.66)" />
      <Thermos transform="translate(108 22) scale(0.5)" />
    </>
  ),
  circle: (
    <>
      <Gourd transform="translate(26 82) scale(0.42)" bodyColor="#3B3632" />
      <Gourd transform="translate(150 82) scale(0.42)" bodyColor="#B9783A" />
      <Gourd transform="translate(74 70) scale(0.56)" />
    </>
  ),
};

export function EmptyStateArt({ composition, width }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={width} height={(width * 214) / 260} viewBox="0 0 260 214">
      <Circle
        cx={130}
        cy={112}
        r={96}
        fill={composition === 'thermos' ? colors.secondaryContainer : colors.primaryContainer}
      />
      {COMPOSITIONS[composition]}
    </Svg>
  );
}
