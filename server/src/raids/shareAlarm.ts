import { getGameServerKey, isStaleAlarm } from '@breachbell/domain';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { raidMembers } from '../db/schema';
import { listAlarmDevices } from '../devices/queries';
import { forwardOwnAlarm } from '../forwarding/forwardOwnAlarm';
import {
  getGameServer,
  requireServer,
  type ServerRow,
} from '../servers/queries';
import { lockMembership } from '../squads/membership';
import { isWakingAlarm, type OwnAlarm } from './isWakingAlarm';
import { recordRaidAlarm } from './recordRaidAlarm';
import { hasReachedSharingLimit } from './sharingLimit';
import { storeSquadAlarms, type RaidUpdate } from './squadAlarms';
import type { AlarmInput } from './schemas';

/**
 * Shares an alarm of `server` with its owner's squad, if the settings allow.
 */
export async function shareAlarm(
  transaction: Queryable,
  server: ServerRow,
  alarm: OwnAlarm,
): Promise<RaidUpdate | null> {
  const gameServerKey = getGameServerKey(server);
  if (
    !gameServerKey ||
    !server.isShared ||
    isStaleAlarm(alarm.occurredAt, Date.now())
  ) {
    return null;
  }
  const devices = await listAlarmDevices(transaction, {
    accountId: server.accountId,
    serverId: server.id,
  });
  const gameServer = getGameServer(server);
  if (
    !(await isWakingAlarm(
      transaction,
      server.accountId,
      { ...alarm, gameServer },
      devices,
    ))
  ) {
    return null;
  }
  const membership = await lockMembership(transaction, server.accountId);
  if (
    !membership ||
    (await hasReachedSharingLimit(transaction, membership, gameServerKey))
  ) {
    return null;
  }
  const { id, kind, entityId, message, occurredAt, isPolled } = alarm;
  const content = {
    kind,
    gameServer,
    entityId,
    title:
      kind === 'death'
        ? `${membership.self.displayName} was killed while asleep`
        : alarm.title,
    message,
    occurredAt,
    isPolled,
    deviceName: devices.find((device) => device.entityId === entityId)?.name,
  };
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
    await forwardOwnAlarm(
      transaction,
      { accountId, serverId },
      {
        ...alarm,
        occurredAt,
        gameServer: getGameServer(server),
        squadRaidId: update?.raidId ?? null,
      },
    );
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
