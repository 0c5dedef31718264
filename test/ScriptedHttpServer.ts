import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** `route` is like "PUT /servers/:serverId". Returns its parameters or null. */
function matchRoute(route, { method, path }) {
  const pattern = route.replace(/:(\w+)/g, '(?<$1>[^/]+)');
  const [pathname] = path.split('?');
  const match = new RegExp(`^${pattern}$`).exec(`${method} ${pathname}`);
  return match && { ...match.groups };
}

/**
 * A JSON server on loopback that records its requests. A subclass defines
 * `routes`, whose handlers return the response body, or nothing for status 204.
 */
export class ScriptedHttpServer {
  /** While `false`, each request is recorded and its connection is reset. */
  isReachable = true;
  requests = [];
  heldRequestCount = 0;
  overrides = new Map();
  holds = new Map();
  httpServer = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  constructor(scheduler) {
    this.scheduler = scheduler;
    // Closing an idle connection could reset a request that is reusing it.
    this.httpServer.keepAliveTimeout = 0;
  }

  async listen() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.httpServer.address().port}`;
  }

  async close() {
    const closed = once(this.httpServer.close(), 'close');
    this.httpServer.closeAllConnections();
    await closed;
  }

  getRequests(route) {
    return this.requests.filter((request) => matchRoute(route, request));
  }

  /** Answers with `{status, body, headers}` until the result is called. */
  overrideRoute(route, response) {
    this.overrides.set(route, response);
    return () => this.overrides.delete(route);
  }

  /** Leaves requests unprocessed until the result is called. */
  holdRoute(route) {
    const callbacks = [];
    this.holds.set(route, callbacks);
    return () => {
      this.holds.delete(route);
      this.heldRequestCount -= callbacks.length;
      callbacks.forEach((resumeRequest) => resumeRequest());
    };
  }

  async handleRequest(message, response) {
    const bodyText = await text(message);
    const request = {
      method: message.method,
      path: message.url,
      headers: message.headers,
      body: bodyText ? JSON.parse(bodyText) : undefined,
      receivedAt: this.scheduler.getTime(),
    };
    this.requests.push(request);
    const route = Object.keys(this.routes).find((candidate) =>
      matchRoute(candidate, request),
    );
    if (this.holds.has(route)) {
      this.heldRequestCount += 1;
      await new Promise((resolve) => this.holds.get(route).push(resolve));
    }
    if (!this.isReachable) {
      response.destroy();
      return;
    }
    const { status, body, headers } =
      this.overrides.get(route) ?? (await this.createResponse(route, request));
    response.writeHead(status, {
      'Content-Type': 'application/json; charset=utf-8',
      Date: new Date(this.scheduler.getTime()).toUTCString(),
      ...headers,
    });
    response.end(JSON.stringify(body));
  }

  async createResponse(route, request) {
    const parameters = matchRoute(route, request);
    const body = await this.routes[route]({ ...request, ...parameters });
    return { status: body === undefined ? 204 : 200, body };
  }
}
