import { findServerByIdentity, getGameServerKey } from '@breachbell/domain';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { markers, servers, squadMembers } from '../db/schema';
import { listServerRows } from '../servers/queries';
import { matchSquadOfAccount } from '../squads/membership';
import { MARKER_COLUMNS } from './queries';
import type { SquadMarker } from './schemas';
import type { Queryable } from '../db/database';

const MAX_SQUAD_MARKER_COUNT = 5_000;

/** Lists other members' servers that the account has paired too. */
async function listCommonServers(db: Queryable, accountId: string) {
  const ownServers = await listServerRows(db, accountId);
  const memberServers = await db
    .select({ server: servers, authorName: squadMembers.displayName })
    .from(squadMembers)
    .innerJoin(servers, eq(servers.accountId, squadMembers.accountId))
    .where(
      and(
        matchSquadOfAccount(db, accountId),
        ne(squadMembers.accountId, accountId),
      ),
    );
  return memberServers.flatMap(({ server, authorName }) => {
    const ownServer = findServerByIdentity(ownServers, server);
    return ownServer
      ? {
          accountId: server.accountId,
          serverId: server.id,
          gameServerKey: getGameServerKey(ownServer),
          authorName,
        }
      : [];
  });
}

export async function listSquadMarkers(
  db: Queryable,
  accountId: string,
): Promise<SquadMarker[]> {
  const commonServers = await listCommonServers(db, accountId);
  return db
    .select({
      ...MARKER_COLUMNS,
      gameServerKey: sql<string>`common."gameServerKey"`,
      authorName: sql<string>`common."authorName"`,
    })
    .from(markers)
    .innerJoin(
      sql`json_to_recordset(${JSON.stringify(commonServers)}) as common(
        "accountId" uuid, "serverId" uuid, "gameServerKey" text, "authorName" text
      )`,
      sql`(${markers.accountId}, ${markers.serverId}) = (common."accountId", common."serverId")`,
    )
    .where(eq(markers.isShared, true))
    .orderBy(desc(markers.updatedAt), markers.id)
    .limit(MAX_SQUAD_MARKER_COUNT);
}
