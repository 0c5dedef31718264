import type { GameConnection } from './GameConnection';
import type { PollingTopic } from '../gameData';
import type { AppResponse } from '../generated/companion';
import type { CancelTimer } from '../Scheduler';

const LIVENESS_INTERVAL_MS = 60_000;

// The official app's intervals.
const POLL_DEFINITIONS = [
  { operationName: 'getInfo', topic: 'info', intervalMs: 30_000 },
  { operationName: 'getTime', topic: 'info', intervalMs: 70_000 },
  { operationName: 'getTeamInfo', topic: 'team', intervalMs: 30_000 },
  { operationName: 'getMapMarkers', topic: 'markers', intervalMs: 3_000 },
] as const;

type PollDefinition = (typeof POLL_DEFINITIONS)[number];

interface Poll {
  definition: PollDefinition;
  isPending: boolean;
  completedAt: number;
  cancelTimer: CancelTimer | null;
}

/** Outlives connections, so that reconnecting does not shorten an interval. */
export class Poller {
  private connection: GameConnection | null = null;
  private topics: readonly PollingTopic[] = [];
  private readonly polls = POLL_DEFINITIONS.map((definition): Poll => ({
    definition,
    isPending: false,
    completedAt: -Infinity,
    cancelTimer: null,
  }));

  constructor(private readonly onResponse: (response: AppResponse) => void) {}

  setConnection(connection: GameConnection): void {
    this.connection = connection;
  }

  setTopics(topics: readonly PollingTopic[]): void {
    this.topics = [...topics];
    this.schedulePolls();
  }

  /** Sends getInfo regardless of its interval, unless one is pending. */
  sendProbe(): void {
    for (const poll of this.polls) {
      if (poll.definition.operationName === 'getInfo' && !poll.isPending) {
        this.sendPoll(poll);
      }
    }
  }

  private getIntervalMs(definition: PollDefinition): number | null {
    if (this.topics.includes(definition.topic)) {
      return definition.intervalMs;
    }
    return definition.operationName === 'getInfo' ? LIVENESS_INTERVAL_MS : null;
  }

  private schedulePolls(): void {
    this.polls.forEach((poll) => this.schedulePoll(poll));
  }

  private schedulePoll(poll: Poll): void {
    poll.cancelTimer?.();
    const { connection } = this;
    const intervalMs = this.getIntervalMs(poll.definition);
    if (!connection?.isLive || poll.isPending || intervalMs === null) {
      return;
    }
    // The system clock can move backward.
    const currentTime = connection.getTime();
    poll.completedAt = Math.min(poll.completedAt, currentTime);
    const delayMs = poll.completedAt + intervalMs - currentTime;
    if (delayMs <= 0) {
      this.sendPoll(poll);
    } else {
      poll.cancelTimer = connection.scheduleTimer(delayMs, () =>
        this.sendPoll(poll),
      );
    }
  }

  private sendPoll(poll: Poll): void {
    const { connection } = this;
    const { operationName } = poll.definition;
    const priority = operationName === 'getInfo' ? 'liveness' : 'background';
    poll.cancelTimer?.();
    poll.isPending = true;
    connection?.sendRequest({ [operationName]: {} }, priority, (response) => {
      poll.isPending = false;
      poll.completedAt = connection.getTime();
      this.onResponse(response);
      this.schedulePolls();
    });
  }
}
