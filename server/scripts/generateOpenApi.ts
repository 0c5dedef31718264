import { writeFileSync } from 'node:fs';
import { createApp } from '../src/app';
import {
  acknowledgementSchema,
  clientEventsSchema,
  serverEventsSchema,
} from '../src/realtime/schemas';

const app = createApp();
const registry = app.openAPIRegistry;
registry.registerComponent('securitySchemes', 'sessionToken', {
  type: 'http',
  scheme: 'bearer',
});
registry.register('ClientEvents', clientEventsSchema);
registry.register('ServerEvents', serverEventsSchema);
registry.register('Acknowledgement', acknowledgementSchema);

const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: {
    title: 'Breachbell backend',
    version: '1.1.0',
    description:
      'ClientEvents and ServerEvents map each Socket.IO event name to its payload.',
  },
  security: [{ sessionToken: [] }],
});

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
