import { z } from 'zod';

/** Incrementing it requires a migration of the previous version's records. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Throws if `text` is not a record of a known version that fits `schema`. */
export function parseRecord<Value>(
  text: string,
  schema: z.ZodType<Value>,
): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
}
