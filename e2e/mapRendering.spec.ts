import { expect, test } from './support/fixtures';
import { performDrag } from './support/gestures';
import { openMap, seedMarkers, waitForCamera } from './support/maps';
import { BACKEND_HELD_SERVER } from './support/Simulator';

const MARKER_COUNT = 800;
const MAP_SIZE = 3_750;

/** Multiples of these two numbers cover a square evenly, without a lattice. */
const SEQUENCE_STEPS = { x: 0.754_877_666, y: 0.569_840_291 };

const DRAFTS = Array.from({ length: MARKER_COUNT }, (_, index) => ({
  label: `Stash ${index}`,
  x: ((index * SEQUENCE_STEPS.x) % 1) * MAP_SIZE,
  y: ((index * SEQUENCE_STEPS.y) % 1) * MAP_SIZE,
}));

/** Runs in the page. React reports each commit to its developer tools. */
function installCommitCounter() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (window.commitCount += 1),
  };
}

/** Runs in the page. */
function findOverlappingLabels(labels) {
  const boxes = labels.map((label) => label.getBoundingClientRect());
  return labels
    .filter((_, index) =>
      boxes
        .slice(0, index)
        .some(
          (other) =>
            boxes[index].left < other.right &&
            other.left < boxes[index].right &&
            boxes[index].top < other.bottom &&
            other.top < boxes[index].bottom,
        ),
    )
    .map((label) => label.textContent);
}

/** Calls `check` at each zoom level, from the whole map to the closest. */
async function visitZoomLevels(app, check) {
  for (const direction of ['out', 'out', 'in', 'in', 'in', 'in', 'in']) {
    await app.pressButton(`Zoom ${direction}`);
    await waitForCamera(app);
    await check();
  }
}

async function openMapWithMarkers(app) {
  await app.signIn();
  await app.pairServer(BACKEND_HELD_SERVER);
  await app.expectState('Live');
  // Each finished upload would render the Map again.
  await app.page.route('**/markers', () => {});
  await seedMarkers(app, DRAFTS);
  await openMap(app, BACKEND_HELD_SERVER);
}

test.describe(`with ${MARKER_COUNT} markers`, () => {
  test('a pan causes no React render per frame', async ({ app }) => {
    const initScript = await app.page.addInitScript(installCommitCounter);
    await app.launch();
    await initScript.dispose();
    await openMapWithMarkers(app);
    const stepCount = 100;
    const getCommitCount = () => app.page.evaluate(() => window.commitCount);
    // Stops the polls, whose renders would depend on how long the pan takes.
    await app.updatePhone({ hasNetwork: false });
    await app.expectState('Offline');
    const initialCount = await getCommitCount();

    await performDrag(app.page, { x: 30, y: 300 }, { x: 300 }, { stepCount });

    await expect(app.getButton('You')).not.toBeInViewport();
    const commitCount = (await getCommitCount()) - initialCount;
    expect(commitCount).toBeGreaterThan(0);
    expect(commitCount).toBeLessThan(stepCount / 5);
  });

  test('no two labels overlap', async ({ app }) => {
    await openMapWithMarkers(app);
    const labels = app.frame.getByTestId('mapLabel');

    await visitZoomLevels(app, () =>
      expect.poll(() => labels.evaluateAll(findOverlappingLabels)).toEqual([]),
    );

    expect(await labels.count()).toBeGreaterThan(5);
  });
});
