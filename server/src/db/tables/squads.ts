import {
  boolean,
  index,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { epochTime } from '../columns';
import { NOW } from '../expressions';
import { createAccountIdColumn } from './accounts';
import type { AlarmContent } from '../../events/storedEvent';
import type { PhoneReport } from '../../squads/phoneReport';
import type { AlertOutcome, RaidResponse } from '@breachbell/domain';

export const squads = pgTable('squads', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  inviteCode: text().notNull().unique('squads_invite_code_unique'),
  inviteCodeExpiresAt: epochTime().notNull(),
});

export const squadMembers = pgTable(
  'squad_members',
  {
    id: uuid().primaryKey().defaultRandom(),
    squadId: uuid()
      .notNull()
      .references(() => squads.id, { onDelete: 'cascade' }),
    accountId: createAccountIdColumn().unique('squad_members_account_unique'),
    displayName: text().notNull(),
    joinedAt: epochTime().notNull().default(NOW),
    /** Shares the webhook alarms that name none of the member's servers. */
    isWebhookShared: boolean().notNull().default(false),
    isConnected: boolean().notNull().default(false),
    lastContactAt: epochTime(),
    phoneReport: jsonb().$type<PhoneReport>(),
  },
  (table) => [index('squad_members_squad_index').on(table.squadId)],
);

export const raids = pgTable(
  'raids',
  {
    id: uuid().primaryKey(),
    squadId: uuid()
      .notNull()
      .references(() => squads.id, { onDelete: 'cascade' }),
    gameServerKey: text().notNull(),
    startedAt: epochTime().notNull(),
    lastAlarmAt: epochTime().notNull(),
    /** The alarm that a resend repeats. */
    lastAlarm: json().$type<AlarmContent>().notNull(),
    lastResendAt: epochTime(),
  },
  (table) => [index('raids_squad_index').on(table.squadId, table.lastAlarmAt)],
);

/** The alarms that were shared, kept to recognise their copies. */
export const raidAlarms = pgTable(
  'raid_alarms',
  {
    raidId: uuid()
      .notNull()
      .references(() => raids.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    deduplicationKey: text().notNull(),
    occurredAt: epochTime().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.raidId, table.id] }),
    index('raid_alarms_time_index').on(table.raidId, table.occurredAt),
  ],
);

export const raidMembers = pgTable(
  'raid_members',
  {
    raidId: uuid()
      .notNull()
      .references(() => raids.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => squadMembers.id, { onDelete: 'cascade' }),
    /** When the member's phone first uploaded an alarm or a response. */
    reportedAt: epochTime().notNull().default(NOW),
    response: text().$type<RaidResponse>(),
    respondedAt: epochTime(),
    alertOutcome: text().$type<AlertOutcome>(),
    note: text(),
  },
  (table) => [
    primaryKey({ columns: [table.raidId, table.memberId] }),
    index('raid_members_member_index').on(table.memberId),
  ],
);

/** A squad's latest drill. It is apart from `raids`, so it cannot join one. */
export const drills = pgTable('drills', {
  id: uuid().primaryKey(),
  squadId: uuid()
    .notNull()
    .unique('drills_squad_unique')
    .references(() => squads.id, { onDelete: 'cascade' }),
  startedAt: epochTime().notNull(),
});

/** The members that a drill rang, which excludes its sender. */
export const drillMembers = pgTable(
  'drill_members',
  {
    drillId: uuid()
      .notNull()
      .references(() => drills.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => squadMembers.id, { onDelete: 'cascade' }),
    alertOutcome: text().$type<AlertOutcome>(),
    respondedAt: epochTime(),
  },
  (table) => [
    primaryKey({ columns: [table.drillId, table.memberId] }),
    index('drill_members_member_index').on(table.memberId),
  ],
);
