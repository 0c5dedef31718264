import { Hono, type HonoRequest } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { KeyedRateLimiter } from '../KeyedRateLimiter';
import { parseBody } from '../parseBody';
import type { Simulation } from '../Simulation';
import type { RateLimit } from '@breachbell/companion';

// The service answered 429 above about 30 reads in 10 minutes.
const SERVICE_HISTORY_RATE_LIMIT: RateLimit = {
  capacity: 10,
  refillPerSecond: 20 / 600,
};

const authenticationSchema = z.object({ AuthToken: z.string().default('') });
const unregistrationSchema = z.object({ DeviceId: z.string().min(1) });
const registrationSchema = unregistrationSchema.extend({
  PushKind: z.int(),
  PushToken: z.string(),
});

export function createRestRoutes(
  simulation: Simulation,
  historyRateLimit = SERVICE_HISTORY_RATE_LIMIT,
) {
  const historyLimiter = new KeyedRateLimiter(historyRateLimit);

  async function authenticateRequest(request: HonoRequest) {
    const { AuthToken } = await parseBody(request, authenticationSchema);
    const authentication =
      simulation.accountRegistry.authenticateToken(AuthToken);
    if (authentication.status !== 200) {
      throw new HTTPException(authentication.status);
    }
    return authentication.account;
  }

  return new Hono()
    .use(async (context, next) => {
      await next();
      simulation.requestLog.recordRequest({
        operation: context.req.path,
        route: 'rest',
        serverKey: null,
        result: context.res.ok ? 'ok' : String(context.res.status),
      });
    })
    .post('/push/register', async (context) => {
      const account = await authenticateRequest(context.req);
      const { DeviceId } = await parseBody(context.req, registrationSchema);
      account.pushDeviceIds.add(DeviceId);
      return context.json({ token: account.issueToken() });
    })
    .delete('/push/unregister', async (context) => {
      const account = await authenticateRequest(context.req);
      const { DeviceId } = await parseBody(context.req, unregistrationSchema);
      account.pushDeviceIds.delete(DeviceId);
      account.isSignedIn = account.pushDeviceIds.size > 0;
      return context.body(null, 204);
    })
    .post('/history/read', async (context) => {
      const { player, history } = await authenticateRequest(context.req);
      const bucket = historyLimiter.getBucket(player.steamId);
      if (!bucket.tryConsume(1)) {
        const delaySeconds = Math.ceil(bucket.getDelayMs(1) / 1000);
        return context.body(null, 429, { 'Retry-After': String(delaySeconds) });
      }
      return history.length > 0
        ? context.json(history)
        : context.body(null, 204);
    });
}
