import {
  GameSession,
  parseNotification,
  timerScheduler,
} from '@breachbell/companion';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import {
  RELAXED_HISTORY_RATE_LIMIT,
  startSimulator,
} from '../../dev/simulator';

const RETURN_URL = '/app?returnUrl=rust-plus://rust-auth-session';
const CHANNEL_IDS = { 1001: 'pairing', 1003: 'player', 1004: 'alarm' };

export const STEAM_ID = '76561198000000042';

export function getProtocols(token) {
  return ['rustplus.auth.v1', Buffer.from(token).toString('base64url')];
}

export async function startTestSimulator(options) {
  const { url, stop } = await startSimulator({
    historyRateLimit: RELAXED_HISTORY_RATE_LIMIT,
    ...options,
  });
  onTestFinished(stop);
  return {
    url,
    getJson: async (path) => (await fetch(url + path)).json(),
    post: (path, body = {}) =>
      fetch(url + path, { method: 'POST', body: JSON.stringify(body) }),
  };
}

/** Returns the response of the login's last step. */
export async function followLogin({ url }, headers, returnUrl = RETURN_URL) {
  const playerPage = await fetch(`${url}/login`, {
    method: 'POST',
    body: new URLSearchParams({ returnUrl, __RequestVerificationToken: 'a' }),
  });
  const { search } = new URL(playerPage.url);
  let location = `/signin-steam${search}&steamId=${STEAM_ID}`;
  let response;
  while (location?.startsWith('/')) {
    response = await fetch(url + location, { headers, redirect: 'manual' });
    location = response.headers.get('Location');
  }
  return response;
}

export async function signIn(simulator) {
  const response = await followLogin(simulator, { 'User-Agent': 'Android' });
  return new URL(response.headers.get('Location')).searchParams.get('token');
}

/** Returns the parsed history, newest first. */
export async function readHistory(simulator, token) {
  const response = await simulator.post('/api/history/read', {
    AuthToken: token,
  });
  return (await response.json()).map(({ channel, title, body, data }) =>
    parseNotification({
      channelId: CHANNEL_IDS[channel],
      title,
      message: body,
      body: data,
    }),
  );
}

function createSocketFactory(url, protocols) {
  return ({ onOpen, onFrame, onClose }) => {
    const socket = new WebSocket(url, protocols);
    socket.on('open', onOpen);
    socket.on('message', onFrame);
    socket.on('error', () => onClose(null));
    socket.on('close', () => onClose(null));
    socket.on('unexpected-response', (_, { statusCode }) =>
      onClose(statusCode),
    );
    return {
      send: (frame) => socket.send(frame),
      close: () => socket.terminate(),
    };
  };
}

/** Signs in, pairs a device, and waits until a GameSession has subscribed. */
export async function startPairedSession(serverKey, deviceKey) {
  const simulator = await startTestSimulator();
  const token = await signIn(simulator);
  const serverPath = `/control/servers/${serverKey}`;
  const devicePath = `${serverPath}/devices/${deviceKey}`;
  await simulator.post(`${devicePath}/pair`);
  const [{ pairing }] = await readHistory(simulator, token);
  const { gameServerId, ip, port } = pairing.gameServer;

  const session = new GameSession({
    createSocket: ip
      ? createSocketFactory(`ws://${ip}:${port}`)
      : createSocketFactory(
          `${simulator.url}/socket/${gameServerId}`,
          getProtocols(token),
        ),
    transport: ip ? 'direct' : 'companion',
    scheduler: timerScheduler,
    platformId: pairing.platformId,
    playerToken: pairing.playerToken,
  });
  onTestFinished(() => session.stop());
  const latest = {};
  for (const name of ['state', 'info', 'team', 'markers', 'device', 'alarm']) {
    session.on(name, (payload) => (latest[name] = payload));
  }
  session.setDevices([
    { ...pairing.device, lastValue: null, pairedAt: Date.now() },
  ]);
  session.start();
  await new Promise((resolve) => session.on('device', resolve));
  return { simulator, session, latest, serverPath, devicePath };
}
