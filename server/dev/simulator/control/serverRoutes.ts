import { Hono } from 'hono';
import { z } from 'zod';
import { durationSchema } from '../SampleDevice';
import {
  createAction,
  emptyBodySchema,
  playerBodySchema,
} from './createAction';
import type { SampleServer } from '../SampleServer';
import type { Simulation } from '../Simulation';

const pluginAlarmSchema = playerBodySchema.extend({
  title: z.string().default("You're getting raided!"),
  message: z.string().default('Wall destroyed at N10'),
  ageMs: durationSchema.default(0),
});
const restartSchema = z.strictObject({
  downtimeMs: durationSchema.default(5_000),
});
const mapSchema = z.strictObject({ isHidden: z.boolean() });
const directRouteSchema = z.strictObject({ isBlocked: z.boolean() });

export function createServerRoutes(simulation: Simulation) {
  const routes = new Hono();

  function addAction<Schema extends z.ZodType>(
    name: string,
    schema: Schema,
    action: (
      server: SampleServer,
      body: z.output<Schema>,
    ) => void | Promise<void>,
  ) {
    routes.post(
      `/:serverKey/${name}`,
      createAction(schema, (body, { serverKey }) =>
        action(simulation.getServer(serverKey), body),
      ),
    );
  }

  addAction('pair', playerBodySchema, (server, { steamId }) =>
    server.pair(simulation.accountRegistry.getAccount(steamId)),
  );
  addAction('refuse-token', playerBodySchema, (server, { steamId }) =>
    server.replacePlayerToken(simulation.accountRegistry.getAccount(steamId)),
  );
  addAction('plugin-alarm', pluginAlarmSchema, (server, body) =>
    server.sendNotification(
      simulation.accountRegistry.getAccount(body.steamId),
      {
        channel: 'alarm',
        sentAt: Date.now() - body.ageMs,
        title: body.title,
        message: body.message,
        data: {},
      },
    ),
  );
  addAction('stop', emptyBodySchema, (server) => server.stop());
  addAction('start', emptyBodySchema, ({ gameServer }) => gameServer.start());
  addAction('restart', restartSchema, (server, { downtimeMs }) =>
    server.restart(downtimeMs),
  );
  addAction('wipe', emptyBodySchema, (server) => server.wipe());
  addAction('half-open', emptyBodySchema, ({ gameServer }) =>
    gameServer.makeSocketsHalfOpen(),
  );
  addAction('map', mapSchema, ({ gameServer }, { isHidden }) => {
    gameServer.world.isMapHidden = isHidden;
  });
  addAction('direct-route', directRouteSchema, (server, { isBlocked }) =>
    server.setDirectRouteBlocked(isBlocked),
  );
  return routes;
}
