import { describe, expect, it, vi } from 'vitest';
import {
  advanceTime,
  getIntervals,
  MINUTE_MS,
  SECOND_MS,
  startSession,
} from '../support/startSession';

const POLLS = [
  ['info', 'getInfo', 30_000],
  ['info', 'getTime', 70_000],
  ['team', 'getTeamInfo', 30_000],
  ['markers', 'getMapMarkers', 3_000],
];

function getRequestIntervals(server, operation) {
  return getIntervals(
    server.getRequests(operation).map(({ receivedAt }) => receivedAt),
  );
}

describe('polling', () => {
  it('sends only one getInfo a minute without topics', async () => {
    const { server } = await startSession({ devices: [] });

    await advanceTime(3 * MINUTE_MS);

    expect(server.requests.map(({ operation }) => operation)).toEqual(
      Array(4).fill('getInfo'),
    );
  });

  it.each(POLLS)(
    'for topic %s sends %s every %d ms',
    async (topic, operation, intervalMs) => {
      const { server } = await startSession({ topics: [topic] });

      await advanceTime(5 * MINUTE_MS);

      expect(new Set(getRequestIntervals(server, operation))).toEqual(
        new Set([intervalMs]),
      );
    },
  );

  it.each(POLLS)(
    'toggling topic %s sends %s at most every %d ms',
    async (topic, operation, intervalMs) => {
      const { session, server } = await startSession();

      for (let toggleCount = 0; toggleCount < 200; toggleCount++) {
        session.setPollingTopics(toggleCount % 2 === 0 ? [topic] : []);
        await advanceTime(SECOND_MS);
      }

      const intervals = getRequestIntervals(server, operation);
      expect(intervals).not.toEqual([]);
      expect(Math.min(...intervals)).toBeGreaterThanOrEqual(intervalMs);
    },
  );

  it('requests a new topic at once', async () => {
    const { session, server } = await startSession();

    session.setPollingTopics(['team']);

    expect(server.getRequests('getTeamInfo')).toHaveLength(1);
  });

  it('stops requesting a removed topic', async () => {
    const { session, server } = await startSession({ topics: ['markers'] });

    session.setPollingTopics([]);
    await advanceTime(MINUTE_MS);

    expect(server.getRequests('getMapMarkers')).toHaveLength(1);
  });

  it('resumes after a reconnection', async () => {
    const { server } = await startSession({ topics: ['team'] });

    server.closeSocket();
    await advanceTime(MINUTE_MS);

    expect(getRequestIntervals(server, 'getTeamInfo')).toEqual([
      30_000, 30_000,
    ]);
  });

  it('continues after the clock moves backward', async () => {
    const { session, server } = await startSession();

    vi.setSystemTime(Date.now() - 30 * MINUTE_MS);
    session.setPollingTopics([]);
    await advanceTime(MINUTE_MS);

    expect(server.getRequests('getInfo')).toHaveLength(2);
  });

  it('checks a device every 5 minutes', async () => {
    const { server } = await startSession();

    await advanceTime(10 * MINUTE_MS);

    expect(getRequestIntervals(server, 'getEntityInfo')).toEqual([
      300_000, 300_000,
    ]);
  });
});
