import type { Team } from './gameData';

/** When each member of the team was last online, by platform ID. */
export type LastSeenTimes = Record<string, number>;

/** `previousTeam` is null if the connection was interrupted since. */
export function updateLastSeenTimes(
  times: LastSeenTimes,
  previousTeam: Team | null,
  team: Team,
  currentTime: number,
): LastSeenTimes {
  // A member who was online in `previousTeam` stayed so until this change.
  const seenIds = new Set(
    [...(previousTeam?.members ?? []), ...team.members]
      .filter(({ isOnline }) => isOnline)
      .map(({ platformId }) => platformId),
  );
  return Object.fromEntries(
    team.members.flatMap(({ platformId }) => {
      const time = seenIds.has(platformId) ? currentTime : times[platformId];
      return time === undefined ? [] : [[platformId, time]];
    }),
  );
}
