import { getGridLabel } from '@breachbell/companion';
import { joinParts } from '../../utils/formatText';
import { formatAge, formatDuration } from '../../utils/formatTime';
import type { TeamMember } from '../../stores/map/TeamStore';
import type { Server } from '../../types/server';
import type { Clock } from '../../utils/formatTime';
import type { Position } from '@breachbell/companion';

export interface MemberContext {
  server: Server;
  isLive: boolean;
  clock: Clock;
}

/** Returns the grid cell of `position`, or `null` before the map size is known. */
export function getLocationLabel(position: Position, { mapSize }: Server) {
  return mapSize === null
    ? null
    : (getGridLabel(position, mapSize) ?? 'Off the grid');
}

function describeActivity(
  { isOnline, isAlive, lastSeenAt, spawnedAt, diedAt }: TeamMember,
  { isLive, clock }: MemberContext,
): string {
  const death =
    !isAlive && diedAt !== null && `Died ${formatAge(diedAt, clock)}`;
  // A cached "online" does not show that the member is still alive.
  if (!isOnline || !isLive) {
    return joinParts(
      death,
      lastSeenAt === null
        ? 'Not seen online yet'
        : `Last seen ${formatAge(lastSeenAt, clock)}`,
    );
  }
  return joinParts(
    death,
    isAlive &&
      spawnedAt !== null &&
      `Alive for ${formatDuration(clock.currentTime - spawnedAt)}`,
  );
}

export function describeMember(member: TeamMember, context: MemberContext) {
  return joinParts(
    getLocationLabel(member, context.server),
    member.isLeader && 'Leader',
    describeActivity(member, context),
  );
}
