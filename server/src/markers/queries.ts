import { MAX_MAP_SIZE } from '@breachbell/companion';
import { MAX_MARKERS_PER_ACCOUNT } from '@breachbell/domain';
import { and, eq, lte } from 'drizzle-orm';
import { runAccountTransaction } from '../accounts/queries';
import { markers, markerTombstones } from '../db/schema';
import { ApiError } from '../errors';
import { assertAccountLimit } from '../limits/countLimits';
import { requireServer } from '../servers/queries';
import type { MarkerInput } from './schemas';
import type { Database, Queryable } from '../db/database';

interface MarkerChange {
  isVisibleToSquad: boolean;
}

/** The columns that both the author and the squad receive. */
export const MARKER_COLUMNS = {
  id: markers.id,
  x: markers.x,
  y: markers.y,
  label: markers.label,
  colour: markers.colour,
  icon: markers.icon,
  note: markers.note,
  createdAt: markers.createdAt,
  updatedAt: markers.updatedAt,
  wipeTime: markers.wipeTime,
};

function matchMarker(
  table: typeof markers | typeof markerTombstones,
  accountId: string,
  markerId: string,
) {
  return and(eq(table.accountId, accountId), eq(table.id, markerId));
}

function assertInsideMap(marker: MarkerInput, mapSize: number): void {
  for (const field of ['x', 'y'] as const) {
    if (marker[field] < 0 || marker[field] > mapSize) {
      throw new ApiError(
        'outsideMap',
        `${field}: must be between 0 and ${mapSize}, received ${marker[field]}`,
        { field },
      );
    }
  }
}

async function assertNotDeleted(
  db: Queryable,
  accountId: string,
  markerId: string,
): Promise<void> {
  const condition = matchMarker(markerTombstones, accountId, markerId);
  if ((await db.$count(markerTombstones, condition)) > 0) {
    throw new ApiError('markerDeleted', `Marker ${markerId} was deleted`, {
      field: 'id',
    });
  }
}

export function listMarkers(
  db: Queryable,
  accountId: string,
): Promise<MarkerInput[]> {
  return db
    .select({
      ...MARKER_COLUMNS,
      serverId: markers.serverId,
      isShared: markers.isShared,
    })
    .from(markers)
    .where(eq(markers.accountId, accountId))
    .orderBy(markers.createdAt, markers.id);
}

export function saveMarker(
  db: Database,
  accountId: string,
  marker: MarkerInput,
): Promise<MarkerChange> {
  const { id, serverId } = marker;
  return runAccountTransaction(db, accountId, async (transaction) => {
    await assertNotDeleted(transaction, accountId, id);
    const server = await requireServer(transaction, { accountId, serverId });
    assertInsideMap(marker, server.mapSize ?? MAX_MAP_SIZE);

    const [previous] = await transaction
      .select({ isShared: markers.isShared })
      .from(markers)
      .where(matchMarker(markers, accountId, id));
    await transaction
      .insert(markers)
      .values({ accountId, ...marker })
      .onConflictDoUpdate({
        target: [markers.accountId, markers.id],
        set: marker,
        setWhere: lte(markers.updatedAt, marker.updatedAt),
      });
    if (!previous) {
      await assertAccountLimit(
        transaction,
        accountId,
        markers,
        MAX_MARKERS_PER_ACCOUNT,
      );
    }
    return { isVisibleToSquad: marker.isShared || previous?.isShared === true };
  });
}

export function deleteMarker(
  db: Database,
  accountId: string,
  markerId: string,
): Promise<MarkerChange> {
  return runAccountTransaction(db, accountId, async (transaction) => {
    // Also for an unknown ID, because a delayed creation can arrive later.
    await transaction
      .insert(markerTombstones)
      .values({ accountId, id: markerId })
      .onConflictDoNothing();
    const [deleted] = await transaction
      .delete(markers)
      .where(matchMarker(markers, accountId, markerId))
      .returning({ isShared: markers.isShared });
    return { isVisibleToSquad: deleted?.isShared === true };
  });
}
