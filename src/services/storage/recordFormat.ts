import { z } from 'zod';

/** Incrementing it requires a table of migrations like `VERSION_1_MIGRATIONS`. */
const FORMAT_VERSION = 2;

const envelopeSchema = z.object({
  formatVersion: z.literal([1, FORMAT_VERSION]),
  data: z.unknown().optional(),
  /** Replaces `data` for a list that is stored in pages. */
  pageIds: z.array(z.int()).optional(),
});

export type Envelope = z.infer<typeof envelopeSchema>;

/** Returns a record's name without its server ID. */
export function getBaseName(recordName: string): string {
  return recordName.replace(/\/.*/, '');
}

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

export function serializePageIndex(pageIds: number[]): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, pageIds });
}

/** Throws if `text` is not a record of a known version. */
export function parseEnvelope(text: string): Envelope {
  return envelopeSchema.parse(JSON.parse(text));
}

/**
 * Parses a record that has neither pages nor a migration. Throws if it does not
 * fit `schema`.
 */
export function parseRecord<Value>(
  text: string,
  schema: z.ZodType<Value>,
): Value {
  return schema.parse(parseEnvelope(text).data);
}
