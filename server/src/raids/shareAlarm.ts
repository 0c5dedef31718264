import {
  findServerForAlarm,
  getRaidServerKey,
  isStaleAlarm,
} from '@breachbell/domain';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { raidMembers, servers } from '../db/schema';
import { listAlarmDevices } from '../devices/queries';
import { forwardOwnAlarm } from '../forwarding/forwardOwnAlarm';
import {
  getGameServer,
  requireServer,
  type ServerRow,
} from '../servers/queries';
import { matchSharedServers } from '../squads/alarmSources';
import { findMembership, lockMembership } from '../squads/membership';
import { isWakingAlarm, type OwnAlarm } from './isWakingAlarm';
import { recordRaidAlarm } from './recordRaidAlarm';
import { hasReachedSharingLimit } from './sharingLimit';
import { storeSquadAlarms, type RaidUpdate } from './squadAlarms';
import type { AlarmInput } from './schemas';
import type { Device } from '../devices/schemas';
import type { AlarmPayload } from '../events/schemas';
import type { GameServer } from '@breachbell/companion';

interface SharedAlarm extends OwnAlarm {
  gameServer: GameServer;
}

async function shareWithSquad(
  transaction: Queryable,
  accountId: string,
  alarm: SharedAlarm,
  devices: Device[],
): Promise<RaidUpdate | null> {
  const { gameServer } = alarm;
  const gameServerKey = getRaidServerKey(gameServer);
  if (
    isStaleAlarm(alarm.occurredAt, Date.now()) ||
    !(await isWakingAlarm(transaction, accountId, alarm, devices))
  ) {
    return null;
  }
  const membership = await lockMembership(transaction, accountId);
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

/** Shares an alarm of `server` with its owner's squad, if the settings allow. */
export async function shareAlarm(
  transaction: Queryable,
  server: ServerRow,
  alarm: OwnAlarm,
): Promise<RaidUpdate | null> {
  if (!server.isShared) {
    return null;
  }
  const { accountId, id: serverId } = server;
  const devices = await listAlarmDevices(transaction, { accountId, serverId });
  return shareWithSquad(
    transaction,
    accountId,
    { ...alarm, gameServer: getGameServer(server) },
    devices,
  );
}

/** Shares a webhook alarm that names none of the account's servers. */
export async function shareWebhookAlarm(
  transaction: Queryable,
  accountId: string,
  alarm: SharedAlarm & Pick<AlarmPayload, 'origin'>,
): Promise<RaidUpdate | null> {
  const membership = await findMembership(transaction, accountId);
  if (alarm.origin !== 'webhook' || !membership?.self.isWebhookShared) {
    return null;
  }
  // A teammate's server of that name supplies the identity, so that its own
  // alarms and this one form one raid.
  const sharedServers = await transaction
    .select()
    .from(servers)
    .where(matchSharedServers(membership.members));
  const gameServer = getGameServer(
    findServerForAlarm(sharedServers, alarm.gameServer) ?? alarm.gameServer,
  );
  return shareWithSquad(transaction, accountId, { ...alarm, gameServer }, []);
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
