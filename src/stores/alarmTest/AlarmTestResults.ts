import { MAX_DEVICES_PER_ACCOUNT } from '@breachbell/domain';
import { z } from 'zod';
import { removeById } from '../../utils/collections';
import { getWipeState } from '../readiness/wipeState';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { AlarmSource } from '../../types/device';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { ServerStore } from '../servers/ServerStore';
import type { SquadStatusStore } from '../squad/SquadStatusStore';
import type { Scheduler } from '@breachbell/companion';

const resultSchema = z.object({
  /** That of the device or of the title alarm. */
  id: z.string(),
  arrivedAt: z.number(),
  /** In one test. Above 1 only for a title, which alarms can share. */
  tripCount: z.number().default(1),
});

export type AlarmTestResult = z.infer<typeof resultSchema>;

export interface ResultDependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  servers: ServerStore;
  connections: ConnectionStore;
  squadStatus: SquadStatusStore;
}

/** When each alarm last arrived in a test. */
export class AlarmTestResults {
  private readonly record;

  constructor(private readonly dependencies: ResultDependencies) {
    this.record = dependencies.storage.openRecord(
      'alarmTestResults',
      z.array(resultSchema),
      [],
    );
  }

  /** Returns `undefined` for a result from before the last known wipe. */
  findResult({ id, serverId }: AlarmSource): AlarmTestResult | undefined {
    const { wipeTime } = this.getWipeState(serverId);
    return this.record.value.find(
      (result) => result.id === id && result.arrivedAt >= wipeTime,
    );
  }

  canDetectWipe(serverId: string): boolean {
    return this.getWipeState(serverId).canDetectWipe;
  }

  saveResult(result: AlarmTestResult): void {
    this.record.update((results) =>
      [...removeById(results, result.id), result].slice(
        -MAX_DEVICES_PER_ACCOUNT,
      ),
    );
  }

  private getWipeState(serverId: string) {
    const { servers, connections, squadStatus, scheduler } = this.dependencies;
    const server = servers.findServer(serverId);
    return getWipeState(
      connections,
      server,
      server && squadStatus.findTeammateSource(server),
      scheduler.getTime(),
    );
  }
}
