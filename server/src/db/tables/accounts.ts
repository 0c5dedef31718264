import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochTime } from '../columns';
import { NOW } from '../expressions';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  sessionTokenHash: text().notNull().unique('accounts_session_token_unique'),
  lastContactAt: epochTime().notNull().default(NOW),
});

/** Deleting an account deletes every row that has this column. */
export function createAccountIdColumn() {
  return uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
}

export const webhooks = pgTable('push_routes', {
  accountId: createAccountIdColumn().primaryKey(),
  tokenHash: text().notNull().unique('push_routes_token_unique'),
  encryptedToken: text().notNull(),
});
