import { useId } from 'react';
import { ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Bombilla, WATER_COLOR } from './Utensils';

// Every mouth is centered on (100, 70), and every base is at y = 182.
const VESSELS = {
  mate: {
    path: 'M62 70C62 92 42 102 42 134C42 164 68 182 100 182C132 182 158 164 158 134C158 102 138 92 138 70',
    mouthRadius: 38,
    wallColor: '#8A4B26',
    yerbaColor: '#8FAE45',
  },
  terere: {
    path: 'M56 70C60 110 72 140 70 176Q70 182 78 182H122Q129 182 130 176C138 140 144 110 144 70',
    mouthRadius: 44,
    wallColor: '#B9783A',
    yerbaColor: '#9AA850',
  },
  chimarrao: {
    path: 'M44 70C52 88 68 92 68 108C68 120 56 128 56 148C56 170 78 182 100 182C122 182 144 170 144 148C144 128 132 120 132 108C132 92 148 88 156 70',
    mouthRadius: 56,
    wallColor: '#74432A',
    yerbaColor: '#6DB33F',
  },
};
const YERBA_PATHS = {
  level: 'M30 114C70 114 82 100 100 100S130 114 170 114V190H30Z',
  sloped: 'M30 80H68C98 80 98 116 106 144C110 160 140 164 170 164V190H30Z',
};

/** Short strokes at evenly scattered points: the R2 low-discrepancy sequence. */
function buildFleckPath(firstIndex, fleckCount) {
  return Array.from({ length: fleckCount }, (_, offset) => {
    const index = firstIndex + offset;
    const x = Math.round(40 + ((index * 0.7549) % 1) * 120);
    const y = Math.round(80 + ((index * 0.5698) % 1) * 100);
    return `M${x} ${y}l${(index % 7) - 3} ${(index % 3) + 1}`;
  }).join('');
}

const LEAF_FLECK_PATH = buildFleckPath(0, 60);
const STEM_FLECK_PATH = buildFleckPath(60, 40);

function Rim({ radius }) {
  return (
    <>
      <Rect x={93 - radius} y={62} width={2 * radius + 14} height={13} rx={6} fill="#B4BAB6" />
      <Rect x={98 - radius} y={65} width={radius} height={3} rx={1.5} fill="#FAFAF6" />
    </>
  );
}

export function VesselShadow() {
  return <Ellipse cx={102} cy={187} rx={50} ry={6} opacity={0.18} />;
}

/**
 * A cutaway of the vessel for `preparation`, in a 200 × 200 box. `children` draw inside it.
 * @param {{preparation: keyof VESSELS, yerbaShape?: keyof YERBA_PATHS, waterY?: number}} props
 */
export function VesselSection({ preparation, yerbaShape = 'sloped', waterY, transform, children }) {
  const id = useId();
  const { path, mouthRadius, wallColor, yerbaColor } = VESSELS[preparation];
  return (
    <G transform={transform}>
      <Defs>
        <ClipPath id={`vessel${id}`}>
          <Path d={path} />
        </ClipPath>
        <ClipPath id={`yerba${id}`}>
          <Path d={YERBA_PATHS[yerbaShape]} />
        </ClipPath>
      </Defs>
      <Path d={path} fill="#F6E7C8" />
      <G clipPath={`url(#vessel${id})`}>
        {waterY && <Rect x={90} y={waterY} width={80} height={100} fill={WATER_COLOR} />}
        <Path d={YERBA_PATHS[yerbaShape]} fill={yerbaColor} />
        <G clipPath={`url(#yerba${id})`} strokeWidth={2.2} strokeLinecap="round">
          <Path d={LEAF_FLECK_PATH} stroke="#4F7326" />
          <Path d={STEM_FLECK_PATH} stroke="#DCE3A2" />
        </G>
      </G>
      <Path d={path} fill="none" stroke={wallColor} strokeWidth={9} />
      {children}
      <Rim radius={mouthRadius} />
    </G>
  );
}

/** The vessel for `preparation`, ready to drink, in a 200 × 200 box. */
export function Vessel({ preparation, transform }) {
  const id = useId();
  const { path, mouthRadius, wallColor, yerbaColor } = VESSELS[preparation];
  return (
    <G transform={transform}>
      <Defs>
        <ClipPath id={`vessel${id}`}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <Ellipse cx={102} cy={182} rx={46} ry={6} opacity={0.18} />
      <Bombilla transform="translate(100 156) rotate(14)" />
      <Path
        d={`M${100 - mouthRadius} 66C${106 - mouthRadius} 40 100 38 114 66Z`}
        fill={yerbaColor}
      />
      <Path d={path} fill={wallColor} />
      <G clipPath={`url(#vessel${id})`}>
        <Path d="M120 60C112 110 146 150 84 186H170V60Z" opacity={0.16} />
        <Path
          d="M40 130Q100 156 160 130M40 140Q100 166 160 140"
          fill="none"
          stroke="#F6DDB0"
          strokeWidth={2}
          strokeDasharray="5 5"
        />
      </G>
      <Rim radius={mouthRadius} />
    </G>
  );
}
