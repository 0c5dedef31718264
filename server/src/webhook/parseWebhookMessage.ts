import { createFieldError, createValidationError } from '../errors';
import { webhookMessageSchema, type WebhookMessage } from './schemas';

export type Field = [name: string, value: unknown];

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

const FIELD_NAMES = new Map([
  ...Object.keys(webhookMessageSchema.shape).map(
    (name) => [normalizeName(name), name] as const,
  ),
  ['server_name', 'serverName'],
  ['is_test', 'isTest'],
]);

export function isKnownField(name: string): boolean {
  return FIELD_NAMES.has(normalizeName(name));
}

/** Lower-cases every key inside `value`. */
function normalizeKeys(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(normalizeKeys);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([name, child]) => [
      normalizeName(name),
      normalizeKeys(child),
    ]),
  );
}

/** Templates render an unset variable as null or as an empty string. */
function isBlank(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/** Matches names in any letter case, and ignores blank and unknown fields. */
export function parseWebhookMessage(fields: Field[]): WebhookMessage {
  const values = new Map<string, unknown>();
  for (const [receivedName, value] of fields) {
    const name = FIELD_NAMES.get(normalizeName(receivedName));
    if (name === undefined || isBlank(value)) {
      continue;
    }
    if (values.has(name) && values.get(name) !== value) {
      throw createFieldError(name, 'is given twice with different values');
    }
    // The keys of a game notification's `body` are case-sensitive.
    values.set(name, name === 'body' ? value : normalizeKeys(value));
  }
  const result = webhookMessageSchema.safeParse(Object.fromEntries(values));
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
}
