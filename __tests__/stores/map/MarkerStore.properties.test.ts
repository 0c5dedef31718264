import fc from 'fast-check';
import { SECOND_MS } from '../../../src/utils/durations';
import { buildDraft, createMapApp } from './support';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Stores markers without tombstones, so that a late save would be noticed. */
function recordRemoteMarkers(backend) {
  const remote = { markers: new Map(), isResponseLost: false };
  const applyChange = (change) => {
    change();
    if (remote.isResponseLost) {
      throw new Error('The response was lost');
    }
  };
  backend.routes['POST /markers'] = ({ body }) =>
    applyChange(() => remote.markers.set(body.id, body.label));
  backend.routes['DELETE /markers/:markerId'] = ({ markerId }) =>
    applyChange(() => remote.markers.delete(markerId));
  return remote;
}

function pickMarkerId({ expectedMarkers }, seed) {
  return [...expectedMarkers.keys()][seed % expectedMarkers.size] ?? null;
}

function saveMarker({ testApp, server, expectedMarkers }, markerId, seed) {
  const draft = buildDraft({ id: markerId, label: `Marker ${seed}` });
  const { id } = testApp.stores.markers.saveMarker(server, draft);
  expectedMarkers.set(id, draft.label);
}

const COMMANDS = {
  createMarker: (state, seed) => saveMarker(state, null, seed),
  editMarker: (state, seed) =>
    saveMarker(state, pickMarkerId(state, seed), seed),
  deleteMarker(state, seed) {
    const markerId = pickMarkerId(state, seed);
    if (state.expectedMarkers.delete(markerId)) {
      state.testApp.stores.markers.deleteMarkers(state.server.id, [markerId]);
    }
  },
  toggleNetwork({ testApp: { phone } }) {
    phone.updateSettings({ hasNetwork: !phone.settings.hasNetwork });
  },
  toggleResponseLoss({ remote }) {
    remote.isResponseLost = !remote.isResponseLost;
  },
  advanceTime: ({ testApp }) => testApp.advanceTime(2 * SECOND_MS),
  async restartApp(state) {
    await state.testApp.waitUntilIdle();
    state.testApp = await state.testApp.restartApp();
    await state.testApp.stores.markers.loadMarkers(state.server.id);
  },
};

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(999)),
  { minLength: 5, maxLength: 25, size: 'max' },
);

it('converges on the player’s markers after any edits, outages and restarts', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const testApp = await createMapApp();
    const { server, backend } = testApp;
    const remote = recordRemoteMarkers(backend);
    const state = { testApp, server, remote, expectedMarkers: new Map() };

    for (const [commandName, seed] of steps) {
      await COMMANDS[commandName](state, seed);
    }
    remote.isResponseLost = false;
    state.testApp.phone.updateSettings({ hasNetwork: true });
    await state.testApp.advanceTime(MAX_RETRY_DELAY_MS);

    const { markers, syncQueue } = state.testApp.stores;
    const localMarkers = new Map(
      markers.getMarkers(server.id).map(({ id, label }) => [id, label]),
    );
    expect(localMarkers).toEqual(state.expectedMarkers);
    expect(remote.markers).toEqual(state.expectedMarkers);
    expect(syncQueue.operations).toEqual([]);
  });

  await fc.assert(property, { seed: 20_270_109, numRuns: 25 });
}, 120_000);
