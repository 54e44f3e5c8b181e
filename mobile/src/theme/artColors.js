/** Colors of artwork, which are the same in both themes. */
export const artColors = {
  forest: '#1F4529',
  green: '#2C6238',
  leaf: '#79A650',
  sun: '#E9B756',
  paper: '#FFFBF0',
  ink: '#1C2117',
  clay: '#A8552A',
  ember: '#C8502B',
  lake: '#2F6B8F',
  violet: '#6B5B9A',
  berry: '#9E4760',
  ochre: '#85671C',
};

const ACCENT_COLORS = ['clay', 'lake', 'violet', 'green', 'berry', 'ochre'].map(
  (name) => artColors[name],
);

/** A stable color for a UUID. `artColors.paper` text reaches a contrast of 4.5 on each. */
export function getAccentColor(id) {
  const codeSum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ACCENT_COLORS[codeSum % ACCENT_COLORS.length];
}

/** Adds `opacity`, from 0 to 1, to a `#RRGGBB` color. */
export function addOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
