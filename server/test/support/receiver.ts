import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Starts an HTTP server on loopback. A `status` of `null` never responds. */
export async function startReceiver({ status = 200, headers } = {}) {
  const server = createServer(async (request, response) => {
    const body = await json(request);
    receiver.requests.push({
      url: request.url,
      headers: request.headers,
      body,
    });
    if (receiver.status !== null) {
      response.writeHead(receiver.status, headers).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const receiver = {
    port,
    url: `http://127.0.0.1:${port}/secret-topic`,
    status,
    requests: [],
    connectionCount: 0,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  server.on('connection', () => (receiver.connectionCount += 1));
  return receiver;
}
