export const AXIS_NAMES = ['smoothness', 'bitterness', 'intensity', 'value'];
export const RATING_VALUES = [1, 2, 3, 4, 5];
export const MAX_RATING = 5;
export const MIN_REVIEW_COUNT = 3;

const NOTABLE_DIFFERENCE = 0.5;
const LARGE_DIFFERENCE = 1.5;

/** The axes on which `axes` exceeds `otherAxes` by 0.5 or more. */
export function findLeadingAxes(axes, otherAxes) {
  return AXIS_NAMES.flatMap((name) => {
    // Rounded, because 4.1 - 3.6 is below 0.5 in floating point.
    const difference = Math.round((axes[name] - otherAxes[name]) * 10) / 10;
    return difference >= NOTABLE_DIFFERENCE
      ? [{ name, isLarge: difference >= LARGE_DIFFERENCE }]
      : [];
  });
}
