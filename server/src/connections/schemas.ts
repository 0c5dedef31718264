import {
  connectionStatusSchema,
  platformIdSchema,
  playerTokenSchema,
} from '@breachbell/companion';
import { z } from 'zod';

export const statusSchema = connectionStatusSchema.meta({
  id: 'ConnectionStatus',
});

export const credentialsSchema = z
  .object({ platformId: platformIdSchema, playerToken: playerTokenSchema })
  .meta({ id: 'CredentialsInput' });

export type Credentials = z.infer<typeof credentialsSchema>;
