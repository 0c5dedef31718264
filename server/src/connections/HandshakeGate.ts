// Below the 8 s after which the app abandons a handshake.
const MAX_WAIT_MS = 5_000;

/**
 * Delays the handshakes of phones during a takeover. A phone's alarms are
 * stored until it connects, but those of an unopened game connection are lost,
 * so the game connections get the CPU first.
 */
export class HandshakeGate {
  private takeover: Promise<unknown> = Promise.resolve();

  closeDuring(takeover: Promise<unknown>): void {
    this.takeover = Promise.race([
      Promise.allSettled([takeover]),
      new Promise((resolve) => setTimeout(resolve, MAX_WAIT_MS).unref()),
    ]);
  }

  async waitUntilOpen(): Promise<void> {
    await this.takeover;
  }
}
