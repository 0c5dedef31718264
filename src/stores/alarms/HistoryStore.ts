import { makeAutoObservable } from 'mobx';
import { z } from 'zod';
import { historyEventSchema } from '../../types/historyEvent';
import {
  removeById,
  removeItems,
  sortNewestFirst,
  updateById,
} from '../../utils/collections';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { HistoryEvent, EventType } from '../../types/historyEvent';
import type { ServerStore } from '../servers/ServerStore';

const MAX_EVENTS_PER_SERVER = 500;

/** `null` matches everything. */
export interface HistoryFilter {
  serverId: string | null;
  type: EventType | null;
}

interface Dependencies {
  storage: RecordStorage;
  servers: ServerStore;
}

function matchesType(event: HistoryEvent, type: EventType | null): boolean {
  return type === null || event.type === type;
}

/**
 * Each server's events are one record, which loads on demand, so the size of
 * History affects neither the app's start nor the time to alert.
 */
export class HistoryStore {
  private readonly getRecord;

  constructor(private readonly dependencies: Dependencies) {
    this.getRecord = dependencies.storage.openServerRecords(
      'history',
      z.array(historyEventSchema),
      [],
    );
    makeAutoObservable(this);
  }

  get isLoaded(): boolean {
    return this.getRecords(null).every((record) => record.isLoaded);
  }

  /** Loads one record at a time, so that rendering can run in between. */
  async loadEvents(): Promise<void> {
    while (!this.isLoaded) {
      await this.getRecords(null)
        .find(({ isLoaded }) => !isLoaded)
        ?.load();
    }
  }

  getEvents(filter: HistoryFilter): HistoryEvent[] {
    return sortNewestFirst(this.selectEvents(filter));
  }

  countEvents(filter: HistoryFilter): number {
    return this.selectEvents(filter).length;
  }

  hasEvents(serverId: string | null): boolean {
    return this.getRecords(serverId).some(({ value }) => value.length > 0);
  }

  getUnreadCount(serverId: string | null): number {
    return this.getRecords(serverId).reduce(
      (count, { value }) => count + value.filter(({ read }) => !read).length,
      0,
    );
  }

  addEvent(event: HistoryEvent): void {
    this.getRecord(event.serverId).update((events) =>
      sortNewestFirst([event, ...events]).slice(0, MAX_EVENTS_PER_SERVER),
    );
  }

  updateEvent(
    serverId: string,
    eventId: string,
    changes: Partial<HistoryEvent>,
  ) {
    this.getRecord(serverId).update((events) =>
      updateById(events, eventId, changes),
    );
  }

  deleteEvent({ serverId, id }: HistoryEvent): void {
    this.getRecord(serverId).update((events) => removeById(events, id));
  }

  clearEvents(serverId: string | null, type: EventType | null = null): void {
    for (const record of this.getRecords(serverId)) {
      record.update((events) =>
        removeItems(events, (event) => matchesType(event, type)),
      );
    }
  }

  markEventsRead(serverId: string | null, type: EventType | null = null): void {
    const isAffected = (event: HistoryEvent) =>
      !event.read && matchesType(event, type);
    for (const record of this.getRecords(serverId)) {
      if (record.value.some(isAffected)) {
        record.update((events) =>
          events.map((event) =>
            isAffected(event) ? { ...event, read: true } : event,
          ),
        );
      }
    }
  }

  private selectEvents({ serverId, type }: HistoryFilter): HistoryEvent[] {
    return this.getRecords(serverId).flatMap(({ value }) =>
      type === null ? value : value.filter((event) => event.type === type),
    );
  }

  private getRecords(serverId: string | null) {
    return this.dependencies.servers.knownServers
      .filter(({ id }) => serverId === null || id === serverId)
      .map(({ id }) => this.getRecord(id));
  }
}
