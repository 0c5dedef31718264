import { randomUUID } from 'node:crypto';
import type { AlarmPayload, PairingPayload } from './schemas';
import type { Cipher } from '../utils/Cipher';

/** The part of an alarm that is the same for every recipient. */
export type AlarmContent = Pick<
  AlarmPayload,
  | 'kind'
  | 'gameServer'
  | 'entityId'
  | 'title'
  | 'message'
  | 'occurredAt'
  | 'isPolled'
  | 'deviceName'
>;

export interface EventKey {
  accountId: string;
  eventId: string;
}

/** Which process read a live alarm from which device. */
export interface AlarmObservation {
  deviceKey: string;
  leaseId: string;
  /** An alarm of the device that another process stored since then is a copy. */
  earliestCopyAt: number;
  /** The device's trips since the lease was last confirmed, including this one. */
  unconfirmedTripCount: number;
}

export interface StoredAlarm {
  accountId: string;
  name: 'alarm';
  payload: AlarmPayload;
  observation?: AlarmObservation;
}

interface StoredPairing {
  accountId: string;
  name: 'pairing';
  payload: PairingPayload;
  observation?: never;
}

/** An event that is sent again until the phone acknowledges it. */
export type StoredEvent = StoredAlarm | StoredPairing;

export interface EventRow {
  id: string;
  accountId: string;
  name: StoredEvent['name'];
  payload: string;
  deviceKey?: string;
  leaseId?: string;
}

export function createStoredAlarm(
  accountId: string,
  origin: AlarmPayload['origin'],
  alarm: AlarmContent & Partial<AlarmPayload>,
  eventId: string = randomUUID(),
): StoredAlarm {
  return {
    accountId,
    name: 'alarm',
    payload: {
      isTest: false,
      raidId: null,
      senderName: null,
      isResend: false,
      ...alarm,
      eventId,
      origin,
    },
  };
}

/** A pairing is encrypted, because it contains a player token. */
export function serializeEvent(
  { accountId, name, payload, observation }: StoredEvent,
  cipher: Cipher,
): EventRow {
  const json = JSON.stringify(payload);
  return {
    id: payload.eventId,
    accountId,
    name,
    payload: name === 'pairing' ? cipher.encryptText(json) : json,
    deviceKey: observation?.deviceKey,
    leaseId: observation?.leaseId,
  };
}

/** Returns null for a pairing that was encrypted with another key. */
export function deserializeEvent(
  { accountId, name, payload }: EventRow,
  cipher: Cipher,
): StoredEvent | null {
  const json = name === 'pairing' ? cipher.decryptText(payload) : payload;
  return json === null ? null : { accountId, name, payload: JSON.parse(json) };
}
