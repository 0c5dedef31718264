import { DUPLICATE_WINDOW_MS } from '@breachbell/domain';
import { describe, expect, it } from 'vitest';
import { AdjustableScheduler } from '../support/AdjustableScheduler';
import { createTestDatabase, listEvents } from '../support/backend';
import {
  ALARM_ID,
  createLivePlayer,
  replacePlayerToken,
  triggerAlarm,
  waitForStoredValue,
} from '../support/game';
import { startLocalBackend, startSubscribedPair } from '../support/standby';

describe('one trip gives one event', () => {
  it('when the standby stores an alarm that the phone already has from the owner', async () => {
    const scheduler = new AdjustableScheduler();
    const database = await createTestDatabase();
    const owner = await startLocalBackend(database, { scheduler });
    const { game, phone } = await createLivePlayer(owner);
    const standby = await startLocalBackend(database, { scheduler });
    await expect.poll(() => game.getSubscriberCount(ALARM_ID)).toBe(2);
    // Discards the owner's write, as a crash before its commit would.
    await database.query(`
      create function skip_row() returns trigger language plpgsql as
        'begin return case when new.lease_id not in (select lease_id from connections) then new end; end';
      create trigger skip_row before insert on events
        for each row execute function skip_row()`);
    // Keeps both broadcasts in one period of `EventIdSequence`.
    scheduler.offsetMs -= scheduler.getTime() % DUPLICATE_WINDOW_MS;
    triggerAlarm(game);
    const [{ eventId }] = await phone.waitForAlarms(1);

    await standby.stop();

    expect(await listEvents(database)).toEqual([{ id: eventId }]);
  });

  it('when the standby receives its broadcast 5 s after the owner', async () => {
    const { database, standby, game } =
      await startSubscribedPair(startLocalBackend);
    triggerAlarm(game);
    await expect.poll(() => listEvents(database)).toHaveLength(1);
    await database.query(
      "update events set id = gen_random_uuid(), created_at = created_at - interval '5 s'",
    );

    await standby.stop();

    expect(await listEvents(database)).toHaveLength(1);
  });

  it('when a connection with new credentials reads it before its value is stored', async () => {
    const scheduler = new AdjustableScheduler();
    const database = await createTestDatabase();
    const backend = await startLocalBackend(database, { scheduler });
    const { game, player, server } = await createLivePlayer(backend);
    scheduler.offsetMs -= scheduler.getTime() % DUPLICATE_WINDOW_MS;
    game.updateDevice(ALARM_ID, { value: true });
    await waitForStoredValue(player, true);
    await database.query('update devices set last_value = false');

    await replacePlayerToken({ game, player, server });

    await waitForStoredValue(player, true);
    expect(await listEvents(database)).toHaveLength(1);
  });

  it('when the owner reads it after replacing a half-open socket', async () => {
    const scheduler = new AdjustableScheduler();
    const database = await createTestDatabase();
    const owner = await startLocalBackend(database, { scheduler });
    const { game, player, phone } = await createLivePlayer(owner);
    game.makeSocketsHalfOpen();
    await startLocalBackend(database);
    await expect.poll(() => game.getSubscriberCount(ALARM_ID)).toBe(1);
    game.updateDevice(ALARM_ID, { value: true });
    await phone.waitForAlarms(1);

    await expect
      .poll(() => {
        scheduler.advanceTime(2_000);
        return game.getSubscriberCount(ALARM_ID);
      })
      .toBe(2);
    await waitForStoredValue(player, true);

    expect(await listEvents(database)).toHaveLength(1);
  });
});
