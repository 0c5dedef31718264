import { listRaidMembers } from '../raids/queries';
import {
  hasLocalSocket,
  isPhoneLocal,
  listLocalSockets,
} from '../realtime/phones';
import { notifyMembers } from '../squads/notices';
import { BatchQueue } from '../utils/BatchQueue';
import {
  acknowledgeEvents,
  listPendingByAccount,
  listPendingByAge,
  listPendingById,
} from './queries';
import {
  deserializeEvent,
  type EventKey,
  type EventRow,
  type StoredEvent,
} from './storedEvent';
import type { CoreServices } from '../coreServices';

// A phone's CPU can suspend before the app handles the first copy.
const RECENT_EVENT_MIN_AGE_MS = 1_000;
const RECENT_EVENT_MAX_AGE_MS = 11_000;

type Dependencies = Pick<CoreServices, 'db' | 'io' | 'logger' | 'cipher'>;

/** Emits events until their phone acknowledges them. */
export class EventDelivery {
  private readonly acknowledgementQueue: BatchQueue<EventKey>;
  /** The writes of events that a phone has already received, by event ID. */
  private readonly pendingWrites = new Map<string, Promise<unknown>>();

  constructor(private readonly dependencies: Dependencies) {
    const { io, logger } = dependencies;
    this.acknowledgementQueue = new BatchQueue(
      'acknowledgements',
      logger,
      (keys) => this.saveAcknowledgements(keys),
    );
    io.on('eventsStored', (keys) =>
      this.sendAnnouncedEvents(keys).catch((error) =>
        logger.error({ error }, 'Loading announced events failed'),
      ),
    );
  }

  /** A phone on this process does not wait for `write`, which stores `event`. */
  sendUnsavedEvent(event: StoredEvent, write: Promise<unknown>): void {
    const { eventId } = event.payload;
    if (
      hasLocalSocket(this.dependencies.io, event.accountId) &&
      !this.pendingWrites.has(eventId)
    ) {
      this.pendingWrites.set(eventId, write);
      void write.then(() => this.pendingWrites.delete(eventId));
      this.emitLocally(event);
    }
  }

  /** Sends events that this process has just stored. */
  sendNewEvents(events: StoredEvent[]): void {
    const { io } = this.dependencies;
    events
      .filter(({ payload }) => !this.pendingWrites.has(payload.eventId))
      .forEach((event) => this.emitLocally(event));
    // Other processes get only IDs, so no player token passes through NOTIFY.
    const remoteKeys = events
      .filter(({ accountId }) => !isPhoneLocal(io, accountId))
      .map(({ accountId, payload }) => ({
        accountId,
        eventId: payload.eventId,
      }));
    if (remoteKeys.length > 0) {
      io.serverSideEmit('eventsStored', remoteKeys);
    }
  }

  async sendPendingEvents(accountIds: string[]): Promise<void> {
    this.emitRows(await listPendingByAccount(this.dependencies.db, accountIds));
  }

  async resendRecentEvents(): Promise<void> {
    this.emitRows(
      await listPendingByAge(
        this.dependencies.db,
        RECENT_EVENT_MIN_AGE_MS,
        RECENT_EVENT_MAX_AGE_MS,
      ),
    );
  }

  async acknowledgeEvent(key: EventKey): Promise<void> {
    await this.pendingWrites.get(key.eventId);
    await this.acknowledgementQueue.addItem(key);
  }

  flushAcknowledgements(): Promise<void> {
    return this.acknowledgementQueue.waitUntilEmpty();
  }

  private async sendAnnouncedEvents(keys: EventKey[]): Promise<void> {
    const { db, io } = this.dependencies;
    const eventIds = keys
      .filter(({ accountId }) => hasLocalSocket(io, accountId))
      .map(({ eventId }) => eventId);
    if (eventIds.length > 0) {
      this.emitRows(await listPendingById(db, eventIds));
    }
  }

  private emitLocally({ accountId, name, payload }: StoredEvent): void {
    for (const socket of listLocalSockets(this.dependencies.io, accountId)) {
      if (name === 'alarm') {
        socket.emit('alarm', payload);
      } else {
        socket.emit('pairing', payload);
      }
    }
  }

  private emitRows(rows: EventRow[]): void {
    const { cipher, io } = this.dependencies;
    rows
      .filter(({ accountId }) => hasLocalSocket(io, accountId))
      .flatMap((row) => deserializeEvent(row, cipher) ?? [])
      .forEach((event) => this.emitLocally(event));
  }

  private async saveAcknowledgements(keys: EventKey[]): Promise<void> {
    const { db, io } = this.dependencies;
    const raidIds = await acknowledgeEvents(db, keys);
    if (raidIds.length > 0) {
      notifyMembers(io, await listRaidMembers(db, raidIds), 'raids');
    }
  }
}
