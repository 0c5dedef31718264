import { sql } from 'drizzle-orm';
import { bigint, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochTime } from '../columns';
import { NOW } from '../expressions';
import { createAccountIdColumn } from './accounts';
import { raids, squadMembers } from './squads';
import type { AlarmPayload } from '../../events/schemas';

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    accountId: createAccountIdColumn(),
    name: text({ enum: ['alarm', 'pairing'] }).notNull(),
    /** Written by `serializeEvent`, and emptied on acknowledgement. */
    payload: text().notNull(),
    raidId: uuid().references(() => raids.id, { onDelete: 'set null' }),
    /** The recipient of a squad alarm, who loses it on leaving the squad. */
    memberId: uuid().references(() => squadMembers.id, { onDelete: 'cascade' }),
    /** The member who shared a squad alarm. It outlasts that membership. */
    senderId: uuid(),
    /** For a live alarm, `<serverId>/<entityId>` of its device. */
    deviceKey: text(),
    /** For a live alarm, the lease of the process that observed it. */
    leaseId: uuid(),
    createdAt: epochTime().notNull().default(NOW),
    acknowledgedAt: epochTime(),
  },
  (table) => [
    index('events_account_index').on(table.accountId),
    index('events_pending_index')
      .on(table.createdAt)
      .where(sql`${table.acknowledgedAt} is null`),
    index('events_raid_index')
      .on(table.raidId)
      .where(sql`${table.raidId} is not null`),
    index('events_member_index')
      .on(table.memberId, table.createdAt)
      .where(sql`${table.memberId} is not null`),
  ],
);

/** Outbox of stored alarms that have not been offered to the squad yet. */
export const pendingShares = pgTable('pending_shares', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  accountId: createAccountIdColumn(),
  alarm: json().$type<AlarmPayload>().notNull(),
});
