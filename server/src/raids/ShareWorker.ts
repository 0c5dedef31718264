import { findServerForAlarm } from '@breachbell/domain';
import { eq, sql } from 'drizzle-orm';
import { claimTestTrip } from '../alarmTests/queries';
import { runTransaction, type Queryable } from '../db/database';
import { events, pendingShares } from '../db/schema';
import { forwardOwnAlarm } from '../forwarding/forwardOwnAlarm';
import { getGameServer, listServerRows } from '../servers/queries';
import { BatchQueue } from '../utils/BatchQueue';
import { shareAlarm, shareWebhookAlarm } from './shareAlarm';
import { publishRaidUpdate, type RaidUpdate } from './squadAlarms';
import type { CoreServices } from '../coreServices';
import type { EventDelivery } from '../events/EventDelivery';

// Fewer than the pool's connections, so that a burst does not block requests.
const CONCURRENT_TRANSACTION_COUNT = 4;

interface Dependencies extends Pick<CoreServices, 'db' | 'io' | 'logger'> {
  eventDelivery: EventDelivery;
}

type PendingShare = typeof pendingShares.$inferSelect;

/** Prefers another account, so that one account's backlog delays no other. */
async function takePendingShare(
  transaction: Queryable,
  previousAccountId: string | null,
): Promise<PendingShare | undefined> {
  const oldestId = transaction
    .select({ id: pendingShares.id })
    .from(pendingShares)
    .orderBy(
      sql`${pendingShares.accountId} = ${previousAccountId}`,
      pendingShares.id,
    )
    .limit(1)
    .for('update', { skipLocked: true });
  const [share] = await transaction
    .delete(pendingShares)
    .where(eq(pendingShares.id, oldestId))
    .returning();
  return share;
}

async function shareStoredAlarm(
  transaction: Queryable,
  { accountId, alarm }: PendingShare,
): Promise<RaidUpdate | null> {
  const servers = await listServerRows(transaction, accountId);
  const server = findServerForAlarm(servers, alarm.gameServer);
  const isTest =
    alarm.isTest ||
    (server &&
      (await claimTestTrip(
        transaction,
        { accountId, serverId: server.id },
        alarm,
      )));
  if (isTest) {
    return null;
  }
  const ownAlarm = { ...alarm, id: alarm.eventId };
  const update = server
    ? await shareAlarm(transaction, server, ownAlarm)
    : await shareWebhookAlarm(transaction, accountId, ownAlarm);
  await forwardOwnAlarm(
    transaction,
    { accountId, serverId: server?.id },
    {
      ...ownAlarm,
      gameServer: server ? getGameServer(server) : alarm.gameServer,
      squadRaidId: update?.raidId ?? null,
    },
  );
  if (update) {
    // The sender counts as delivered when this event is acknowledged.
    await transaction
      .update(events)
      .set({ raidId: update.raidId })
      .where(eq(events.id, alarm.eventId));
  }
  return update;
}

/** Offers the alarms in the `pending_shares` outbox to squads and to forwarding. */
export class ShareWorker {
  private readonly runQueue: BatchQueue<void>;

  constructor(private readonly dependencies: Dependencies) {
    this.runQueue = new BatchQueue('shares', dependencies.logger, () =>
      this.shareAllAlarms(),
    );
  }

  async processOutbox(): Promise<void> {
    await this.runQueue.addItem();
  }

  waitUntilIdle(): Promise<void> {
    return this.runQueue.waitUntilEmpty();
  }

  private async shareAllAlarms(): Promise<void> {
    const shareCount = await this.dependencies.db.$count(pendingShares);
    const length = Math.min(shareCount, CONCURRENT_TRANSACTION_COUNT);
    await Promise.all(
      Array.from({ length }, () => this.shareAlarmsInSequence()),
    );
  }

  private async shareAlarmsInSequence(): Promise<void> {
    const { db } = this.dependencies;
    let isOutboxEmpty = false;
    let previousAccountId: string | null = null;
    while (!isOutboxEmpty) {
      const update = await runTransaction(db, async (transaction) => {
        const share = await takePendingShare(transaction, previousAccountId);
        previousAccountId = share?.accountId ?? null;
        isOutboxEmpty = !share;
        return share ? shareStoredAlarm(transaction, share) : null;
      });
      publishRaidUpdate(this.dependencies, update);
    }
  }
}
