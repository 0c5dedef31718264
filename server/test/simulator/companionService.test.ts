import { describe, expect, it } from 'vitest';
import {
  followLogin,
  getProtocols,
  readHistory,
  signIn,
  startTestSimulator,
  STEAM_ID,
} from './support';

const ALARM_PATH = '/control/servers/saltflats/devices/front-door';

describe('login', () => {
  it('redirects a phone to the app with its Steam ID and token', async () => {
    const simulator = await startTestSimulator();

    const response = await followLogin(simulator, { 'User-Agent': 'iPhone' });

    expect(response.headers.get('Location')).toContain(
      `rust-plus://rust-auth-session?steamId=${STEAM_ID}&token=`,
    );
  });

  it('posts the redirect URL to the parent of an iframe', async () => {
    const simulator = await startTestSimulator();

    const response = await followLogin(simulator, {
      'Sec-Fetch-Dest': 'iframe',
    });

    expect(await response.text()).toMatch(/token=.*parent\.postMessage/s);
  });

  it.each([
    ['a desktop browser', 'Windows', undefined],
    ['a third-party return URL', 'Android', 'https://example.com/'],
  ])('gives no token to %s', async (_, userAgent, returnUrl) => {
    const simulator = await startTestSimulator();

    const response = await followLogin(
      simulator,
      { 'User-Agent': userAgent },
      returnUrl,
    );

    expect(await response.text()).toContain('Not signed in');
  });
});

describe('REST endpoints', () => {
  it('returns a valid token from a registration', async () => {
    const simulator = await startTestSimulator();
    const registration = await simulator.post('/api/push/register', {
      AuthToken: await signIn(simulator),
      DeviceId: 'phone',
      PushKind: 2,
      PushToken: 'null',
    });
    const { token } = await registration.json();

    const response = await simulator.post('/api/history/read', {
      AuthToken: token,
    });

    expect(response.status).toBe(204);
  });

  it('answers 403 for an altered token', async () => {
    const simulator = await startTestSimulator();
    const body = { AuthToken: `${await signIn(simulator)}x` };

    const response = await simulator.post('/api/history/read', body);

    expect(response.status).toBe(403);
  });

  it('answers 429 with Retry-After above the history rate limit', async () => {
    const simulator = await startTestSimulator({
      historyRateLimit: { capacity: 1, refillPerSecond: 1 / 600 },
    });
    const body = { AuthToken: await signIn(simulator) };
    await simulator.post('/api/history/read', body);

    const response = await simulator.post('/api/history/read', body);

    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it.each([
    [0, 2],
    [600_000, 1],
  ])(
    'with a cooldown of %d ms lists %d of two alarms',
    async (alarmCooldownMs, expectedCount) => {
      const simulator = await startTestSimulator({ alarmCooldownMs });
      const token = await signIn(simulator);
      await simulator.post(`${ALARM_PATH}/pair`);

      await simulator.post(`${ALARM_PATH}/trigger`);
      await simulator.post(`${ALARM_PATH}/trigger`);

      const history = await readHistory(simulator, token);
      expect(
        history.filter(({ alarm }) => alarm?.title === 'Front door'),
      ).toHaveLength(expectedCount);
    },
  );

  it('lists a plugin alarm', async () => {
    const simulator = await startTestSimulator();
    const token = await signIn(simulator);

    await simulator.post('/control/servers/ironwood/plugin-alarm');

    expect(await readHistory(simulator, token)).toMatchObject([
      { alarm: { kind: 'plugin', gameServer: { name: 'Ironwood EU Main' } } },
    ]);
  });
});

describe('control API', () => {
  it.each([
    ['/socket/9d41c7aa-02be-4f6c-8a35-e1b7f09c5d28?v=1', 101],
    ['/socket/unknown', 404],
    ['/game/127.0.0.1/28082', 418],
  ])('reports the handshake status of %s as %d', async (path, status) => {
    const simulator = await startTestSimulator();

    const response = await simulator.post('/control/handshake-status', {
      url: simulator.url + path,
      protocols: getProtocols(await signIn(simulator)),
    });

    expect(await response.json()).toEqual({ status });
  });

  it('restores a destroyed device on reset', async () => {
    const simulator = await startTestSimulator();
    await simulator.post(`${ALARM_PATH}/destroy`);

    await simulator.post('/control/reset');

    const { servers } = await simulator.getJson('/control/state');
    expect(servers[1].devices[0].isDestroyed).toBe(false);
  });

  it('names an invalid option', async () => {
    const simulator = await startTestSimulator();

    const response = await simulator.post(`${ALARM_PATH}/trigger`, {
      ageMs: -1,
    });

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('ageMs');
  });
});
