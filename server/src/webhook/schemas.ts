import { z } from 'zod';

// Home automation templates render a numeric value as a JSON number.
const textSchema = z
  .union([z.string(), z.number()], 'must be text')
  .transform(String);

export const webhookMessageSchema = z
  .object({
    title: textSchema.nullish().describe('Required without `channelId`'),
    message: textSchema.nullish(),
    serverName: textSchema.nullish(),
    isTest: z
      .union([z.boolean(), z.stringbool()], 'must be true or false')
      .optional(),
    channelId: z
      .enum(['alarm', 'pairing'])
      .optional()
      .describe("Selects the game's notification shape"),
    body: z
      .union(
        [z.string(), z.record(z.string(), z.unknown())],
        'must be a JSON object or its text',
      )
      .optional()
      .describe('Required with `channelId`'),
  })
  .meta({ id: 'WebhookMessage' });

export type WebhookMessage = z.infer<typeof webhookMessageSchema>;

export const webhookSchema = z
  .object({ routeToken: z.string() })
  .meta({ id: 'Webhook' });
