import { and, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { getDatabaseTime, isAnyOf, NOW } from '../db/expressions';
import { squadMembers } from '../db/schema';
import { isPhoneLocal, listLocalAccountIds } from '../realtime/phones';
import { notifyMembers } from './notices';
import type { CoreServices } from '../coreServices';
import type { PhoneSocket } from '../realtime/types';
import type { PeriodicTask } from '../utils/periodicTask';

const PUBLISH_INTERVAL_MS = 500;
const CONTACT_INTERVAL_MS = 30_000;
/** Marks the phones of a crashed process as disconnected. */
const CONTACT_TIMEOUT_MS = 3 * CONTACT_INTERVAL_MS;

/**
 * Stores which members' phones are connected, and announces each change of a
 * squad's status. Changes are batched, so a quick reconnect wakes no phone.
 */
export class SquadStatusPublisher {
  /** Account ID to whether its phone is connected, until it is stored. */
  private readonly unsavedStates = new Map<string, boolean>();
  private readonly changedAccountIds = new Set<string>();

  constructor(private readonly dependencies: Pick<CoreServices, 'db' | 'io'>) {
    const { io } = dependencies;
    io.on('connection', (socket) => this.trackSocket(socket));
    // These phones have moved to another process, which stores their state.
    io.on('phonesConnected', (accountIds) =>
      accountIds.forEach((accountId) => this.unsavedStates.delete(accountId)),
    );
  }

  get tasks(): PeriodicTask[] {
    return [
      {
        name: 'publishSquadStatus',
        intervalMs: PUBLISH_INTERVAL_MS,
        run: () => this.publishChanges(),
      },
      {
        name: 'renewMemberContacts',
        intervalMs: CONTACT_INTERVAL_MS,
        run: () => this.renewContacts(),
      },
    ];
  }

  /** Has no effect for an account without a squad. */
  announceChange(accountId: string): void {
    this.changedAccountIds.add(accountId);
  }

  private trackSocket(socket: PhoneSocket): void {
    const { accountId } = socket.data;
    this.unsavedStates.set(accountId, true);
    // A late announcement of an earlier connection can supersede a live socket.
    socket.conn.on('heartbeat', () => {
      if (socket.data.isSuperseded) {
        this.unsavedStates.set(accountId, true);
      }
    });
    socket.on('disconnect', () => {
      if (
        !socket.data.isSuperseded &&
        !isPhoneLocal(this.dependencies.io, accountId)
      ) {
        this.unsavedStates.set(accountId, false);
      }
    });
  }

  /** If it fails, `renewContacts` restores the connection states. */
  private async publishChanges(): Promise<void> {
    const states = [...this.unsavedStates];
    this.unsavedStates.clear();
    for (const isConnected of [true, false]) {
      const accountIds = states
        .filter(([, state]) => state === isConnected)
        .map(([accountId]) => accountId);
      await this.saveContacts(accountIds, isConnected);
    }
    await this.notifySquads();
  }

  private async saveContacts(
    accountIds: string[],
    isConnected: boolean,
  ): Promise<void> {
    if (accountIds.length === 0) {
      return;
    }
    const { db } = this.dependencies;
    const isListed = isAnyOf(squadMembers.accountId, accountIds);
    await db.update(squadMembers).set({ lastContactAt: NOW }).where(isListed);
    await this.setConnected(isListed, isConnected);
  }

  private async renewContacts(): Promise<void> {
    const { io } = this.dependencies;
    await this.saveContacts(
      listLocalAccountIds(io).filter((accountId) =>
        isPhoneLocal(io, accountId),
      ),
      true,
    );
    await this.setConnected(
      lt(squadMembers.lastContactAt, getDatabaseTime(-CONTACT_TIMEOUT_MS)),
      false,
    );
  }

  private async setConnected(
    condition: SQL,
    isConnected: boolean,
  ): Promise<void> {
    const changedMembers = await this.dependencies.db
      .update(squadMembers)
      .set({ isConnected })
      .where(and(condition, eq(squadMembers.isConnected, !isConnected)))
      .returning({ accountId: squadMembers.accountId });
    changedMembers.forEach(({ accountId }) => this.announceChange(accountId));
  }

  private async notifySquads(): Promise<void> {
    const { db, io } = this.dependencies;
    const accountIds = [...this.changedAccountIds];
    if (accountIds.length === 0) {
      return;
    }
    this.changedAccountIds.clear();
    const squadIds = db
      .select({ squadId: squadMembers.squadId })
      .from(squadMembers)
      .where(isAnyOf(squadMembers.accountId, accountIds));
    const members = await db
      .select({ accountId: squadMembers.accountId })
      .from(squadMembers)
      .where(
        and(
          inArray(squadMembers.squadId, squadIds),
          eq(squadMembers.isConnected, true),
        ),
      );
    notifyMembers(io, members, 'status');
  }
}
