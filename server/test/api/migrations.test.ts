import { randomUUID } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/migrateDatabase';
import { hashToken } from '../../src/utils/tokens';
import { openDatabase, startInProcessBackend } from '../support/backend';
import { connectPhone } from '../support/phone';
import { buildServer, createClient } from '../support/player';
import { getSquad, getSquadStatus, listRaids } from '../support/squad';

const SQUAD_ID = randomUUID();
const RAID_ID = randomUUID();
const SERVER = buildServer();
const ALARM = {
  kind: 'live',
  gameServer: {
    gameServerId: SERVER.gameServerId,
    ip: null,
    port: null,
    name: SERVER.name,
  },
  entityId: '41',
  title: 'Roof',
  message: '',
  occurredAt: Date.now(),
};

let database, backend, owner, teammate;

/** Leaves the database as version 1.0 created it. */
async function restoreReleasedSchema() {
  const [{ sql, hash, folderMillis }] = readMigrationFiles({
    migrationsFolder: 'migrations',
  });
  await database.query('drop schema public cascade; create schema public');
  await database.query(sql.join(''));
  await database.query('delete from drizzle.__drizzle_migrations');
  await insertRow('drizzle.__drizzle_migrations', {
    hash,
    created_at: folderMillis,
  });
}

function insertRow(table, row) {
  const columns = Object.keys(row);
  const parameters = columns.map((_, index) => `$${index + 1}`);
  return database.query(
    `insert into ${table} (${columns}) values (${parameters})`,
    ...Object.values(row),
  );
}

/** Version 1.0 accepted any number of members with one name. */
async function insertMember() {
  const [accountId, memberId, sessionToken] = [0, 1, 2].map(() => randomUUID());
  await insertRow('accounts', {
    id: accountId,
    session_token_hash: hashToken(sessionToken),
  });
  await insertRow('push_routes', {
    account_id: accountId,
    token_hash: randomUUID(),
    encrypted_token: '',
  });
  await insertRow('squad_members', {
    id: memberId,
    squad_id: SQUAD_ID,
    account_id: accountId,
    display_name: 'Ada',
  });
  return { accountId, memberId, sessionToken };
}

async function insertSharedServer({ accountId }) {
  await insertRow('servers', {
    account_id: accountId,
    id: SERVER.id,
    game_server_id: SERVER.gameServerId,
    name: SERVER.name,
    alarms_enabled: true,
    is_shared: true,
  });
  await insertRow('devices', {
    account_id: accountId,
    server_id: SERVER.id,
    entity_id: ALARM.entityId,
    type: 'alarm',
    name: ALARM.title,
    muted: false,
    alert_priority: 'high',
    paired_at: new Date(),
  });
}

/** `respondent` has answered, and the alarm of `recipient` is still pending. */
async function insertRaid(respondent, recipient) {
  const time = new Date(ALARM.occurredAt);
  const eventId = randomUUID();
  await insertRow('raids', {
    id: RAID_ID,
    squad_id: SQUAD_ID,
    game_server_key: SERVER.gameServerId,
    started_at: time,
    last_alarm_at: time,
    last_alarm: ALARM,
  });
  await insertRow('raid_members', {
    raid_id: RAID_ID,
    member_id: respondent.memberId,
    response: 'confirmed',
    responded_at: time,
  });
  await insertRow('events', {
    id: eventId,
    account_id: recipient.accountId,
    name: 'alarm',
    raid_id: RAID_ID,
    member_id: recipient.memberId,
    payload: {
      ...ALARM,
      eventId,
      origin: 'squad',
      raidId: RAID_ID,
      senderName: 'Ada',
      isTest: false,
      isResend: false,
    },
  });
}

beforeAll(async () => {
  database = await openDatabase();
  await restoreReleasedSchema();
  await insertRow('squads', {
    id: SQUAD_ID,
    name: 'Night shift',
    invite_code: 'ABCD2345EFGH',
    invite_code_expires_at: new Date(),
  });
  const members = [await insertMember(), await insertMember()];
  await insertSharedServer(members[0]);
  await insertRaid(...members);

  await migrateDatabase(database.url);

  backend = await startInProcessBackend(database);
  [owner, teammate] = members.map((member) => createClient(backend, member));
});

afterAll(async () => {
  await backend.stop();
  await database.drop();
});

it('keeps a squad whose members have the same name', async () => {
  expect(await getSquad(owner)).toMatchObject({
    name: 'Night shift',
    isWebhookShared: false,
    members: [{ displayName: 'Ada' }, { displayName: 'Ada' }],
  });
});

it('lets a member with a duplicate name change another setting', async () => {
  const squad = await teammate.sendRequest('PATCH', '/squad/members/me', {
    isWebhookShared: true,
  });

  expect(squad.isWebhookShared).toBe(true);
});

it('keeps a shared server and its alarm', async () => {
  expect((await getSquadStatus(teammate)).alarmSources).toMatchObject([
    { gameServer: ALARM.gameServer, alarmCount: 1 },
  ]);
});

it('keeps a raid and its responses', async () => {
  const [raid] = await listRaids(owner);

  expect(raid).toMatchObject({ id: RAID_ID, gameServer: ALARM.gameServer });
  expect(raid.members).toContainEqual(
    expect.objectContaining({ isSelf: true, response: 'confirmed' }),
  );
});

it('delivers an alarm that was pending', async () => {
  const phone = await connectPhone(backend, teammate);

  expect(await phone.waitForAlarms(1)).toMatchObject([ALARM]);
});
