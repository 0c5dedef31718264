import {
  findAlarmSources,
  getAlarmPriority,
  getGameServerKey,
  isStaleAlarm,
} from '@breachbell/domain';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { raidMembers } from '../db/schema';
import { listAlarmDevices } from '../devices/queries';
import {
  getGameServer,
  requireServer,
  type ServerRow,
} from '../servers/queries';
import { lockMembership } from '../squads/membership';
import { recordRaidAlarm } from './recordRaidAlarm';
import { storeSquadAlarms, type RaidUpdate } from './squadAlarms';
import type { AlarmInput } from './schemas';

type OwnAlarm = Omit<AlarmInput, 'serverId'>;

async function isShareable(
  db: Queryable,
  server: ServerRow,
  alarm: OwnAlarm,
): Promise<boolean> {
  if (
    !server.isShared ||
    !server.alarmsEnabled ||
    isStaleAlarm(alarm.occurredAt, Date.now())
  ) {
    return false;
  }
  const devices = await listAlarmDevices(db, {
    accountId: server.accountId,
    serverId: server.id,
  });
  const candidates = findAlarmSources(alarm, devices, []);
  return getAlarmPriority(candidates, alarm.occurredAt) === 'high';
}

/**
 * Shares an alarm of `server` with its owner's squad, if the settings allow.
 */
export async function shareAlarm(
  transaction: Queryable,
  server: ServerRow,
  alarm: OwnAlarm,
): Promise<RaidUpdate | null> {
  const gameServerKey = getGameServerKey(server);
  if (!gameServerKey || !(await isShareable(transaction, server, alarm))) {
    return null;
  }
  const membership = await lockMembership(transaction, server.accountId);
  if (!membership) {
    return null;
  }
  const { id, kind, entityId, title, message, occurredAt } = alarm;
  const gameServer = getGameServer(server);
  const content = { kind, gameServer, entityId, title, message, occurredAt };
  const scope = { squadId: membership.squadId, gameServerKey };
  const { raidId, isCopy } = await recordRaidAlarm(
    transaction,
    scope,
    id,
    content,
  );
  const storedAlarms = isCopy
    ? []
    : await storeSquadAlarms(transaction, membership.self, {
        ...content,
        raidId,
        isResend: false,
      });
  return { raidId, membership, storedAlarms };
}

export function shareUploadedAlarm(
  db: Database,
  accountId: string,
  { serverId, ...alarm }: AlarmInput,
): Promise<RaidUpdate | null> {
  const occurredAt = Math.min(alarm.occurredAt, Date.now());
  return runTransaction(db, async (transaction) => {
    const server = await requireServer(transaction, { accountId, serverId });
    const update = await shareAlarm(transaction, server, {
      ...alarm,
      occurredAt,
    });
    if (update) {
      // The upload proves that the sender's phone has the alarm.
      await transaction
        .insert(raidMembers)
        .values({ raidId: update.raidId, memberId: update.membership.self.id })
        .onConflictDoNothing();
    }
    return update;
  });
}
