import { teamSchema } from '@breachbell/companion';
import { z } from 'zod';
import type { RecordStorage } from '../services/storage/RecordStorage';
import type { Scheduler, Team } from '@breachbell/companion';

const teamMemberSchema = teamSchema.shape.members.element.extend({
  /** When this phone last saw the member online. The game sends no such time. */
  lastSeenAt: z.number().nullable(),
});

const teamSnapshotSchema = teamSchema.extend({
  members: z.array(teamMemberSchema),
  updatedAt: z.number(),
});

export type TeamSnapshot = z.infer<typeof teamSnapshotSchema>;
export type TeamMember = z.infer<typeof teamMemberSchema>;

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
}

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

  applyTeam(serverId: string, team: Team): void {
    const currentTime = this.dependencies.scheduler.getTime();
    this.getRecord(serverId).update((previousTeam) => ({
      ...team,
      updatedAt: currentTime,
      members: team.members.map((member) => {
        const previousMember = previousTeam?.members.find(
          ({ platformId }) => platformId === member.platformId,
        );
        const previousTime = previousMember?.lastSeenAt ?? null;
        const lastSeenAt = member.isOnline ? currentTime : previousTime;
        return { ...member, lastSeenAt };
      }),
    }));
  }

  removeTeam(serverId: string): void {
    this.getRecord(serverId).set(null);
  }
}
