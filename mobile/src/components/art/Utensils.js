import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Sprig } from './Sprig';
import { artColors } from '../../theme';

export const WATER_COLOR = '#8CC5DE';

/** The filter is centered on the origin, and the stem rises 150 units. */
export function Bombilla({ transform }) {
  return (
    <G transform={transform} fill="none" strokeLinecap="round">
      <Path d="M0-10V-126Q0-136 7-141" stroke="#8D938F" strokeWidth={7} />
      <Path d="M-0.5-10V-126Q-0.5-136 6-141" stroke="#FAFAF6" strokeWidth={2.6} />
      <Path d="M7-141L16-147M0-108v-7" stroke="#E2A93F" strokeWidth={9} />
      <Ellipse rx={11} ry={14} fill="#E4E7E2" stroke="#8D938F" strokeWidth={2} />
      <Path d="M0-8V9M-5-4V5M5-4V5" stroke="#5E6461" strokeWidth={2.2} strokeDasharray="0.1 4" />
    </G>
  );
}

/** The bulb is centered on the origin, and the tube rises 84 units. */
export function Thermometer({ transform }) {
  return (
    <G transform={transform} strokeLinecap="round">
      <Path
        d="M-8-10V-76a8 8 0 0 1 16 0V-10a13 13 0 1 1-16 0Z"
        fill={artColors.paper}
        stroke="#8D938F"
        strokeWidth={2}
      />
      <Circle r={8} fill={artColors.ember} />
      <Path d="M0 0V-52" stroke={artColors.ember} strokeWidth={6} />
      <Path d="M3-72h4M3-62h4" stroke="#8D938F" strokeWidth={2} />
    </G>
  );
}

export function IceCube({ transform }) {
  return (
    <G transform={transform}>
      <Rect
        x={-11}
        y={-11}
        width={22}
        height={22}
        rx={5}
        fill="#EEF8FC"
        stroke="#6FAFCB"
        strokeWidth={2}
      />
      <Path d="M-5 2V-5H2" fill="none" stroke={WATER_COLOR} strokeWidth={2} strokeLinecap="round" />
    </G>
  );
}

export function CitrusSlice({ transform, color = '#F0CB45' }) {
  return (
    <G transform={transform} stroke={artColors.paper} strokeWidth={2}>
      <Circle r={20} fill={color} stroke="none" />
      <Circle r={16} fill="none" />
      <Path d="M-16 0H16M0-16V16M-11-11L11 11M11-11L-11 11" />
    </G>
  );
}

/** Iced water with herbs and lemon, in a 200 × 200 box. */
export function Pitcher({ transform }) {
  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      <Ellipse cx={98} cy={185} rx={54} ry={6} opacity={0.18} />
      <Path d="M136 72C178 66 178 140 140 144" fill="none" stroke="#6FAFCB" strokeWidth={9} />
      <Path
        d="M42 50H134L142 170Q142 183 128 183H64Q50 183 50 170L57 74Z"
        fill="#EEF8FC"
        stroke="#6FAFCB"
        strokeWidth={4}
      />
      <Path
        d="M61 82Q78 76 96 82T131 82L137 170Q137 178 128 178H64Q55 178 55 170Z"
        fill={WATER_COLOR}
      />
      <Sprig transform="translate(100 104) rotate(12) scale(0.54)" color="#5C9A48" />
      <IceCube transform="translate(78 94) rotate(-14)" />
      <IceCube transform="translate(116 108) rotate(18)" />
      <CitrusSlice transform="translate(84 148)" />
      <CitrusSlice transform="translate(119 155) scale(0.66)" color="#A5C956" />
    </G>
  );
}
