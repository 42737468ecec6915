import { FIT_TRANSFORM, getTopTransform, panTransform, scaleTransform } from './zoomTransform';

// A 200 × 400 page, fitted into a view in landscape.
const FRAME = { width: 800, height: 400, aspectRatio: 0.5 };
const CENTER = { x: 400, y: 200 };

test.each([
  [0.5, 1],
  [100, 5],
])('a factor of %f from fit scale gives the scale %f', (factor, scale) => {
  expect(scaleTransform(FIT_TRANSFORM, factor, CENTER, FRAME).scale).toBe(scale);
});

test('zooming at the top edge keeps that edge still', () => {
  expect(scaleTransform(FIT_TRANSFORM, 2, { x: 400, y: 0 }, FRAME).y).toBe(200);
});

test('panning stops at the page’s edge', () => {
  expect(panTransform({ scale: 2, x: 0, y: 0 }, { x: 0, y: -999 }, FRAME).y).toBe(-200);
});

test('a page narrower than the view stays centered', () => {
  expect(panTransform({ scale: 2, x: 0, y: 0 }, { x: 50, y: 0 }, FRAME).x).toBe(0);
});

test('a new page keeps the scale and starts at its top', () => {
  expect(getTopTransform({ scale: 3, x: 0, y: -400 }, FRAME)).toEqual({ scale: 3, x: 0, y: 400 });
});
