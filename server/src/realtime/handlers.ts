import { authenticateSession } from '../accounts/queries';
import { getClientAddress } from '../limits/clientAddress';
import { consumeRateLimit } from '../limits/rateLimiters';
import { reportError } from '../reportError';
import { registerClientEvents } from './clientEvents';
import { listLocalSockets } from './phones';
import type { PhoneSocket } from './types';
import type { Services } from '../services';

const MAX_SOCKETS_PER_ACCOUNT = 10;

async function authenticateSocket(
  { config, db, rateLimiters }: Services,
  socket: PhoneSocket,
): Promise<void> {
  const address = getClientAddress(socket.request, config.TRUSTED_PROXY_COUNT);
  await consumeRateLimit(rateLimiters.addressRequests, address);
  const accountId = await authenticateSession(db, socket.handshake.auth.token);
  socket.data = { accountId, isSuperseded: false };
}

function handleConnection(services: Services, socket: PhoneSocket): void {
  const { io, logger, heldConnections, eventDelivery, watches } = services;
  const { accountId } = socket.data;
  void socket.join(accountId);
  // Rejecting the newest socket would let half-open ones block the phone.
  listLocalSockets(io, accountId)
    .slice(0, -MAX_SOCKETS_PER_ACCOUNT)
    .forEach((oldSocket) => oldSocket.disconnect(true));

  registerClientEvents(services, socket);
  socket.on('disconnect', () => watches.removeSocket(socket));

  io.serverSideEmit('phonesConnected', [accountId]);
  heldConnections.sendSnapshots(accountId);
  eventDelivery
    .sendPendingEvents([accountId])
    .catch((error) => logger.error({ error }, 'Event replay failed'));
}

export function registerSocketHandlers(services: Services): void {
  const { io, logger, heldConnections } = services;

  io.use((socket, next) => {
    authenticateSocket(services, socket).then(
      () => next(),
      (error) => {
        const { message, details } = reportError(error, logger);
        next(Object.assign(new Error(message), { data: details }));
      },
    );
  });

  io.on('connection', (socket) => handleConnection(services, socket));

  io.on('phonesConnected', (accountIds) => {
    for (const accountId of accountIds) {
      for (const socket of listLocalSockets(io, accountId)) {
        socket.data.isSuperseded = true;
      }
      heldConnections.sendSnapshots(accountId);
    }
  });
}
