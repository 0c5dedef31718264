import { hash } from 'node:crypto';
import { DUPLICATE_WINDOW_MS } from '@breachbell/domain';

/** Returns a version 8 UUID that depends only on `name`. */
function deriveUuid(name: string): string {
  const hex = hash('sha256', name);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}

/**
 * Derives the event IDs of one device from the time and order of its trips. An
 * owner, its standby and a connection that replaces them then give a trip the
 * same ID, unless a period ends between their readings. Two different trips can
 * share an ID only within `DUPLICATE_WINDOW_MS`, where the second is a duplicate
 * in any case.
 */
export class EventIdSequence {
  private periodIndex = 0;
  private tripCount = 0;

  constructor(
    private readonly accountId: string,
    private readonly deviceKey: string,
  ) {}

  createEventId(occurredAt: number): string {
    const periodIndex = Math.floor(occurredAt / DUPLICATE_WINDOW_MS);
    this.tripCount = periodIndex === this.periodIndex ? this.tripCount + 1 : 1;
    this.periodIndex = periodIndex;
    return deriveUuid(
      `${this.accountId}/${this.deviceKey}/${periodIndex}/${this.tripCount}`,
    );
  }
}
