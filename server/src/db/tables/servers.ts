import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { epochTime } from '../columns';
import { NOW } from '../expressions';
import { createAccountIdColumn } from './accounts';
import type {
  ConnectionStatus,
  DeviceType,
  GameServer,
} from '@breachbell/companion';
import type { AlertPriority } from '@breachbell/domain';

export const servers = pgTable(
  'servers',
  {
    accountId: createAccountIdColumn(),
    id: uuid().notNull(),
    gameServerId: uuid(),
    ip: text(),
    port: integer(),
    name: text().notNull(),
    mapSize: integer(),
    alarmsEnabled: boolean().notNull(),
    isShared: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

const serverKeyColumns = {
  accountId: uuid().notNull(),
  serverId: uuid().notNull(),
};

function createServerForeignKey(
  name: string,
  table: { accountId: AnyPgColumn; serverId: AnyPgColumn },
) {
  return foreignKey({
    name,
    columns: [table.accountId, table.serverId],
    foreignColumns: [servers.accountId, servers.id],
  }).onDelete('cascade');
}

export const devices = pgTable(
  'devices',
  {
    ...serverKeyColumns,
    entityId: text().notNull(),
    type: text().$type<DeviceType>().notNull(),
    name: text().notNull(),
    alarmTitle: text(),
    muted: boolean().notNull(),
    mutedUntil: epochTime(),
    alertPriority: text().$type<AlertPriority>().notNull(),
    pairedAt: epochTime().notNull(),
    lastValue: boolean(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.serverId, table.entityId] }),
    createServerForeignKey('devices_server_fk', table),
  ],
);

/**
 * The muted and "Notifies me" alarms that are known only by their title. Their
 * server need not be paired, so each row names it.
 */
export const titleAlarms = pgTable(
  'title_alarms',
  {
    accountId: createAccountIdColumn(),
    id: uuid().notNull(),
    gameServer: jsonb().$type<GameServer>().notNull(),
    alarmTitle: text().notNull(),
    muted: boolean().notNull(),
    mutedUntil: epochTime(),
    alertPriority: text().$type<AlertPriority>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

/** A private test of a server's alarms, whose first trips are not raids. */
export const alarmTests = pgTable(
  'alarm_tests',
  {
    ...serverKeyColumns,
    testId: uuid().notNull(),
    alarmKeys: text().array().notNull(),
    trippedAlarmKeys: text().array().notNull().default([]),
    startedAt: epochTime().notNull(),
    expiresAt: epochTime().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.serverId] }),
    createServerForeignKey('alarm_tests_server_fk', table),
  ],
);

export const markers = pgTable(
  'markers',
  {
    ...serverKeyColumns,
    id: uuid().notNull(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    label: text().notNull(),
    colour: smallint().notNull(),
    icon: smallint().notNull(),
    note: text().notNull(),
    isShared: boolean().notNull(),
    createdAt: epochTime().notNull(),
    updatedAt: epochTime().notNull(),
    wipeTime: epochTime(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    createServerForeignKey('markers_server_fk', table),
    index('markers_server_index').on(table.accountId, table.serverId),
  ],
);

export const markerTombstones = pgTable(
  'marker_tombstones',
  {
    accountId: createAccountIdColumn(),
    id: uuid().notNull(),
    createdAt: epochTime().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

/** One row per running process. Deleting it releases its connections. */
export const leases = pgTable('leases', {
  id: uuid().primaryKey(),
  expiresAt: epochTime().notNull(),
});

export const connections = pgTable(
  'connections',
  {
    /** New credentials get a new ID, which restarts the connection. */
    id: uuid().primaryKey().defaultRandom(),
    ...serverKeyColumns,
    /** A copy, so that the player token is never sent to another address. */
    ip: text().notNull(),
    port: integer().notNull(),
    platformId: text().notNull(),
    encryptedPlayerToken: text().notNull(),
    /** False between the upload of credentials and `server:connect`. */
    isRequested: boolean().notNull(),
    /** Incremented when the owner must reload the server and its devices. */
    version: integer().notNull().default(0),
    status: jsonb()
      .$type<ConnectionStatus>()
      .notNull()
      .default({ state: 'connecting' }),
    /** As the game server last reported it, also while the phone is off. */
    wipeTime: epochTime(),
    leaseId: uuid().references(() => leases.id, { onDelete: 'set null' }),
    /** Another process, which holds a second socket and succeeds the owner. */
    standbyLeaseId: uuid().references(() => leases.id, {
      onDelete: 'set null',
    }),
    /** After a standby's socket failed, no other is opened before this time. */
    standbyRetryAt: epochTime(),
  },
  (table) => [
    unique('connections_server_unique').on(table.accountId, table.serverId),
    createServerForeignKey('connections_server_fk', table),
    index('connections_destination_index').on(table.ip, table.port),
    index('connections_unowned_index')
      .on(table.id)
      .where(sql`${table.leaseId} is null`),
  ],
);
