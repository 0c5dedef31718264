import type { Server, Socket } from 'node:net';

/**
 * Returns a live set of the server's open sockets. Node's own
 * `closeAllConnections` omits those that were upgraded to WebSocket.
 */
export function trackSockets(server: Server): ReadonlySet<Socket> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  return sockets;
}
