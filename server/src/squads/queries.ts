import { randomUUID } from 'node:crypto';
import { isSameDisplayName, MAX_SQUAD_MEMBERS } from '@breachbell/domain';
import { eq, inArray, or } from 'drizzle-orm';
import { runAccountTransaction } from '../accounts/queries';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { NOW } from '../db/expressions';
import { squadMembers, squads } from '../db/schema';
import { ApiError } from '../errors';
import {
  generateInvitation,
  matchInviteCode,
  renewInvitation,
} from './invitations';
import {
  deleteMember,
  describeMember,
  findMembership,
  lockMembership,
  requireLockedMembership,
  selectSquadId,
  unshareMarkers,
  type Member,
} from './membership';
import type { MemberChanges, MemberInput, Squad, SquadInput } from './schemas';

function createAlreadyInSquadError(): ApiError {
  return new ApiError('alreadyInSquad', 'The limit is 1 squad per account');
}

function assertNameAvailable(otherMembers: Member[], name: string): void {
  if (
    otherMembers.some(({ displayName }) => isSameDisplayName(displayName, name))
  ) {
    throw new ApiError(
      'displayNameTaken',
      'displayName: another member has this name',
      { field: 'displayName' },
    );
  }
}

async function insertMember(
  transaction: Queryable,
  member: Pick<Member, 'squadId' | 'accountId' | 'displayName'>,
): Promise<void> {
  // A phone that was offline during its removal can upload a shared marker.
  await unshareMarkers(transaction, member.accountId);
  await transaction
    .insert(squadMembers)
    .values({ ...member, isConnected: true, lastContactAt: NOW });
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
  const { isWebhookShared } = membership.self;
  return squad ? { ...squad, isWebhookShared, members } : null;
}

export function createSquad(
  db: Database,
  accountId: string,
  { name, displayName }: SquadInput,
): Promise<void> {
  return runAccountTransaction(db, accountId, async (transaction) => {
    const currentSquad = await findSquad(transaction, accountId);
    // The phone repeats the request when it does not receive the response.
    if (currentSquad?.name === name && currentSquad.members[0]?.isSelf) {
      return;
    }
    if (currentSquad) {
      throw createAlreadyInSquadError();
    }
    const squadId = randomUUID();
    await transaction
      .insert(squads)
      .values({ id: squadId, name, ...generateInvitation() });
    await insertMember(transaction, { squadId, accountId, displayName });
  });
}

/** Returns the ID of the squad with `inviteCode`. Also locks the account's. */
async function lockInvitingSquad(
  transaction: Queryable,
  accountId: string,
  inviteCode: string,
): Promise<string> {
  const isInviting = matchInviteCode(inviteCode);
  // Ordered, so that two players who swap squads cannot deadlock.
  await transaction
    .select({ id: squads.id })
    .from(squads)
    .where(
      or(isInviting, inArray(squads.id, selectSquadId(transaction, accountId))),
    )
    .orderBy(squads.id)
    .for('no key update');
  const [squad] = await transaction
    .select({ id: squads.id })
    .from(squads)
    .where(isInviting);
  if (!squad) {
    throw new ApiError(
      'invalidInviteCode',
      'inviteCode: is unknown or expired',
      { field: 'inviteCode' },
    );
  }
  return squad.id;
}

/** Returns the members of the squad that the account left, if it did. */
export function joinSquad(
  db: Database,
  accountId: string,
  { inviteCode, displayName, shouldLeaveSquad }: MemberInput,
): Promise<Member[]> {
  return runAccountTransaction(db, accountId, async (transaction) => {
    const squadId = await lockInvitingSquad(transaction, accountId, inviteCode);
    const membership = await findMembership(transaction, accountId);
    if (membership?.squadId === squadId) {
      return [];
    }
    if (membership && !shouldLeaveSquad) {
      throw createAlreadyInSquadError();
    }
    const members = await transaction
      .select()
      .from(squadMembers)
      .where(eq(squadMembers.squadId, squadId));
    if (members.length >= MAX_SQUAD_MEMBERS) {
      throw new ApiError(
        'squadFull',
        `The limit is ${MAX_SQUAD_MEMBERS} members per squad`,
      );
    }
    assertNameAvailable(members, displayName);
    if (membership) {
      await deleteMember(transaction, membership, membership.self);
    }
    await insertMember(transaction, { squadId, accountId, displayName });
    return membership?.members ?? [];
  });
}

export function updateOwnMember(
  db: Database,
  accountId: string,
  changes: MemberChanges,
): Promise<void> {
  return runTransaction(db, async (transaction) => {
    const { self, members } = await requireLockedMembership(
      transaction,
      accountId,
    );
    if (changes.displayName !== undefined) {
      const otherMembers = members.filter(({ id }) => id !== self.id);
      assertNameAvailable(otherMembers, changes.displayName);
    }
    await transaction
      .update(squadMembers)
      .set(changes)
      .where(eq(squadMembers.id, self.id));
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
    const member = membership?.members.find(({ id }) => id === memberId);
    if (!membership || !member) {
      return [];
    }
    await deleteMember(transaction, membership, member);
    return membership.members;
  });
}
