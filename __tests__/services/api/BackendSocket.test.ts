import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import {
  createPairedApp,
  createSignedInApp,
} from '../../../test/createTestApp';
import { getIntervalSeconds } from '../../../test/getIntervalSeconds';

it('retries after 2, 4, 8, 16 and then every 30 s', async () => {
  const { backend, advanceTime } = await createSignedInApp();

  backend.setReachable(false);
  await advanceTime(2 * MINUTE_MS);

  expect(getIntervalSeconds(backend.handshakes)).toEqual([
    2, 4, 8, 16, 30, 30, 30,
  ]);
});

it('abandons an attempt after 8 s', async () => {
  const { stores, scheduler } = await createSignedInApp();
  stores.backend.connect();

  // Unlike `advanceTime` of the app, this lets no response arrive.
  await scheduler.advanceTime(8 * SECOND_MS);

  expect(stores.backend.status).toBe('unreachable');
});

it('starts the backoff again after a connection', async () => {
  const { backend, advanceTime } = await createSignedInApp();
  backend.setReachable(false);
  await advanceTime(6 * SECOND_MS);
  backend.setReachable(true);
  await advanceTime(8 * SECOND_MS);

  backend.setReachable(false);
  await advanceTime(2 * SECOND_MS);

  expect(getIntervalSeconds(backend.handshakes)).toEqual([2, 4, 8, 2]);
});

it.each([
  ['while the backend pings', () => {}, 1],
  [
    'without a network',
    ({ phone }) => phone.updateSettings({ hasNetwork: false }),
    1,
  ],
  ['after a rejected token', ({ backend }) => backend.deleteAccount(), 2],
])('makes no further attempt %s', async (_, changeState, expectedCount) => {
  const testApp = await createSignedInApp();

  changeState(testApp);
  await testApp.advanceTime(5 * MINUTE_MS);

  expect(testApp.backend.handshakes).toHaveLength(expectedCount);
});

describe('a half-open socket', () => {
  async function createHalfOpenApp(options) {
    const testApp = await createPairedApp(options);
    testApp.backend.makeSocketsHalfOpen();
    testApp.game.triggerAlarm(testApp.device.entityId);
    return testApp;
  }

  it('is replaced after 65 s, and the pending alarm starts playback', async () => {
    const { phone, advanceTime } = await createHalfOpenApp();

    await advanceTime(65 * SECOND_MS - 1);
    expect(phone.output.playback).toBeNull();

    await advanceTime(1);
    expect(phone.output.playback).not.toBeNull();
  });

  it("is replaced after the handshake's ping interval and timeout", async () => {
    const { backend, stores, advanceTime, waitUntilIdle } =
      await createSignedInApp();
    backend.io.engine.opts.pingInterval = 100 * SECOND_MS;
    stores.backend.connect();
    await waitUntilIdle();
    backend.makeSocketsHalfOpen();

    await advanceTime(120 * SECOND_MS);

    expect(getIntervalSeconds(backend.handshakes)).toEqual([0, 120]);
  });

  it('is replaced at once when the default network changes', async () => {
    const networkMonitor = { onChange: jest.fn((listener) => listener(true)) };
    const { phone, waitUntilIdle } = await createHalfOpenApp({
      services: { networkMonitor },
    });
    const [reportNetwork] = networkMonitor.onChange.mock.lastCall;

    reportNetwork(true);
    await waitUntilIdle();

    expect(phone.output.playback).not.toBeNull();
  });

  it('is replaced at once when an iPhone returns to the foreground', async () => {
    const { phone, waitUntilIdle } = await createHalfOpenApp({
      phone: { isIphone: true, isForeground: false },
    });

    phone.updateSettings({ isForeground: true });
    await waitUntilIdle();

    expect(phone.output.playback).not.toBeNull();
  });

  it('loses no command', async () => {
    const { stores, game, server, advanceTime } = await createHalfOpenApp();

    stores.servers.setConnectionEnabled(server.id, false);
    await advanceTime(65 * SECOND_MS);

    expect(game.sockets.size).toBe(0);
  });
});

describe('a request that times out', () => {
  it('on the socket shows a server as offline after 8 s', async () => {
    const { stores, backend, server, advanceTime, getStatus } =
      await createPairedApp();
    backend.makeSocketsHalfOpen();

    stores.connections.subscribeToTopics(server.id, ['markers']);
    await advanceTime(8 * SECOND_MS);

    expect(getStatus()).toMatchObject({
      state: 'offline',
      reason: 'backendUnreachable',
    });
  });

  it('over HTTP shows a server as offline', async () => {
    const { stores, server, waitUntilIdle, getStatus } =
      await createPairedApp();
    jest
      .spyOn(XMLHttpRequest.prototype, 'send')
      .mockImplementationOnce(function () {
        this.ontimeout();
      });

    stores.servers.uploadServer(server.id);
    await waitUntilIdle();

    expect(getStatus()).toMatchObject({
      state: 'offline',
      reason: 'backendUnreachable',
    });
  });
});
