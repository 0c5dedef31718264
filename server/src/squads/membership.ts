import { and, eq, inArray } from 'drizzle-orm';
import { markers, squadMembers, squads } from '../db/schema';
import { ApiError } from '../errors';
import { renewInvitation } from './invitations';
import type { Queryable } from '../db/database';

export type Member = typeof squadMembers.$inferSelect;

/** A squad as one of its members sees it. `members` includes `self`. */
export interface Membership {
  squadId: string;
  self: Member;
  members: Member[];
}

export function selectSquadId(db: Queryable, accountId: string) {
  return db
    .select({ squadId: squadMembers.squadId })
    .from(squadMembers)
    .where(eq(squadMembers.accountId, accountId));
}

/** Builds the condition that a member is in the same squad as the account. */
export function matchSquadOfAccount(db: Queryable, accountId: string) {
  return inArray(squadMembers.squadId, selectSquadId(db, accountId));
}

export function describeMember(member: Member, self: Member) {
  return {
    memberId: member.id,
    displayName: member.displayName,
    isSelf: member.id === self.id,
  };
}

export async function findMembership(
  db: Queryable,
  accountId: string,
): Promise<Membership | null> {
  const members = await db
    .select()
    .from(squadMembers)
    .where(matchSquadOfAccount(db, accountId))
    .orderBy(squadMembers.joinedAt, squadMembers.id);
  const self = members.find((member) => member.accountId === accountId);
  return self ? { squadId: self.squadId, self, members } : null;
}

/** Locks the account's squad, which serialises changes to members and raids. */
export async function lockMembership(
  transaction: Queryable,
  accountId: string,
): Promise<Membership | null> {
  const [squad] = await transaction
    .select({ id: squads.id })
    .from(squads)
    .where(inArray(squads.id, selectSquadId(transaction, accountId)))
    .for('no key update');
  // A second query, because the account can be removed while the first waits.
  return squad ? findMembership(transaction, accountId) : null;
}

export async function requireLockedMembership(
  transaction: Queryable,
  accountId: string,
): Promise<Membership> {
  const membership = await lockMembership(transaction, accountId);
  if (!membership) {
    throw new ApiError('notFound', 'The account is not in a squad');
  }
  return membership;
}

/** A marker is shared with one squad, and must not appear in the next. */
export async function unshareMarkers(
  db: Queryable,
  accountId: string,
): Promise<void> {
  await db
    .update(markers)
    .set({ isShared: false })
    .where(and(eq(markers.accountId, accountId), eq(markers.isShared, true)));
}

/**
 * Deletes a member of a locked squad, and the squad with its last member.
 * Otherwise it replaces the invite code, which the member still knows.
 */
export async function deleteMember(
  transaction: Queryable,
  { squadId, members }: Membership,
  member: Member,
): Promise<void> {
  await transaction.delete(squadMembers).where(eq(squadMembers.id, member.id));
  await unshareMarkers(transaction, member.accountId);
  if (members.length === 1) {
    await transaction.delete(squads).where(eq(squads.id, squadId));
  } else {
    await renewInvitation(transaction, squadId);
  }
}
