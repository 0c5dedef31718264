import { randomUUID } from 'node:crypto';
import type { AlarmPayload, PairingPayload } from './schemas';

/** The part of an alarm that is the same for every recipient. */
export type AlarmContent = Pick<
  AlarmPayload,
  'kind' | 'gameServer' | 'entityId' | 'title' | 'message' | 'occurredAt'
>;

export interface AlarmEvent {
  accountId: string;
  name: 'alarm';
  payload: AlarmPayload;
}

interface PairingEvent {
  accountId: string;
  name: 'pairing';
  payload: PairingPayload;
}

/** An event that is sent again until the phone acknowledges it. */
export type StoredEvent = AlarmEvent | PairingEvent;

export function createAlarmEvent(
  accountId: string,
  origin: AlarmPayload['origin'],
  alarm: AlarmContent & Partial<AlarmPayload>,
): AlarmEvent {
  return {
    accountId,
    name: 'alarm',
    payload: {
      isTest: false,
      raidId: null,
      senderName: null,
      isResend: false,
      ...alarm,
      eventId: randomUUID(),
      origin,
    },
  };
}
