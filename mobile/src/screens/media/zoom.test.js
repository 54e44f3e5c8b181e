import { INITIAL_ZOOM, scaleZoom, translateZoom } from './zoom';

const VIEWPORT = { width: 400, height: 800 };

it('keeps the focal point in position', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 200 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

it.each([
  [10, 4],
  [0.2, 1],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a translation at the edge of the viewport', () => {
  const zoom = translateZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -400 });
});
