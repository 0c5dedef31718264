import {
  findServerForAlarm,
  MAX_DEVICES_PER_ACCOUNT,
  UNNAMED_SERVER_NAME,
} from '@breachbell/domain';
import { and, eq } from 'drizzle-orm';
import { runAccountTransaction } from '../accounts/queries';
import { titleAlarms } from '../db/schema';
import { assertAccountLimit } from '../limits/countLimits';
import type { TitleAlarmInput } from './schemas';
import type { Database, Queryable } from '../db/database';
import type { GameServer } from '@breachbell/companion';

interface TitleAlarmKey {
  accountId: string;
  id: string;
}

export async function listTitleAlarms(
  db: Queryable,
  accountId: string,
  gameServer: GameServer,
): Promise<TitleAlarmInput[]> {
  const rows = await db
    .select()
    .from(titleAlarms)
    .where(eq(titleAlarms.accountId, accountId));
  const name = gameServer.name || UNNAMED_SERVER_NAME;
  return rows.filter((row) =>
    findServerForAlarm([row.gameServer], { ...gameServer, name }),
  );
}

export function saveTitleAlarm(
  db: Database,
  key: TitleAlarmKey,
  input: TitleAlarmInput,
): Promise<void> {
  return runAccountTransaction(db, key.accountId, async (transaction) => {
    await transaction
      .insert(titleAlarms)
      .values({ ...key, ...input })
      .onConflictDoUpdate({
        target: [titleAlarms.accountId, titleAlarms.id],
        set: input,
      });
    await assertAccountLimit(
      transaction,
      key.accountId,
      titleAlarms,
      MAX_DEVICES_PER_ACCOUNT,
    );
  });
}

export async function deleteTitleAlarm(
  db: Queryable,
  { accountId, id }: TitleAlarmKey,
): Promise<void> {
  await db
    .delete(titleAlarms)
    .where(and(eq(titleAlarms.accountId, accountId), eq(titleAlarms.id, id)));
}
