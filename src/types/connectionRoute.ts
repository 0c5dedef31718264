import { z } from 'zod';

/**
 * The backend connects to a game server's address. The phone connects to its
 * UUID, through the companion service.
 */
export const connectionRouteSchema = z.enum(['backend', 'companion']);

export type ConnectionRoute = z.infer<typeof connectionRouteSchema>;
