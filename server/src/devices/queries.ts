import { MAX_DEVICES_PER_ACCOUNT } from '@breachbell/domain';
import { and, eq } from 'drizzle-orm';
import { runAccountTransaction } from '../accounts/queries';
import { findConnection } from '../connections/queries';
import { devices } from '../db/schema';
import { assertAccountLimit } from '../limits/countLimits';
import { matchServerKey, requireServer } from '../servers/queries';
import type { Device, DeviceInput, DeviceKey } from './schemas';
import type { Database, Queryable } from '../db/database';
import type { ServerKey } from '../servers/schemas';

function matchDeviceKey(key: DeviceKey) {
  return and(matchServerKey(devices, key), eq(devices.entityId, key.entityId));
}

export async function findDevice(
  db: Queryable,
  key: DeviceKey,
): Promise<Device | undefined> {
  const [device] = await db.select().from(devices).where(matchDeviceKey(key));
  return device;
}

export function listAlarmDevices(
  db: Queryable,
  key: ServerKey,
): Promise<Device[]> {
  return db
    .select()
    .from(devices)
    .where(and(matchServerKey(devices, key), eq(devices.type, 'alarm')));
}

export function saveDevice(
  db: Database,
  key: DeviceKey,
  input: DeviceInput,
): Promise<void> {
  return runAccountTransaction(db, key.accountId, async (transaction) => {
    await requireServer(transaction, key);
    const connection = await findConnection(transaction, key);
    await transaction
      .insert(devices)
      .values({ ...key, ...input })
      .onConflictDoUpdate({
        target: [devices.accountId, devices.serverId, devices.entityId],
        // The holder of the connection has the newer value.
        set: connection?.isRequested
          ? { ...input, lastValue: undefined }
          : input,
      });
    await assertAccountLimit(
      transaction,
      key.accountId,
      devices,
      MAX_DEVICES_PER_ACCOUNT,
    );
  });
}

export async function deleteDevice(
  db: Queryable,
  key: DeviceKey,
): Promise<void> {
  await db.delete(devices).where(matchDeviceKey(key));
}
