// Touch gestures over the DevTools protocol. A point is `{ x, y }` in the viewport.

const DEFAULT_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 800;
/** A finger that is stationary for this long has no release velocity. */
const RELEASE_DELAY_MS = 150;

async function runGesture(page, performTouches) {
  const session = await page.context().newCDPSession(page);
  await performTouches((type, touchPoints = []) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints }),
  );
  await session.detach();
}

/** Uses the page's timers, which fire in order with those of the recognizers. */
function holdTouch(page, durationMs) {
  return page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    durationMs,
  );
}

/** `getPoints` maps the progress, from 0 to 1, to one point per finger. */
function moveFingers(page, getPoints, options = {}) {
  const { stepCount = DEFAULT_STEP_COUNT, hasMomentum = false } = options;
  return runGesture(page, async (sendTouch) => {
    await sendTouch('touchStart', getPoints(0));
    for (let step = 1; step <= stepCount; step += 1) {
      await sendTouch('touchMove', getPoints(step / stepCount));
    }
    if (!hasMomentum) {
      await holdTouch(page, RELEASE_DELAY_MS);
      // Velocity is sampled on movement only.
      await sendTouch('touchMove', getPoints(1.001));
    }
    await sendTouch('touchEnd');
  });
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger from `start` by the offset, and stops before lifting it. */
export function performDrag(page, start, { x = 0, y = 0 }, options) {
  return moveFingers(
    page,
    (progress) => [{ x: start.x + x * progress, y: start.y + y * progress }],
    options,
  );
}

/** Like `performDrag`, but lifts the finger while it moves. */
export function performSwipe(page, start, offset) {
  return performDrag(page, start, offset, { hasMomentum: true });
}

/** Changes the horizontal distance between two fingers around `center`. */
export function performPinch(page, center, startDistance, endDistance) {
  return moveFingers(page, (progress) => {
    const distance = startDistance + (endDistance - startDistance) * progress;
    return [
      { x: center.x - distance / 2, y: center.y },
      { x: center.x + distance / 2, y: center.y },
    ];
  });
}

export function performLongPress(page, point) {
  return runGesture(page, async (sendTouch) => {
    await sendTouch('touchStart', [point]);
    await holdTouch(page, LONG_PRESS_DURATION_MS);
    await sendTouch('touchEnd');
  });
}

export function performDoubleTap(page, point) {
  // Sent together, so that a loaded machine cannot separate the two taps.
  return runGesture(page, (sendTouch) =>
    Promise.all([
      sendTouch('touchStart', [point]),
      sendTouch('touchEnd'),
      sendTouch('touchStart', [point]),
      sendTouch('touchEnd'),
    ]),
  );
}
