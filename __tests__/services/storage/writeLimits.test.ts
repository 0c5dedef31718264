import { randomUUID } from 'node:crypto';
import {
  MAX_ALARM_MESSAGE_LENGTH,
  MAX_ALARM_TITLE_LENGTH,
} from '@breachbell/companion';
import {
  MAX_DEVICES_PER_ACCOUNT,
  MAX_MARKERS_PER_ACCOUNT,
} from '@breachbell/domain';
import { z } from 'zod';
import { MAX_PROCESSED_MESSAGE_IDS } from '../../../src/services/push/PushChannel';
import { RecordCodec } from '../../../src/services/storage/RecordCodec';
import { MAX_LOG_ENTRIES } from '../../../src/stores/alarms/AlarmLog';
import { MAX_RAIDS } from '../../../src/stores/alarms/RaidStore';
import { HOUR_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildLiveAlarmMessage,
  buildSquad,
} from '../../../test/factories';
import { buildDraft } from '../../stores/map/support';

const MAX_BYTES_PER_ALARM = 32_000;
const MAX_RECORD_BYTES = 2_000_000;

const getIndexes = (length) => [...Array(length).keys()];

async function countWrittenBytes({ storage, waitUntilIdle }, changeData) {
  await waitUntilIdle();
  storage.writtenByteCount = 0;
  await changeData();
  await waitUntilIdle();
  return storage.writtenByteCount;
}

/** Extends each named list to a length with copies of its first item. */
async function fillLists({ stores, storage, waitUntilIdle }, lengthsByName) {
  await waitUntilIdle();
  for (const [name, length] of Object.entries(lengthsByName)) {
    const codec = new RecordCodec(`users/${stores.userId}`, name, z.unknown());
    const { value: items } = await codec.readValue(storage);
    const copies = getIndexes(length - items.length).map((index) =>
      typeof items[0] === 'string'
        ? randomUUID()
        : { ...items[0], id: randomUUID(), entityId: String(1_000 + index) },
    );
    await storage.setMany(codec.prepareWrite([...items, ...copies]).entries);
  }
}

async function launchWithMarkers(count, fields, phoneSettings) {
  const previousApp = await createPairedApp();
  const { server } = previousApp;
  previousApp.stores.markers.saveMarker(server, buildDraft(fields));
  await fillLists(previousApp, { [`markers/${server.id}`]: count });
  const testApp = await previousApp.restartApp(phoneSettings);
  await testApp.stores.markers.loadMarkers(server.id);
  const markers = testApp.stores.markers.getMarkers(server.id);
  return Object.assign(testApp, { server, markers });
}

it('keeps every entry under 2 MB with the most markers and long notes', async () => {
  const { stores, storage, markers, waitUntilIdle } = await launchWithMarkers(
    MAX_MARKERS_PER_ACCOUNT,
    { note: '山'.repeat(200) },
    { hasNetwork: false },
  );

  stores.markers.uploadMarkers(markers);
  await waitUntilIdle();

  const sizes = [...storage.items.values()].map((text) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(MAX_RECORD_BYTES);
});

it('writes at most 2 KB for each deleted marker, including its upload', async () => {
  const markerCount = 100;
  const testApp = await launchWithMarkers(markerCount);
  const { stores, server, markers } = testApp;

  const byteCount = await countWrittenBytes(testApp, () =>
    stores.markers.deleteMarkers(
      server.id,
      markers.map(({ id }) => id),
    ),
  );

  expect(stores.syncQueue.operations).toEqual([]);
  expect(byteCount / markerCount).toBeLessThan(2_000);
});

describe.each([
  ['ordinary', { title: 'Roof' }],
  [
    'the longest',
    {
      title: '山'.repeat(MAX_ALARM_TITLE_LENGTH),
      message: '山'.repeat(MAX_ALARM_MESSAGE_LENGTH),
    },
  ],
])('with every list full and %s text', (_, text) => {
  /** Delivers both copies of an alarm that starts a raid. */
  async function deliverAlarm({ scheduler, pushChannel, waitUntilIdle }) {
    scheduler.skipTime(HOUR_MS);
    const occurredAt = scheduler.getTime();
    await pushChannel.deliverMessage(buildLiveAlarmMessage({ occurredAt }));
    await waitUntilIdle();
    await pushChannel.deliverMessage(
      buildAlarmMessage({ ...text, occurredAt }),
    );
  }

  it('writes at most 32 KB for an alarm', async () => {
    const previousApp = await createPairedApp();
    previousApp.backend.updateSquad({ squad: buildSquad() });
    await deliverAlarm(previousApp);
    const { raids } = previousApp.stores;
    raids.silenceRaid(raids.allRaids[0].id);
    await fillLists(previousApp, {
      [`history/${previousApp.server.id}`]: 500,
      raids: MAX_RAIDS,
      alarmLog: MAX_LOG_ENTRIES,
      backendMessageIds: MAX_PROCESSED_MESSAGE_IDS,
      historyMessageIds: MAX_PROCESSED_MESSAGE_IDS,
      devices: MAX_DEVICES_PER_ACCOUNT,
    });
    const testApp = await previousApp.restartApp({ hasNetwork: false });

    const byteCounts = [];
    while (byteCounts.length < 20) {
      byteCounts.push(
        await countWrittenBytes(testApp, () => deliverAlarm(testApp)),
      );
    }

    expect(Math.max(...byteCounts)).toBeLessThan(MAX_BYTES_PER_ALARM);
  });
});
