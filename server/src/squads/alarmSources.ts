import { findServerByIdentity, isDeviceMuted } from '@breachbell/domain';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/expressions';
import { connections, devices, servers } from '../db/schema';
import { CONNECTION_JOIN_CONDITION, getGameServer } from '../servers/queries';
import { describeMember, type Member, type Membership } from './membership';
import type { AlarmSource } from './schemas';
import type { Queryable } from '../db/database';
import type { GameServer } from '@breachbell/companion';

type SharedAlarm = Pick<
  typeof devices.$inferSelect,
  'entityId' | 'muted' | 'mutedUntil' | 'pairedAt'
>;

/** One member's pairing of a shared game server. */
interface SharedServer extends GameServer {
  member: Member;
  watchedBy: 'service' | 'phone' | null;
  isLive: boolean;
  /** 0 if it is unknown. */
  wipeTime: number;
  alarms: SharedAlarm[];
  titleAlarmCount: number;
}

export function matchSharedServers(members: Member[]) {
  const accountIds = members.map(({ accountId }) => accountId);
  return and(
    isAnyOf(servers.accountId, accountIds),
    eq(servers.isShared, true),
  );
}

// A squad can have 16,000 devices; decoding them as rows would delay alarms.
const HIGH_PRIORITY_ALARMS = sql<SharedAlarm[]>`(
  select coalesce(json_agg(json_build_object(
    'entityId', entity_id,
    'muted', muted,
    'mutedUntil', extract(epoch from muted_until) * 1000,
    'pairedAt', extract(epoch from paired_at) * 1000
  )), '[]')
  from ${devices}
  where (devices.account_id, devices.server_id) = (servers.account_id, servers.id)
    and type = 'alarm' and alert_priority = 'high'
)`;

async function listSharedServers(
  db: Queryable,
  members: Member[],
): Promise<SharedServer[]> {
  const { status, isRequested, wipeTime } = connections;
  const rows = await db
    .select({
      server: servers,
      status,
      isRequested,
      wipeTime,
      alarms: HIGH_PRIORITY_ALARMS,
    })
    .from(servers)
    .leftJoin(connections, CONNECTION_JOIN_CONDITION)
    .where(matchSharedServers(members))
    .orderBy(servers.name, servers.id);
  const currentTime = Date.now();
  return members.flatMap((member) =>
    rows
      .filter(({ server }) => server.accountId === member.accountId)
      .map(({ server, alarms, ...connection }) => {
        const report = member.phoneReport?.servers.find(
          ({ serverId }) => serverId === server.id,
        );
        const isServiceLive =
          connection.isRequested && connection.status?.state === 'live';
        const phoneWatcher =
          member.isConnected && report?.isWatching ? 'phone' : null;
        return {
          ...getGameServer(server),
          member,
          watchedBy: isServiceLive ? 'service' : phoneWatcher,
          isLive:
            isServiceLive || (member.isConnected && report?.isLive === true),
          wipeTime: Math.max(connection.wipeTime ?? 0, report?.wipeTime ?? 0),
          alarms: alarms.filter(
            (alarm) =>
              !isDeviceMuted(alarm, currentTime) &&
              !report?.missingEntityIds.includes(alarm.entityId),
          ),
          // Only the phone receives these alarms, so they stop when it does.
          titleAlarmCount:
            phoneWatcher || !isServiceLive ? (report?.titleAlarmCount ?? 0) : 0,
        };
      }),
  );
}

function groupByGameServer(sharedServers: SharedServer[]) {
  const groups: (GameServer & { pairings: SharedServer[] })[] = [];
  for (const server of sharedServers) {
    const group = findServerByIdentity(groups, server);
    if (group) {
      group.pairings.push(server);
    } else {
      groups.push({ ...getGameServer(server), pairings: [server] });
    }
  }
  return groups;
}

function describeAlarmSource(
  gameServer: GameServer,
  pairings: SharedServer[],
  self: Member,
): AlarmSource {
  // A member whose phone is off has not seen a wipe that another member has.
  const wipeTime = Math.max(...pairings.map((pairing) => pairing.wipeTime));
  const listEntityIds = ({ alarms }: SharedServer) =>
    alarms
      .filter(({ pairedAt }) => pairedAt >= wipeTime)
      .map(({ entityId }) => entityId);
  // While anyone watches, the other members' alarms would not be noticed.
  const watchers = pairings.filter(({ watchedBy }) => watchedBy !== null);
  const countedPairings = watchers.length > 0 ? watchers : pairings;
  return {
    gameServer,
    wipeTime: wipeTime || null,
    canDetectWipe: pairings.some(
      (pairing) => pairing.isLive && pairing.wipeTime > 0,
    ),
    // One member's title can belong to another's device, so they are not added.
    alarmCount: Math.max(
      new Set(countedPairings.flatMap(listEntityIds)).size,
      ...countedPairings.map(
        (pairing) => listEntityIds(pairing).length + pairing.titleAlarmCount,
      ),
    ),
    members: pairings.map((pairing) => ({
      ...describeMember(pairing.member, self),
      watchedBy: pairing.watchedBy,
      alarmEntityIds: listEntityIds(pairing),
    })),
  };
}

/** Lists each game server that a member shares, and who is watching it. */
export async function listAlarmSources(
  db: Queryable,
  { members, self }: Membership,
): Promise<AlarmSource[]> {
  return groupByGameServer(await listSharedServers(db, members)).map(
    ({ pairings, ...gameServer }) =>
      describeAlarmSource(gameServer, pairings, self),
  );
}
