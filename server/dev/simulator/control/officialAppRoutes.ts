import { Hono } from 'hono';
import { CHANNEL_NUMBERS } from '../companion/CompanionAccount';
import type { Simulation } from '../Simulation';

/** Stands in for the push service that reaches the official app on a phone. */
export function createOfficialAppRoutes(simulation: Simulation) {
  return new Hono().get('/pushes', (context) => {
    const { history } = simulation.accountRegistry.getAccount();
    const pushes = history.toReversed().map((entry) => ({
      id: entry.notificationId,
      sentAt: Date.parse(entry.date),
      channelId: Object.entries(CHANNEL_NUMBERS).find(
        ([, channel]) => channel === entry.channel,
      )?.[0],
      title: entry.title,
      message: entry.body,
      body: entry.data,
    }));
    return context.json(pushes);
  });
}
