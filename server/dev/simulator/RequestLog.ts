import type { SocketRoute } from './game/SimulatedGameServer';

const MAX_ENTRY_COUNT = 10_000;

interface LoggedRequest {
  /** A game operation, `handshake`, or a REST path. */
  operation: string;
  route: SocketRoute | 'rest';
  serverKey: string | null;
  /** `ok`, an HTTP status, or the game's error code. */
  result: string;
}

export class RequestLog {
  private entries: (LoggedRequest & { receivedAt: number })[] = [];
  private counts: Record<string, number> = {};

  recordRequest(request: LoggedRequest): void {
    this.counts[request.operation] = (this.counts[request.operation] ?? 0) + 1;
    this.entries.push({ ...request, receivedAt: Date.now() });
    if (this.entries.length > MAX_ENTRY_COUNT) {
      this.entries.shift();
    }
  }

  getReport() {
    return { counts: this.counts, requests: this.entries };
  }

  clear(): void {
    this.entries = [];
    this.counts = {};
  }
}
