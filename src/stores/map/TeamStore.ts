import { teamSchema } from '@breachbell/companion';
import { z } from 'zod';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Server } from '../../types/server';
import type {
  GameMarker,
  LastSeenTimes,
  Scheduler,
  Team,
} from '@breachbell/companion';

const FALLBACK_NAME_DIGIT_COUNT = 4;

const storedMemberSchema = teamSchema.shape.members.element.extend({
  /** When the member was last seen online. The game sends no such time. */
  lastSeenAt: z.number().nullable(),
});

const teamSnapshotSchema = teamSchema.extend({
  members: z.array(storedMemberSchema),
  updatedAt: z.number(),
});

type StoredMember = z.infer<typeof storedMemberSchema>;

export type TeamSnapshot = z.infer<typeof teamSnapshotSchema>;
export type MemberStatus = 'online' | 'dead' | 'offline';

export interface TeamMember extends StoredMember {
  /** Unlike `name`, never empty. */
  displayName: string;
  status: MemberStatus;
  isSelf: boolean;
  isLeader: boolean;
}

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
}

function getMemberName({ name, platformId }: StoredMember): string {
  return name || `Player ${platformId.slice(-FALLBACK_NAME_DIGIT_COUNT)}`;
}

function getMemberStatus({ isOnline, isAlive }: StoredMember): MemberStatus {
  if (!isAlive) {
    return 'dead';
  }
  return isOnline ? 'online' : 'offline';
}

/** The player's in-game team on each server, as last reported. */
export class TeamStore {
  private readonly getRecord;

  constructor(private readonly dependencies: Dependencies) {
    this.getRecord = dependencies.storage.openServerRecords(
      'team',
      teamSnapshotSchema.nullable(),
      null,
    );
  }

  loadTeam(serverId: string): Promise<void> {
    return this.getRecord(serverId).load();
  }

  getTeam(serverId: string): TeamSnapshot | null {
    return this.getRecord(serverId).value;
  }

  findMember(
    serverId: string,
    platformId: string | null,
  ): StoredMember | undefined {
    return this.getTeam(serverId)?.members.find(
      (member) => member.platformId === platformId,
    );
  }

  /** Returns the player first, and then the others in the game's order. */
  getMembers(server: Server): TeamMember[] {
    const team = this.getTeam(server.id);
    const members = (team?.members ?? []).map((member) => {
      const isSelf = member.platformId === server.platformId;
      return {
        ...member,
        displayName: isSelf ? 'You' : getMemberName(member),
        status: getMemberStatus(member),
        isSelf,
        isLeader: member.platformId === team?.leaderPlatformId,
      };
    });
    return [
      ...members.filter(({ isSelf }) => isSelf),
      ...members.filter(({ isSelf }) => !isSelf),
    ];
  }

  /** `lastSeenTimes` is what the connection has seen since earlier snapshots. */
  applyTeam(
    serverId: string,
    team: Team,
    lastSeenTimes: LastSeenTimes = {},
  ): void {
    const currentTime = this.dependencies.scheduler.getTime();
    this.getRecord(serverId).update((previousTeam) => ({
      ...team,
      updatedAt: currentTime,
      members: team.members.map((member) => {
        const previousMember = previousTeam?.members.find(
          ({ platformId }) => platformId === member.platformId,
        );
        const lastSeenAt = member.isOnline
          ? currentTime
          : Math.max(
              previousMember?.lastSeenAt ?? 0,
              lastSeenTimes[member.platformId] ?? 0,
            ) || null;
        return { ...member, lastSeenAt };
      }),
    }));
  }

  /** Moves members to their player markers, which are polled more often. */
  applyPositions(serverId: string, markers: readonly GameMarker[]): void {
    const positions = new Map(
      markers
        .filter(({ kind }) => kind === 'player')
        .map(({ platformId, x, y }) => [platformId, { x, y }]),
    );
    this.getRecord(serverId).update(
      (team) =>
        team && {
          ...team,
          members: team.members.map((member) => ({
            ...member,
            ...positions.get(member.platformId),
          })),
        },
    );
  }

  removeTeam(serverId: string): void {
    this.getRecord(serverId).set(null);
  }
}
