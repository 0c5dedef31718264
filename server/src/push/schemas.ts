import { z } from 'zod';

// Home automation templates render a numeric value as a JSON number.
const textSchema = z
  .union([z.string(), z.number()], 'must be text')
  .transform(String);

export const pushMessageSchema = z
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
  .meta({ id: 'PushMessage' });

export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushRouteSchema = z
  .object({ routeToken: z.string() })
  .meta({ id: 'PushRoute' });
