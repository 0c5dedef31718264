import { eq, getTableName } from 'drizzle-orm';
import { ApiError } from '../errors';
import type { Queryable } from '../db/database';
import type { devices, markers, servers, titleAlarms } from '../db/schema';

/**
 * Throws if the account has more than `maxRowCount` rows in `table`. Call it
 * after the insert, in a transaction that has locked the account.
 */
export async function assertAccountLimit(
  transaction: Queryable,
  accountId: string,
  table: typeof servers | typeof devices | typeof markers | typeof titleAlarms,
  maxRowCount: number,
): Promise<void> {
  const rowCount = await transaction.$count(
    table,
    eq(table.accountId, accountId),
  );
  if (rowCount > maxRowCount) {
    throw new ApiError(
      'limitExceeded',
      `The limit is ${maxRowCount} ${getTableName(table)} per account`,
    );
  }
}
