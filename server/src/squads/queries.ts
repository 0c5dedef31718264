import { randomInt, randomUUID } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  MAX_SQUAD_MEMBERS,
} from '@breachbell/domain';
import { and, eq, gt } from 'drizzle-orm';
import { runAccountTransaction } from '../accounts/queries';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { getDatabaseTime, NOW } from '../db/expressions';
import { squadMembers, squads } from '../db/schema';
import { ApiError } from '../errors';
import {
  deleteMember,
  describeMember,
  findMembership,
  lockMembership,
  requireLockedMembership,
  type Member,
} from './membership';
import type { MemberInput, Squad, SquadInput } from './schemas';

const INVITE_CODE_LIFETIME_MS = 7 * 24 * 3_600_000;

function generateInvitation() {
  const symbols = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  );
  return {
    inviteCode: symbols.join(''),
    inviteCodeExpiresAt: getDatabaseTime(INVITE_CODE_LIFETIME_MS),
  };
}

async function renewInvitation(db: Queryable, squadId: string): Promise<void> {
  await db
    .update(squads)
    .set(generateInvitation())
    .where(eq(squads.id, squadId));
}

function createAlreadyInSquadError(): ApiError {
  return new ApiError('alreadyInSquad', 'The limit is 1 squad per account');
}

export async function findSquad(
  db: Queryable,
  accountId: string,
): Promise<Squad | null> {
  const membership = await findMembership(db, accountId);
  if (!membership) {
    return null;
  }
  const [squad] = await db
    .select()
    .from(squads)
    .where(eq(squads.id, membership.squadId));
  const members = membership.members.map((member) => ({
    ...describeMember(member, membership.self),
    joinedAt: member.joinedAt,
  }));
  return squad ? { ...squad, members } : null;
}

export function createSquad(
  db: Database,
  accountId: string,
  { name, displayName }: SquadInput,
): Promise<void> {
  return runAccountTransaction(db, accountId, async (transaction) => {
    if (await findMembership(transaction, accountId)) {
      throw createAlreadyInSquadError();
    }
    const squadId = randomUUID();
    await transaction
      .insert(squads)
      .values({ id: squadId, name, ...generateInvitation() });
    await transaction
      .insert(squadMembers)
      .values({ squadId, accountId, displayName });
  });
}

export function joinSquad(
  db: Database,
  accountId: string,
  { inviteCode, displayName }: MemberInput,
): Promise<void> {
  return runAccountTransaction(db, accountId, async (transaction) => {
    const [squad] = await transaction
      .select({ id: squads.id })
      .from(squads)
      .where(
        and(
          eq(squads.inviteCode, inviteCode),
          gt(squads.inviteCodeExpiresAt, NOW),
        ),
      )
      .for('no key update');
    if (!squad) {
      throw new ApiError(
        'invalidInviteCode',
        'inviteCode: is unknown or expired',
        {
          field: 'inviteCode',
        },
      );
    }
    const membership = await findMembership(transaction, accountId);
    if (membership?.squadId === squad.id) {
      return;
    }
    if (membership) {
      throw createAlreadyInSquadError();
    }
    const memberCount = await transaction.$count(
      squadMembers,
      eq(squadMembers.squadId, squad.id),
    );
    if (memberCount >= MAX_SQUAD_MEMBERS) {
      throw new ApiError(
        'squadFull',
        `The limit is ${MAX_SQUAD_MEMBERS} members per squad`,
      );
    }
    await transaction
      .insert(squadMembers)
      .values({ squadId: squad.id, accountId, displayName });
  });
}

export function replaceInviteCode(
  db: Database,
  accountId: string,
): Promise<void> {
  return runTransaction(db, async (transaction) => {
    const { squadId } = await requireLockedMembership(transaction, accountId);
    await renewInvitation(transaction, squadId);
  });
}

/** Returns the members to notify, including the removed one. */
export function removeMember(
  db: Database,
  accountId: string,
  memberId: string,
): Promise<Member[]> {
  return runTransaction(db, async (transaction) => {
    const membership = await lockMembership(transaction, accountId);
    if (!membership?.members.some(({ id }) => id === memberId)) {
      return [];
    }
    await deleteMember(transaction, membership, memberId);
    if (memberId !== membership.self.id) {
      await renewInvitation(transaction, membership.squadId);
    }
    return membership.members;
  });
}
