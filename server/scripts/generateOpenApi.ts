import { writeFileSync } from 'node:fs';
import { OpenAPIHono } from '@hono/zod-openapi';
import * as accounts from '../src/accounts/routes';
import * as connections from '../src/connections/routes';
import * as devices from '../src/devices/routes';
import * as health from '../src/health/routes';
import * as markers from '../src/markers/routes';
import * as push from '../src/push/routes';
import * as raids from '../src/raids/routes';
import {
  acknowledgementSchema,
  clientEventsSchema,
  serverEventsSchema,
} from '../src/realtime/schemas';
import * as servers from '../src/servers/routes';
import * as squads from '../src/squads/routes';

const api = new OpenAPIHono();
const registry = api.openAPIRegistry;
for (const route of Object.values({
  ...health,
  ...accounts,
  ...servers,
  ...connections,
  ...devices,
  ...push,
  ...markers,
  ...squads,
  ...raids,
})) {
  registry.registerPath(route);
}
registry.registerComponent('securitySchemes', 'sessionToken', {
  type: 'http',
  scheme: 'bearer',
});
registry.register('ClientEvents', clientEventsSchema);
registry.register('ServerEvents', serverEventsSchema);
registry.register('Acknowledgement', acknowledgementSchema);

const document = api.getOpenAPI31Document({
  openapi: '3.1.0',
  info: {
    title: 'Breachbell backend',
    version: '1.0.0',
    description:
      'ClientEvents and ServerEvents map each Socket.IO event name to its payload.',
  },
  security: [{ sessionToken: [] }],
});

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
