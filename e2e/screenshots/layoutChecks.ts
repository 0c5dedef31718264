// These functions run in the page.

/** Approximates the phone's text size setting, which a browser does not have. */
export function setTextScale(scale) {
  for (const element of document.querySelectorAll('[dir=auto], input')) {
    element.style.zoom = '';
    const { fontFamily, fontSize } = getComputedStyle(element);
    const isFixedSize =
      fontFamily === 'Ionicons' ||
      element.closest('[aria-hidden=true], [role=tablist]');
    const maxScale = parseFloat(fontSize) >= 26 ? 1.3 : scale;
    if (!isFixedSize && scale !== 1) {
      element.style.zoom = Math.min(scale, maxScale);
    }
  }
}

/** Resolves when fonts and images have loaded and no element moves any more. */
export async function waitForStableLayout() {
  const REQUIRED_FRAME_COUNT = 6;
  // A spinner never stops.
  const MAX_FRAME_COUNT = 60;
  const serializeLayout = () =>
    [...document.querySelectorAll('div')]
      .map((element) => JSON.stringify(element.getBoundingClientRect()))
      .join();

  await document.fonts.ready;
  await Promise.allSettled([...document.images].map((image) => image.decode()));
  let previousLayout = null;
  let stableFrameCount = 0;
  for (let index = 0; index < MAX_FRAME_COUNT; index += 1) {
    await new Promise(requestAnimationFrame);
    const layout = serializeLayout();
    stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
    if (stableFrameCount === REQUIRED_FRAME_COUNT) {
      return;
    }
    previousLayout = layout;
  }
}

/** Lists the controls that have no accessible name or are under 44 pt. */
export function findInaccessibleControls() {
  const controls = document.querySelectorAll(
    '[role=button], [role=switch], [role=radio], [role=tab], input, textarea',
  );
  return [...controls].flatMap((control) => {
    const name = control.ariaLabel || control.textContent.trim();
    const { offsetWidth, offsetHeight } = control;
    const isAccessible = name && Math.min(offsetWidth, offsetHeight) >= 44;
    return isAccessible || !control.checkVisibility()
      ? []
      : [`"${name}" is ${offsetWidth} x ${offsetHeight}`];
  });
}
