import {
  bigint,
  index,
  json,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { epochTime } from '../columns';
import { NOW } from '../expressions';
import { createAccountIdColumn } from './accounts';
import type { ForwardedAlarm, PostResult } from '../../forwarding/schemas';
import type { AlarmKind } from '@breachbell/domain';

export const forwardings = pgTable('forwardings', {
  accountId: createAccountIdColumn().primaryKey(),
  encryptedUrl: text().notNull(),
  /** The earliest time of the next post. Advancing it claims that post. */
  nextPostAt: epochTime().notNull().default(NOW),
  /** The attempts that were made for the oldest unsent alarms. */
  attemptCount: smallint().notNull().default(0),
  lastResult: json().$type<PostResult>(),
});

/** An account's own raids and its squad's, kept to tell which alarms are new. */
export const forwardedRaids = pgTable(
  'forwarded_raids',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: createAccountIdColumn(),
    /** From `getRaidServerKey`. */
    serverKey: text().notNull(),
    squadRaidId: uuid(),
    startedAt: epochTime().notNull(),
    lastAlarmAt: epochTime().notNull(),
    lastAlarmKind: text().$type<AlarmKind>().notNull(),
    closedAt: epochTime(),
    alarmKeys: text().array().notNull(),
  },
  (table) => [
    index('forwarded_raids_server_index').on(table.accountId, table.serverKey),
  ],
);

/** Outbox of the alarms that have not been posted yet. */
export const pendingForwards = pgTable(
  'pending_forwards',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    accountId: createAccountIdColumn(),
    /** A row of `forwarded_raids`, or `null` until the alarm is assigned. */
    raidId: uuid(),
    alarm: json().$type<ForwardedAlarm>().notNull(),
    createdAt: epochTime().notNull().default(NOW),
  },
  (table) => [index('pending_forwards_account_index').on(table.accountId)],
);
