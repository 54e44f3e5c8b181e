export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 4;

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Translates by `offset`, no further than where the content's edge meets that of `viewport`. */
export function translateZoom({ scale, x, y }, offset, viewport) {
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` in position. */
export function scaleZoom(zoom, factor, focalPoint, viewport) {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const offsetRatio = 1 - scale / zoom.scale;
  const offset = {
    x: (focalPoint.x - viewport.width / 2 - zoom.x) * offsetRatio,
    y: (focalPoint.y - viewport.height / 2 - zoom.y) * offsetRatio,
  };
  return translateZoom({ ...zoom, scale }, offset, viewport);
}
