import { OpenAPIHono } from '@hono/zod-openapi';
import { createValidationError } from '../errors';
import type { Services } from '../services';
import type { HttpBindings } from '@hono/node-server';

export interface AppEnv {
  Bindings: HttpBindings & { services: Services };
  Variables: {
    clientAddress: string;
    /** Set on every route that is not public. */
    accountId: string;
  };
}

export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    // A pasted webhook URL can end in a slash.
    strict: false,
    defaultHook: (result) => {
      if (!result.success) {
        throw createValidationError(result.error);
      }
    },
  });
}
