import { useId } from 'react';

import { useTheme } from '../../src/theme';

const TILE_SIZE = 280;
const STREET_OFFSETS = [20, 60, 100, 140, 180, 220, 260];
const PALETTES = {
  light: { block: '#EFEBDC', street: '#FFFFFF', park: '#CFE3B8' },
  dark: { block: '#161B14', street: '#262E23', park: '#22371F' },
};

/** An invented street grid that moves and scales with the map. `worldSize` is in pixels. */
export function SchematicStreets({ anchor, worldSize }) {
  const patternId = useId();
  const palette = PALETTES[useTheme().scheme];
  const scale = 0.7 * 2 ** (Math.log2(worldSize) % 1);
  return (
    <>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${anchor.left} ${anchor.top}) rotate(-14) scale(${scale})`}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={palette.block} />
        <path d="M140 180h80v80h-80ZM20 60h40v80H20Z" fill={palette.park} />
        {STREET_OFFSETS.map((offset, index) => (
          <path
            key={offset}
            d={`M${offset} 0V${TILE_SIZE}M0 ${offset}H${TILE_SIZE}`}
            stroke={palette.street}
            strokeWidth={index === 2 ? 7 : 3}
          />
        ))}
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
