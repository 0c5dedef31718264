import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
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
const addressLimitSchema = z.strictObject({
  maxConnectionCount: z.int().min(0),
});
const onlineSchema = playerBodySchema.extend({ isOnline: z.boolean() });
const aliveSchema = playerBodySchema.extend({ isAlive: z.boolean() });
const killSchema = playerBodySchema.extend({
  killerName: z.string().default('Mallory'),
  isOnline: z.boolean().default(false),
});
const timeSchema = z.strictObject({ durationMs: durationSchema });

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

  function getMemberAccount({ gameServer }: SampleServer, steamId?: string) {
    const account = simulation.accountRegistry.getAccount(steamId);
    if (!gameServer.world.findMember(account.player.steamId)) {
      throw new HTTPException(404, {
        message: `steamId must be in the server's team, received ${account.player.steamId}`,
      });
    }
    return account;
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
  addAction('member-online', onlineSchema, (server, { steamId, isOnline }) =>
    server.setMemberOnline(getMemberAccount(server, steamId).player, isOnline),
  );
  addAction('member-alive', aliveSchema, (server, { steamId, isAlive }) => {
    const { player } = getMemberAccount(server, steamId);
    server.gameServer.updateTeamMember(player.steamId, { isAlive });
  });
  addAction('kill-player', killSchema, (server, { steamId, ...death }) =>
    server.killPlayer(getMemberAccount(server, steamId), death),
  );
  addAction('advance-time', timeSchema, ({ gameServer }, { durationMs }) =>
    gameServer.world.advanceTime(durationMs),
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
  addAction('address-limit', addressLimitSchema, ({ gameServer }, body) => {
    gameServer.limits.maxConnectionsPerIp = body.maxConnectionCount;
  });
  return routes;
}
