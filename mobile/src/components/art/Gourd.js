import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

const BODY_PATH =
  'M50 104C47 122 26 136 26 170C26 208 58 232 100 232C142 232 174 208 174 170C174 136 153 122 150 104Z';

/** Draws in a 200 × 240 box. */
export function Gourd({ transform, bodyColor = '#8A4B26' }) {
  const id = useId();
  return (
    <G transform={transform}>
      <Defs>
        <LinearGradient id={`metal${id}`}>
          <Stop offset={0} stopColor="#A9AEAB" />
          <Stop offset={0.28} stopColor="#FAFAF6" />
          <Stop offset={0.7} stopColor="#CDD1CD" />
          <Stop offset={1} stopColor="#8D938F" />
        </LinearGradient>
        <RadialGradient id={`shade${id}`} cx="32%" cy="38%" fx="32%" fy="38%" r="80%">
          <Stop offset={0} stopColor="#FFF" stopOpacity={0.26} />
          <Stop offset={0.45} stopColor="#FFF" stopOpacity={0} />
          <Stop offset={0.5} stopColor="#000" stopOpacity={0} />
          <Stop offset={1} stopColor="#000" stopOpacity={0.42} />
        </RadialGradient>
      </Defs>
      {/* Body and stitching */}
      <Ellipse cx={104} cy={231} rx={62} ry={8} opacity={0.18} />
      <Path d={BODY_PATH} fill={bodyColor} />
      <Path d={BODY_PATH} fill={`url(#shade${id})`} />
      <G fill="none" strokeLinecap="round">
        <Path
          d="M30 156Q100 190 170 156M28 167Q100 202 172 167"
          stroke="#F6DDB0"
          strokeWidth={2}
          strokeDasharray="5 5"
          opacity={0.8}
        />
        {/* Rim */}
        <Path d="M42 79L48 106A52 15 0 0 0 152 106L158 79Z" fill={`url(#metal${id})`} />
        <Path
          d="M53 103Q100 119 148 103"
          stroke="#7C817F"
          strokeWidth={3.4}
          strokeDasharray="0.1 7.9"
        />
        <Ellipse cx={100} cy={79} rx={58} ry={16} fill="#EEF0EB" />
        {/* Yerba */}
        <Ellipse cx={100} cy={79} rx={51} ry={12} fill="#3F5A1E" />
        <Path d="M50 80C56 66 76 60 94 63C110 66 120 76 122 90C96 93 60 90 50 80Z" fill="#8FAE45" />
        <Path
          d="M63 77l5 2M84 74l2 2M95 69l3-1M109 74l4 3M88 85l3 1"
          stroke="#4F7326"
          strokeWidth={1.8}
        />
        <Path
          d="M73 70l2-1M79 81h5M98 79l1 3M67 82l2-2M113 82l5-1"
          stroke="#DCE3A2"
          strokeWidth={1.8}
        />
        <Circle cx={138} cy={81} r={2.6} fill="#C9DB8F" />
        <Circle cx={143} cy={78} r={1.7} fill="#C9DB8F" />
        {/* Bombilla and steam */}
        <Path d="M127 82L152 26Q155 19 162 15" stroke="#AEB4B0" strokeWidth={7} />
        <Path d="M126 81L151 25Q154 18 161 14" stroke="#FAFAF6" strokeWidth={2.4} />
        <Path d="M161 15.5L174 8M139.5 54L143 46" stroke="#E2A93F" strokeWidth={9} />
        <Path
          d="M78 50C68 38 88 32 79 18M100 48C90 34 111 26 101 8"
          stroke="#FFF"
          strokeWidth={4}
          opacity={0.55}
        />
      </G>
    </G>
  );
}

export function GourdLogo({ height }) {
  return (
    <Svg aria-hidden width={(height * 200) / 240} height={height} viewBox="0 0 200 240">
      <Gourd />
    </Svg>
  );
}
