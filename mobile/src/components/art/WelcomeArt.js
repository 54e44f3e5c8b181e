import Svg, { Circle } from 'react-native-svg';

import { Gourd } from './Gourd';
import { Sprig } from './Sprig';
import { artColors } from '../../theme';

export function WelcomeArt() {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 390 430">
      <Circle cx={195} cy={215} r={210} fill="#275232" />
      <Circle cx={195} cy={215} r={158} fill="#30633B" />
      <Circle cx={195} cy={215} r={110} fill={artColors.sun} />
      <Sprig transform="translate(116 366) rotate(-40) scale(1.12)" />
      <Sprig transform="translate(274 366) rotate(40) scale(1.08)" color="#5E9246" />
      <Gourd transform="translate(70 76) scale(1.25)" />
    </Svg>
  );
}
