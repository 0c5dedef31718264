import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { triggerOptionsSchema, type SampleDevice } from '../SampleDevice';
import {
  createAction,
  emptyBodySchema,
  playerBodySchema,
} from './createAction';
import type { Simulation } from '../Simulation';
import type { DeviceType } from '@breachbell/companion';

const upkeepSchema = z.strictObject({ hours: z.number().min(0).max(1_000) });
const switchSchema = z.strictObject({ value: z.boolean() });
const errorSchema = z.strictObject({ code: z.string().min(1).nullable() });

function assertDeviceType(
  device: SampleDevice,
  expectedType: DeviceType,
): void {
  const type = device.state?.type ?? 'a destroyed device';
  if (type !== expectedType) {
    throw new HTTPException(409, {
      message: `device type must be ${expectedType}, received ${type}`,
    });
  }
}

export function createDeviceRoutes(simulation: Simulation) {
  return new Hono()
    .basePath('/:serverKey/devices/:deviceKey')
    .post(
      '/pair',
      createAction(
        playerBodySchema,
        ({ steamId }, { serverKey, deviceKey }) => {
          const account = simulation.accountRegistry.getAccount(steamId);
          simulation.getDevice(serverKey, deviceKey).pair(account);
        },
      ),
    )
    .post(
      '/trigger',
      createAction(
        triggerOptionsSchema,
        (options, { serverKey, deviceKey }) => {
          const device = simulation.getDevice(serverKey, deviceKey);
          assertDeviceType(device, 'alarm');
          device.trigger(options);
        },
      ),
    )
    .post(
      '/upkeep',
      createAction(upkeepSchema, ({ hours }, { serverKey, deviceKey }) => {
        const device = simulation.getDevice(serverKey, deviceKey);
        assertDeviceType(device, 'storage');
        device.setUpkeep(hours);
      }),
    )
    .post(
      '/switch',
      createAction(switchSchema, ({ value }, { serverKey, deviceKey }) => {
        const device = simulation.getDevice(serverKey, deviceKey);
        assertDeviceType(device, 'switch');
        device.setValue(value);
      }),
    )
    .post(
      '/error',
      createAction(errorSchema, ({ code }, { serverKey, deviceKey }) =>
        simulation.getDevice(serverKey, deviceKey).setErrorCode(code),
      ),
    )
    .post(
      '/destroy',
      createAction(emptyBodySchema, (_, { serverKey, deviceKey }) =>
        simulation.getDevice(serverKey, deviceKey).destroy(),
      ),
    );
}
