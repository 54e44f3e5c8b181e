import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path, Rect, Text } from 'react-native-svg';

import { addOpacity, artColors, fontFamilies, radii } from '../../theme';
import { LEAF_PATH } from '../art/Sprig';

const SIDE_PATH = 'M78 20L84 9L91 22V118L78 122Z';
const TOP_PATH = 'M10 20L17 9H84L78 20Z';
const OUTLINE_PATH = 'M10 20L17 9H84L91 22V118L78 122H10Z';
const PATTERN_PATHS = [
  'M10 96h68v12H10ZM10 24h68v5H10Z',
  'M10 122V100Q27 88 44 100T78 100V122Z',
  'M33 20h22v102H33Z',
  'M10 122V92L78 70V122Z',
  'M10 92l34 14 34-14v13l-34 14-34-14Z',
  'M10 20h68v38H10Z',
  'M18 20h8v102h-8ZM62 20h8v102h-8Z',
  'M14 122a30 30 0 0 1 60 0Z',
];
const MAX_LINE_LENGTH = 9;
const MAX_FONT_SIZE = 13;
// A font size of this value divided by a line's length makes the line fill the label.
const LABEL_FIT = 92;

/** Splits a long name into two lines, at the space nearest its middle. */
function wrapName(name) {
  const spaceIndexes = [...name.matchAll(/ /g)].map((match) => match.index);
  if (name.length <= MAX_LINE_LENGTH || spaceIndexes.length === 0) return [name];
  const measureOffset = (index) => Math.abs(index - name.length / 2);
  const [splitIndex] = spaceIndexes.sort(
    (first, second) => measureOffset(first) - measureOffset(second),
  );
  return [name.slice(0, splitIndex), name.slice(splitIndex + 1)];
}

/** @param {{variant: {brand: import('../../api/schema').BrandSummary, sortIndex?: number}, height: number}} props */
export const Pack = memo(function Pack({ variant: { brand, sortIndex = 0 }, height }) {
  const [baseColor, accentColor] = brand.colors;
  const lines = wrapName(brand.name);
  const longestLineLength = Math.max(...lines.map((line) => line.length));
  const fontSize = Math.min(MAX_FONT_SIZE - 2 * (lines.length - 1), LABEL_FIT / longestLineLength);
  const leafY = lines.length === 1 ? 57 : 54;

  return (
    <Svg aria-hidden width={(height * 100) / 128} height={height} viewBox="0 0 100 128">
      <Ellipse cx={52} cy={123} rx={44} ry={4} opacity={0.14} />
      <Path d={OUTLINE_PATH} fill={baseColor} />
      <Path d={SIDE_PATH} opacity={0.28} />
      <Path d={TOP_PATH} fill="#FFF" opacity={0.22} />
      <Rect x={17} y={3} width={67} height={6.5} rx={1} fill={accentColor} />
      <Path d={PATTERN_PATHS[sortIndex % PATTERN_PATHS.length]} fill={accentColor} />
      <Rect
        x={14}
        y={39}
        width={60}
        height={46}
        rx={sortIndex % 2 === 0 ? 20 : 6}
        fill={artColors.paper}
      />
      <Path
        d={LEAF_PATH}
        transform={`translate(44 ${leafY}) rotate(-34) scale(0.21)`}
        fill="#3F7D3A"
      />
      <Path
        d={LEAF_PATH}
        transform={`translate(44 ${leafY}) rotate(34) scale(0.21)`}
        fill="#6FA043"
      />
      {lines.map((line, index) => (
        <Text
          key={index}
          x={44}
          y={leafY + 1 + fontSize * (index + 1)}
          textAnchor="middle"
          fontFamily={fontFamilies.display}
          fontSize={fontSize}
          fill={artColors.ink}
        >
          {line}
        </Text>
      ))}
    </Svg>
  );
});

/** A pack on a tile in its brand's color. */
export function PackTile({ variant, height = 56, width = height }) {
  const backgroundColor = addOpacity(variant.brand.colors[0], 0.16);
  return (
    <View style={[styles.tile, { width, height, backgroundColor }]}>
      <Pack variant={variant} height={height * 0.84} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
