import { setTimeout as delay } from 'node:timers/promises';

const STEP_COUNT = 10;
// A finger that rests this long before it lifts has no velocity, so nothing flings. Chromium uses
// a tap during a fling to stop it, and sends no click.
const REST_DURATION_MS = 200;

function interpolatePoint({ from, to }, progress) {
  return { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress };
}

/**
 * Moves one finger along each of `paths` at the same time. A path's `from` and `to` are fractions
 * of the element's box. Playwright's own touch API has only taps.
 */
async function moveFingers(locator, paths, { restDurationMs = 0 } = {}) {
  // A trial tap waits until the element is visible, stable and not covered.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const getTouchPoints = progress =>
    paths.map((fingerPath, id) => {
      const { x, y } = interpolatePoint(fingerPath, progress);
      return { id, x: box.x + x * box.width, y: box.y + y * box.height };
    });

  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', getTouchPoints(0));
  for (let step = 1; step <= STEP_COUNT; step++) {
    await dispatchTouch('touchMove', getTouchPoints(step / STEP_COUNT));
  }
  await delay(restDurationMs);
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

function createHorizontalPath(fromX, toX) {
  return { from: { x: fromX, y: 0.5 }, to: { x: toX, y: 0.5 } };
}

export function pinchIn(locator) {
  return moveFingers(locator, [createHorizontalPath(0.2, 0.45), createHorizontalPath(0.8, 0.55)]);
}

export function pinchOut(locator) {
  return moveFingers(locator, [createHorizontalPath(0.45, 0.2), createHorizontalPath(0.55, 0.8)]);
}

export function swipeLeft(locator) {
  return moveFingers(locator, [createHorizontalPath(0.85, 0.15)]);
}

export function swipeRight(locator) {
  return moveFingers(locator, [createHorizontalPath(0.15, 0.85)]);
}

/** `fromX` and `toX` are fractions of the element's width. */
export function dragHorizontally(locator, fromX, toX) {
  return moveFingers(locator, [createHorizontalPath(fromX, toX)], {
    restDurationMs: REST_DURATION_MS,
  });
}

export function dragDown(locator) {
  const fingerPath = { from: { x: 0.5, y: 0.15 }, to: { x: 0.5, y: 0.85 } };
  return moveFingers(locator, [fingerPath], { restDurationMs: REST_DURATION_MS });
}
