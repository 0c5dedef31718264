import {
  getVersionChecksum,
  listVersions,
  loadSettings,
  type ConnectionRole,
  type ConnectionSettings,
} from './leaseQueries';
import type { ConnectionIndex } from './ConnectionIndex';
import type { Lease } from './Lease';
import type { CoreServices } from '../coreServices';

interface Dependencies extends Pick<CoreServices, 'db'> {
  lease: Lease;
  role: ConnectionRole;
  index: ConnectionIndex;
  openConnection(settings: ConnectionSettings): void;
}

/** Makes `index` equal to the `connections` rows in which the lease has `role`. */
export class Reconciler {
  constructor(private readonly dependencies: Dependencies) {}

  /** Comparing thousands of rows on every call would delay alarms. */
  async reconcileAll(): Promise<void> {
    const { db, lease, role, index } = this.dependencies;
    const checksum = index
      .listAll()
      .reduce((sum, { row }) => sum + row.version + 1, 0);
    if (checksum !== (await getVersionChecksum(db, lease.id, role))) {
      await this.reconcileAccounts(null);
    }
  }

  /** `accountIds` null selects every account. */
  async reconcileAccounts(accountIds: string[] | null): Promise<void> {
    const { db, lease, role, index, openConnection } = this.dependencies;
    const rows = await listVersions(db, lease.id, role, accountIds);
    const rowIds = new Set(rows.map(({ id }) => id));
    const connections =
      accountIds?.flatMap((accountId) => index.listByAccount(accountId)) ??
      index.listAll();
    connections
      .filter(({ row }) => !rowIds.has(row.id))
      .forEach((connection) => index.stopConnection(connection));

    const changedIds = rows
      .filter(({ id, version }) => index.findById(id)?.row.version !== version)
      .map(({ id }) => id);
    for (const settings of await loadSettings(db, changedIds)) {
      const connection = index.findById(settings.connection.id);
      if (connection) {
        connection.applySettings(settings);
      } else {
        openConnection(settings);
      }
    }
  }
}
