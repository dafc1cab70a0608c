import { IDENTITY_ZOOM, panZoom, scaleZoom } from './zoomTransform';

const VIEWPORT = { width: 400, height: 800 };

it('keeps the content under the focal point in position', () => {
  expect(scaleZoom(IDENTITY_ZOOM, 2, { x: 300, y: 200 }, VIEWPORT)).toEqual({
    x: -100,
    y: 200,
    scale: 2,
  });
});

it.each([
  [100, 5],
  [0.1, 1],
])('limits a factor of %d to a scale of %d', (factor, expected) => {
  expect(scaleZoom(IDENTITY_ZOOM, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expected);
});

it('stops a pan at the content’s edge', () => {
  expect(panZoom({ x: 0, y: 0, scale: 2 }, { x: 900, y: -50 }, VIEWPORT)).toEqual({
    x: 200,
    y: -50,
    scale: 2,
  });
});
