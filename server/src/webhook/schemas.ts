import { stripVTControlCharacters } from 'node:util';
import { z } from 'zod';

// Home automation templates render a numeric value as a JSON number, and
// the output of a script can contain terminal colour codes.
const textSchema = z
  .union([z.string(), z.number()], 'must be text')
  .transform((value) => stripVTControlCharacters(String(value)));

const embedSchema = z.object({
  title: textSchema.nullish(),
  description: textSchema.nullish(),
  fields: z
    .array(
      z.object({ name: textSchema.nullish(), value: textSchema.nullish() }),
    )
    .nullish(),
  author: z.object({ name: textSchema.nullish() }).nullish(),
  footer: z.object({ text: textSchema.nullish() }).nullish(),
});

export type Embed = z.infer<typeof embedSchema>;

export const webhookMessageSchema = z
  .object({
    title: textSchema.nullish().describe('By default the first line of text'),
    message: textSchema.nullish(),
    content: textSchema.nullish(),
    text: textSchema.nullish(),
    embeds: z.array(embedSchema).optional(),
    serverName: textSchema.nullish(),
    isTest: z
      .union(
        [z.boolean(), textSchema.pipe(z.string().trim()).pipe(z.stringbool())],
        'must be true or false',
      )
      .nullish(),
    channelId: z
      .enum(['alarm', 'pairing'])
      .optional()
      .describe("Selects the game's notification shape"),
    body: z
      .union(
        [textSchema, z.record(z.string(), z.unknown())],
        'must be text or a JSON object',
      )
      .optional()
      .describe(
        'Text, or with `channelId` the JSON object of the notification',
      ),
  })
  .meta({ id: 'WebhookMessage' });

export type WebhookMessage = z.infer<typeof webhookMessageSchema>;

export const webhookSchema = z
  .object({ routeToken: z.string() })
  .meta({ id: 'Webhook' });
