import { Timer } from '../../services/time/Timer';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { SECOND_MS } from '../../utils/durations';
import type { ServerPayloads } from '../../services/api/apiTypes';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { Scheduler } from '@breachbell/companion';

const RETRY_DELAY_MS = 10 * SECOND_MS;

type SquadChange = ServerPayloads['squad']['change'];

interface Dependencies {
  scheduler: Scheduler;
  backend: BackendSocket;
}

/**
 * A request that keeps squad data equal on the phone and the backend. It runs
 * on every connect, never concurrently, and again after a failure.
 */
export class SquadTask {
  private readonly backend;
  private readonly retryTimer;
  private readonly sendRequest;

  constructor(
    { scheduler, backend }: Dependencies,
    sendRequest: () => Promise<void>,
  ) {
    this.backend = backend;
    this.retryTimer = new Timer(scheduler);
    this.sendRequest = coalesceCalls(sendRequest);
  }

  /** Also runs the task whenever the backend announces one of `changes`. */
  start(...changes: SquadChange[]): void {
    const { socket } = this.backend;
    socket.on('connect', () => this.run());
    socket.on('disconnect', () => this.retryTimer.cancel());
    socket.on('squad', ({ change }) => changes.includes(change) && this.run());
  }

  /** Never rejects. */
  async run(): Promise<void> {
    this.retryTimer.cancel();
    try {
      await this.sendRequest();
    } catch {
      if (this.backend.status === 'connected') {
        this.retryTimer.start(RETRY_DELAY_MS, () => this.run());
      }
    }
  }
}
