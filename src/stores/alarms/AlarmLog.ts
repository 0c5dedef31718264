import { z } from 'zod';
import {
  logEntrySchema,
  POLLED_WINDOW_MS,
} from '../../services/alerts/alarmMatching';
import { insertNewestFirst, takeWhile } from '../../utils/collections';
import type { LogEntry } from '../../services/alerts/alarmMatching';
import type { RecordStorage } from '../../services/storage/RecordStorage';

export const MAX_LOG_ENTRIES = 500;

/**
 * The recent broadcasts and pushes. It is separate from History, so that a copy
 * of a deleted event cannot alert again.
 */
export class AlarmLog {
  private readonly record;

  constructor({ storage }: { storage: RecordStorage }) {
    this.record = storage.openRecord('alarmLog', z.array(logEntrySchema), []);
  }

  /** Returns the entries that can describe the same trip as `entry`. */
  getRelatedEntries({ serverId, occurredAt }: LogEntry): LogEntry[] {
    return takeWhile(
      this.record.value,
      (other) => other.occurredAt >= occurredAt - POLLED_WINDOW_MS,
    ).filter(
      (other) =>
        other.serverId === serverId &&
        other.occurredAt <= occurredAt + POLLED_WINDOW_MS,
    );
  }

  addEntry(entry: LogEntry): void {
    this.record.update((log) =>
      insertNewestFirst(
        log,
        entry,
        ({ occurredAt }) => occurredAt,
        MAX_LOG_ENTRIES,
      ),
    );
  }

  addCopy(entry: LogEntry, copy: LogEntry): void {
    const origins = [...entry.origins, ...copy.origins];
    this.record.update((log) =>
      log.map((other) => (other === entry ? { ...entry, origins } : other)),
    );
  }
}
