import {
  findServerByIdentity,
  getGameServerKey,
  MARKER_GROUP_PREFIX_LENGTH,
} from '@breachbell/domain';
import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import { runTransaction } from '../db/database';
import { markers, servers, squadMembers } from '../db/schema';
import { listServerRows } from '../servers/queries';
import { matchSquadOfAccount } from '../squads/membership';
import { MARKER_COLUMNS } from './queries';
import type { SquadMarkerList } from './schemas';
import type { Database, Queryable } from '../db/database';

const MAX_SQUAD_MARKER_COUNT = 5_000;
const DIGEST_LENGTH = 10;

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

/** Selects the most recently edited markers that the account may see. */
function selectVisibleMarkers(
  db: Queryable,
  commonServers: Awaited<ReturnType<typeof listCommonServers>>,
) {
  return db
    .select({
      ...MARKER_COLUMNS,
      gameServerKey: sql<string>`common."gameServerKey"`.as('game_server_key'),
      authorName: sql<string>`common."authorName"`.as('author_name'),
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
    .limit(MAX_SQUAD_MARKER_COUNT)
    .as('visible');
}

/**
 * A group's version is a digest of its rows. It therefore covers every cause of
 * a change, such as a departure or a new name, and needs no stored state.
 */
export function listSquadMarkers(
  db: Database,
  accountId: string,
  knownVersions: readonly string[],
): Promise<SquadMarkerList> {
  return runTransaction(db, async (transaction) => {
    // The versions and the markers must come from one snapshot.
    await transaction.execute(
      sql`set transaction isolation level repeatable read`,
    );
    const visible = selectVisibleMarkers(
      transaction,
      await listCommonServers(transaction, accountId),
    );
    const prefix = sql`left(${visible.id}::text, ${sql.raw(String(MARKER_GROUP_PREFIX_LENGTH))})`;
    const digest = sql`md5(string_agg(visible::text, '' order by ${visible.id}))`;
    const groups = await transaction
      .select({
        prefix: prefix.mapWith(String),
        version: sql<string>`${prefix} || left(${digest}, ${DIGEST_LENGTH})`,
      })
      .from(visible)
      .groupBy(prefix);
    const changedPrefixes = groups
      .filter(({ version }) => !knownVersions.includes(version))
      .map((group) => group.prefix);
    return {
      markers: await transaction
        .select()
        .from(visible)
        .where(inArray(prefix, changedPrefixes)),
      versions: groups.map(({ version }) => version),
    };
  });
}
