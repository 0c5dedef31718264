import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { listenOnPort } from '../../src/utils/listenOnPort';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards to `targetUrl`, and injects network faults. */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const socketPairs = new Set();
  let isAccepting = true;

  function destroyPair(pair) {
    pair.client.destroy();
    pair.upstream.destroy();
    socketPairs.delete(pair);
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (!isAccepting) {
      client.destroy();
      return;
    }
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || DEFAULT_POSTGRES_PORT),
      noDelay: true,
    });
    const pair = { client, upstream };
    socketPairs.add(pair);
    for (const socket of [client, upstream]) {
      socket.on('error', () => destroyPair(pair));
      socket.on('close', () => destroyPair(pair));
    }
    client.pipe(upstream).pipe(client);
  });

  function cutConnections() {
    isAccepting = false;
    socketPairs.forEach(destroyPair);
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${await listenOnPort(server, '127.0.0.1', 0)}`;
  onTestFinished(() => {
    cutConnections();
    server.close();
  });
  return {
    url: url.href,
    cutConnections,
    acceptConnections() {
      isAccepting = true;
    },
    /** Open connections stay open, but the target's data no longer arrives. */
    discardResponses() {
      socketPairs.forEach(({ upstream }) => upstream.unpipe().resume());
    },
  };
}
