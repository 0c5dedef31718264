import { and, count, eq, gt, sql } from 'drizzle-orm';
import { getDatabaseTime, isAnyOf } from '../db/expressions';
import { events, raids } from '../db/schema';
import type { Queryable } from '../db/database';
import type { Membership } from '../squads/membership';

const SHARING_WINDOW_MS = 60_000;
const MAX_ALARMS_PER_SENDER = 60;
// Lower, so that one busy raid leaves room for a raid on another game server.
const MAX_ALARMS_PER_GAME_SERVER = 20;

/** The transaction must have locked the squad. */
export async function hasReachedSharingLimit(
  transaction: Queryable,
  { self, members }: Membership,
  gameServerKey: string,
): Promise<boolean> {
  const countsByRecipient = await transaction
    .select({
      totalCount: count(),
      gameServerCount:
        sql`count(*) filter (where ${raids.gameServerKey} = ${gameServerKey})`.mapWith(
          Number,
        ),
    })
    .from(events)
    .innerJoin(raids, eq(raids.id, events.raidId))
    .where(
      and(
        isAnyOf(
          events.memberId,
          members.map(({ id }) => id),
        ),
        eq(events.senderId, self.id),
        gt(events.createdAt, getDatabaseTime(-SHARING_WINDOW_MS)),
      ),
    )
    .groupBy(events.memberId);
  return countsByRecipient.some(
    ({ totalCount, gameServerCount }) =>
      totalCount >= MAX_ALARMS_PER_SENDER ||
      gameServerCount >= MAX_ALARMS_PER_GAME_SERVER,
  );
}
