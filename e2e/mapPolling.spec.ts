import { expect, test } from './support/fixtures';
import { openMap, setUpMap } from './support/maps';
import { GAME_SERVERS } from './support/Simulator';

const MARKER_INTERVAL_MS = 3_000;
const OFFICIAL_INTERVALS_MS = {
  getMapMarkers: MARKER_INTERVAL_MS,
  getTeamInfo: 30_000,
  getTime: 70_000,
};
/** Timers and `Date.now` round differently. */
const ROUNDING_TOLERANCE_MS = 5;

async function getRequestTimes(simulator, operationName) {
  const { requests } = await simulator.readControl('requests');
  return requests
    .filter(({ operation }) => operation === operationName)
    .map(({ receivedAt }) => receivedAt);
}

async function waitForMarkerPolls(simulator, pollCount) {
  await expect
    .poll(
      async () => (await getRequestTimes(simulator, 'getMapMarkers')).length,
    )
    .toBeGreaterThanOrEqual(pollCount);
}

/** Waits for a history read that shows that two marker polls were due. */
async function waitForTwoIntervals(simulator) {
  const endTime = Date.now() + 2 * MARKER_INTERVAL_MS;
  await expect
    .poll(async () => {
      const { requests } = await simulator.readControl('requests');
      return requests.at(-1).receivedAt;
    })
    .toBeGreaterThan(endTime);
}

async function expectNoFurtherMarkerPolls(simulator) {
  const countPolls = async () =>
    (await getRequestTimes(simulator, 'getMapMarkers')).length;
  const initialCount = await countPolls();
  await waitForTwoIntervals(simulator);
  // One request may already have been in transit.
  expect(await countPolls()).toBeLessThanOrEqual(initialCount + 1);
}

for (const server of GAME_SERVERS) {
  test.describe(`on a ${server.holder}-held connection`, () => {
    test('switching screens polls no faster than the official app', async ({
      app,
      simulator,
    }) => {
      await setUpMap(app, server);

      for (let index = 0; index < 2; index += 1) {
        await app.goBack(2);
        await openMap(app, server);
      }
      await waitForMarkerPolls(simulator, 3);

      for (const [name, intervalMs] of Object.entries(OFFICIAL_INTERVALS_MS)) {
        const times = await getRequestTimes(simulator, name);
        const gaps = times.slice(1).map((time, index) => time - times[index]);
        expect(Math.min(...gaps), name).toBeGreaterThan(
          intervalMs - ROUNDING_TOLERANCE_MS,
        );
      }
    });

    test('the Servers screen polls neither the team nor the markers', async ({
      app,
      simulator,
    }) => {
      await app.signIn();
      await app.pairServer(server);
      await app.expectState('Live');

      await waitForTwoIntervals(simulator);

      expect(await getRequestTimes(simulator, 'getTeamInfo')).toEqual([]);
      expect(await getRequestTimes(simulator, 'getMapMarkers')).toEqual([]);
    });

    test('a Map behind another screen polls no markers', async ({
      app,
      simulator,
    }) => {
      await setUpMap(app, server);
      await waitForMarkerPolls(simulator, 1);

      await app.pressButton(/^Team/);
      await expect(app.getHeading('Team')).toBeVisible();

      await expectNoFurtherMarkerPolls(simulator);
    });
  });
}
