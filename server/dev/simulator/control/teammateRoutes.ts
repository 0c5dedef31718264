import { inviteCodeSchema } from '@breachbell/domain';
import { Hono } from 'hono';
import { z } from 'zod';
import { durationSchema } from '../SampleDevice';
import { teammateResponseSchema } from '../teammates/SimulatedTeammate';
import { createAction, emptyBodySchema } from './createAction';
import type { Simulation } from '../Simulation';

const teammateSchema = z.strictObject({
  inviteCode: inviteCodeSchema,
  response: teammateResponseSchema.default('confirmed'),
  responseDelayMs: durationSchema.default(3_000),
});
const serverBodySchema = z.strictObject({
  serverKey: z.string().default('ironwood'),
});
const alarmSchema = serverBodySchema.extend({
  title: z.string().default('Back wall'),
  message: z.string().default('Explosion at the back wall'),
});
const markerSchema = serverBodySchema.extend({
  label: z.string().default('Roof campers'),
  x: z.number().optional(),
  y: z.number().optional(),
});

export function createTeammateRoutes(simulation: Simulation) {
  const { teammates } = simulation;

  function getServerId(serverKey: string): string {
    return simulation.getServer(serverKey).definition.gameServerId;
  }

  return new Hono()
    .post(
      '/',
      createAction(teammateSchema, (body) => {
        const { player } = simulation.accountRegistry.getAccount();
        return teammates.addTeammate(body, simulation.servers, player);
      }),
    )
    .post(
      '/:name/alarm',
      createAction(alarmSchema, ({ serverKey, ...text }, { name }) =>
        teammates.getTeammate(name).raiseAlarm(getServerId(serverKey), text),
      ),
    )
    .post(
      '/:name/marker',
      createAction(markerSchema, ({ serverKey, ...marker }, { name }) =>
        teammates.getTeammate(name).shareMarker(getServerId(serverKey), marker),
      ),
    )
    .post(
      '/:name/remove',
      createAction(emptyBodySchema, (_, { name }) =>
        teammates.removeTeammates([teammates.getTeammate(name)]),
      ),
    );
}
