import { Ellipse, G, Path, Rect } from 'react-native-svg';

/** Draws in a 140 × 370 box. */
export function Thermos({ transform }) {
  return (
    <G transform={transform}>
      <Ellipse cx={56} cy={359} rx={60} ry={8} opacity={0.18} />
      <Rect x={4} y={78} width={96} height={280} rx={16} fill="#2F5D46" />
      <Path
        d="M100 130h14q14 0 14 14v110q0 14-14 14h-14"
        fill="none"
        stroke="#3A4035"
        strokeWidth={10}
      />
      <Path d="M4 96q0-30 24-42h48q24 12 24 42z" fill="#D5D8D3" />
      <Rect x={26} y={18} width={52} height={38} rx={8} fill="#3A4035" />
      <Path d="M28 22L10 12l4 22 14 6z" fill="#3A4035" />
      <Rect x={4} y={336} width={96} height={22} rx={9} fill="#C3C7C1" />
      <Rect x={18} y={108} width={10} height={216} rx={5} fill="#FFF" opacity={0.2} />
      <Rect x={76} y={96} width={24} height={240} opacity={0.14} />
    </G>
  );
}
