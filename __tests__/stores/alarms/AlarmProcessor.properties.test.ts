import fc from 'fast-check';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildLiveAlarmMessage,
} from '../../../test/factories';

const PARAMETERS = { seed: 20_270_109, numRuns: 60 };
const ENTITY_IDS = ['41', '42', '43'];

const copyArbitrary = fc.record({
  source: fc.constantFrom(
    { kind: 'live', origin: 'connection' },
    { kind: 'live', origin: 'squad' },
    { kind: 'smartAlarm', origin: 'companionHistory' },
    { kind: 'smartAlarm', origin: 'webhook' },
    { kind: 'smartAlarm', origin: 'squad' },
  ),
  ageMs: fc.integer({ min: 0, max: 3 * SECOND_MS }),
  /** The copy is delivered once for each of these positions. */
  sortKeys: fc.array(fc.nat(), { minLength: 1, maxLength: 2 }),
});
// Two pushes from one origin can be two alarms with one title.
const copiesArbitrary = fc.uniqueArray(copyArbitrary, {
  minLength: 1,
  selector: ({ source }) => source,
});

function buildCopyMessage({ source, ageMs }, entityId, alarmTime) {
  const fields = { ...source, occurredAt: alarmTime - ageMs };
  return source.kind === 'live'
    ? buildLiveAlarmMessage({ ...fields, entityId, title: `Name ${ageMs}` })
    : buildAlarmMessage({ ...fields, title: `Title ${entityId}` });
}

/** The result delivers `alarms`, and counts the events and notifications. */
async function createAlarmCounter() {
  const { stores, scheduler, notifier, pushChannel, server, pairDevice } =
    await createPairedApp({
      phone: { hasNetwork: false },
    });
  await pairDevice({ entityId: '42' });
  await pairDevice({ entityId: '43' });

  return async function countAlerts(alarms, { areTitlesKnown }) {
    scheduler.skipTime(MINUTE_MS);
    stores.history.clearEvents(null);
    for (const { id, entityId } of stores.devices.allDevices) {
      const alarmTitle = areTitlesKnown ? `Title ${entityId}` : null;
      stores.devices.updateDeviceLocally(id, { alarmTitle });
    }
    stores.titleAlarms
      .getAlarms(server.id)
      .forEach((alarm) => stores.titleAlarms.removeAlarm(alarm));
    const previousCount = notifier.displayedNotifications.length;
    const deliveries = alarms
      .flatMap(({ entityId, copies, ageMs = 0 }) =>
        copies.flatMap((copy) => {
          const message = buildCopyMessage(
            copy,
            entityId,
            scheduler.getTime() - ageMs,
          );
          return copy.sortKeys.map((sortKey) => ({ sortKey, message }));
        }),
      )
      .sort((first, second) => first.sortKey - second.sortKey);
    await Promise.all(
      deliveries.map(({ message }) => pushChannel.deliverMessage(message)),
    );
    return {
      eventCount: stores.history.getEvents({
        serverId: server.id,
        type: 'raid',
      }).length,
      notificationCount: notifier.displayedNotifications.length - previousCount,
    };
  };
}

it("gives one event and one notification for any ordering and repetition of an alarm's copies", async () => {
  const countAlerts = await createAlarmCounter();

  await fc.assert(
    fc.asyncProperty(
      copiesArbitrary,
      fc.boolean(),
      async (copies, areTitlesKnown) => {
        const counts = await countAlerts([{ entityId: '41', copies }], {
          areTitlesKnown,
        });

        expect(counts).toEqual({ eventCount: 1, notificationCount: 1 });
      },
    ),
    PARAMETERS,
  );
});

it('keeps simultaneous alarms of devices with known titles, whichever copies arrive', async () => {
  const countAlerts = await createAlarmCounter();
  const alarmsArbitrary = fc.uniqueArray(
    fc.record({
      entityId: fc.constantFrom(...ENTITY_IDS),
      copies: copiesArbitrary,
    }),
    { minLength: 2, selector: ({ entityId }) => entityId },
  );

  await fc.assert(
    fc.asyncProperty(alarmsArbitrary, async (alarms) => {
      const counts = await countAlerts(alarms, { areTitlesKnown: true });

      expect(counts).toEqual({
        eventCount: alarms.length,
        notificationCount: alarms.length,
      });
    }),
    PARAMETERS,
  );
});

it('keeps simultaneous alarms of devices with unknown titles if each is broadcast', async () => {
  const countAlerts = await createAlarmCounter();
  const broadcastCopiesArbitrary = copiesArbitrary.filter((copies) =>
    copies.some(({ source }) => source.kind === 'live'),
  );

  await fc.assert(
    fc.asyncProperty(
      broadcastCopiesArbitrary,
      broadcastCopiesArbitrary,
      async (firstCopies, secondCopies) => {
        const counts = await countAlerts(
          [
            { entityId: '41', copies: firstCopies },
            { entityId: '42', copies: secondCopies },
          ],
          { areTitlesKnown: false },
        );

        expect(counts).toEqual({ eventCount: 2, notificationCount: 2 });
      },
    ),
    PARAMETERS,
  );
});

it('keeps two alarms of one device that are 15 s apart', async () => {
  const countAlerts = await createAlarmCounter();

  await fc.assert(
    fc.asyncProperty(
      copiesArbitrary,
      copiesArbitrary,
      fc.boolean(),
      async (firstCopies, secondCopies, areTitlesKnown) => {
        const counts = await countAlerts(
          [
            { entityId: '41', copies: firstCopies, ageMs: 15 * SECOND_MS },
            { entityId: '41', copies: secondCopies },
          ],
          { areTitlesKnown },
        );

        expect(counts).toEqual({ eventCount: 2, notificationCount: 2 });
      },
    ),
    PARAMETERS,
  );
});
