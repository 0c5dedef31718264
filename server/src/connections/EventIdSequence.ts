import { createHash } from 'node:crypto';
import { DUPLICATE_WINDOW_MS } from '@breachbell/domain';

/** Returns a version 8 UUID that depends only on `name`. */
function deriveUuid(name: string): string {
  return createHash('sha256')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * Derives the event IDs of one device from the time and order of its trips. An
 * owner and its standby then give a trip the same ID, unless a period ends
 * between their broadcasts. Two different trips can share an ID only within
 * `DUPLICATE_WINDOW_MS`, where the second is a duplicate in any case.
 */
export class EventIdSequence {
  private periodIndex = 0;
  private tripCount = 0;

  constructor(
    private readonly connectionId: string,
    private readonly entityId: string,
  ) {}

  createEventId(occurredAt: number): string {
    const periodIndex = Math.floor(occurredAt / DUPLICATE_WINDOW_MS);
    this.tripCount = periodIndex === this.periodIndex ? this.tripCount + 1 : 1;
    this.periodIndex = periodIndex;
    return deriveUuid(
      `${this.connectionId}/${this.entityId}/${periodIndex}/${this.tripCount}`,
    );
  }
}
