import { STATUS_CODES, type Server } from 'node:http';
import { WebSocketServer } from 'ws';
import { MAX_REQUEST_BYTES } from '../game/SimulatedGameServer';
import type { SampleServer } from '../SampleServer';
import type { Simulation } from '../Simulation';
import type { CompanionAccount } from './CompanionAccount';

const AUTH_PROTOCOL = 'rustplus.auth.v1';

type Handshake =
  | { status: 101; server: SampleServer; account: CompanionAccount }
  | { status: 403 | 404 | 418 | 423 | 502; server?: SampleServer };

export function evaluateHandshake(
  { accountRegistry, servers }: Simulation,
  url: string,
  [protocol, encodedToken = '']: string[],
): Handshake {
  const path = URL.parse(url, 'ws://localhost')?.pathname;
  if (path?.startsWith('/game/')) {
    return { status: 418 };
  }
  const server = servers.find(
    ({ definition }) => path === `/socket/${definition.gameServerId}`,
  );
  const token = Buffer.from(encodedToken, 'base64url').toString();
  const authentication = accountRegistry.authenticateToken(
    protocol === AUTH_PROTOCOL ? token : '',
  );
  // The service checks the token before the server ID.
  if (authentication.status !== 200) {
    return { status: authentication.status, server };
  }
  if (!server) {
    return { status: 404 };
  }
  return server.gameServer.isRunning
    ? { status: 101, server, account: authentication.account }
    : { status: 502, server };
}

export function attachCompanionSocket(
  httpServer: Server,
  simulation: Simulation,
): void {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_REQUEST_BYTES,
    handleProtocols: () => AUTH_PROTOCOL,
  });
  httpServer.on('upgrade', (request, tcpSocket, head) => {
    const protocols = request.headers['sec-websocket-protocol'] ?? '';
    const handshake = evaluateHandshake(
      simulation,
      request.url ?? '',
      protocols.split(',').map((protocol) => protocol.trim()),
    );
    const { status, server } = handshake;
    simulation.requestLog.recordRequest({
      operation: 'handshake',
      route: 'companion',
      serverKey: server?.definition.key ?? null,
      result: status === 101 ? 'ok' : String(status),
    });
    if (handshake.status !== 101) {
      tcpSocket.on('error', () => tcpSocket.destroy());
      tcpSocket.end(
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`,
        () => tcpSocket.destroy(),
      );
      return;
    }
    webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) => {
      handshake.account.addSocket(socket);
      handshake.server.gameServer.addSocket(socket, 'companion');
    });
  });
}
