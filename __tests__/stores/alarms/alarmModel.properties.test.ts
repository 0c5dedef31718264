import fc from 'fast-check';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { AlarmModel, TOLERANCE_MS } from './support/AlarmModel';
import { ModelPhone } from './support/ModelPhone';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 60);
const SEED = Number(process.env.MODEL_SEED ?? 20_270_110);
const DUPLICATE_WINDOW_MS = 10 * SECOND_MS + TOLERANCE_MS;

const title = fc.constantFrom('Alarm', 'Gate', 'Roof');
const setting = fc.constantFrom('high', 'muted', 'normal', 'high');
const lagMs = fc.constantFrom(0, 500, 1_500, 2_500);
const alarmSpecs = fc.array(fc.record({ title, setting }), {
  minLength: 1,
  maxLength: 3,
});

function defineStep(action, weight, parameters) {
  const arbitrary = fc.record({
    action: fc.constant(action),
    serverIndex: fc.constantFrom(0, 0, 0, 1),
    alarmIndex: fc.nat(2),
    gapMs: fc
      .constantFrom(40, 0, 1, 5, 15, 200, 660)
      .map((seconds) => seconds * SECOND_MS),
    ...parameters,
  });
  return { arbitrary, weight };
}

const scenario = fc.record({
  cooldownMs: fc.constantFrom(0, 30 * SECOND_MS),
  hasSecondPushOrigin: fc.boolean(),
  alarmSpecs: fc.tuple(alarmSpecs, alarmSpecs),
  steps: fc.array(
    fc.oneof(
      defineStep('tripAlarm', 12, {
        broadcastLagMs: lagMs,
        pushLagMs: lagMs,
        pushDelayMs: fc.constantFrom(0, 0, 20 * SECOND_MS, 110 * SECOND_MS),
      }),
      defineStep('retitleAlarm', 1, { title }),
      defineStep('configureAlarm', 2, { setting }),
      defineStep('rebuildAlarm', 1, { setting }),
      defineStep('toggleOutage', 3),
      defineStep('restartApp', 1),
      defineStep('respondToRaid', 3, {
        response: fc.constantFrom(
          'unavailable',
          'confirmed',
          'falseAlarm',
          'silence',
        ),
      }),
    ),
    { maxLength: 20, size: 'max' },
  ),
});

function getNeighbours(model, trip, windowMs = DUPLICATE_WINDOW_MS) {
  return model.trips.filter(
    (other) =>
      other !== trip &&
      other.server === trip.server &&
      Math.abs(other.time - trip.time) <= windowMs,
  );
}

/** The phone may still know the alarm by an earlier title. */
function isRetitled({ alarm, settledAt }) {
  return alarm.retitledAt !== null && alarm.retitledAt <= settledAt;
}

/**
 * Within 10 s, a repeat of a device or of a title without one is dropped, and a
 * push belongs to a broadcast that has no other.
 */
function mayBeMerged(model, trip) {
  return getNeighbours(model, trip).some(
    (other) =>
      other.alarm === trip.alarm ||
      (!trip.hasBroadcast && other.title === trip.title) ||
      (!trip.hasBroadcast && other.hasBroadcast && !other.hasPush),
  );
}

function mayBeCovered(model, trip) {
  const isSameAlarm = (other) =>
    other.alarm === trip.alarm ||
    (!trip.hasBroadcast && other.title === trip.title);
  return model.responses.some(({ server, response, time, earlierTrips }) => {
    const ageMs = trip.time - time;
    const lifetimeMs = { silence: 2 * MINUTE_MS, falseAlarm: 0 }[response];
    return (
      server === trip.server &&
      time <= trip.settledAt &&
      ((response === 'confirmed' && ageMs < 5 * MINUTE_MS) ||
        (earlierTrips.some(isSameAlarm) &&
          ageMs <= (lifetimeMs ?? 30 * MINUTE_MS)))
    );
  });
}

function mustRing(model, trip) {
  const isUnidentifiable = !trip.hasBroadcast && isRetitled(trip);
  return (
    trip.setting === 'high' &&
    !trip.isReconfigured &&
    !isUnidentifiable &&
    !mayBeMerged(model, trip) &&
    !mayBeCovered(model, trip)
  );
}

function mayRing(trip) {
  return (
    trip.setting === 'high' ||
    trip.isReconfigured ||
    !trip.hasBroadcast ||
    trip.isInterrupted
  );
}

function findTrips(model, serverId, time) {
  return model.trips.filter(
    (trip) =>
      trip.server.id === serverId && Math.abs(trip.time - time) <= TOLERANCE_MS,
  );
}

function checkWakingTripsRang(model) {
  const silentTrips = model.trips.filter(
    (trip) => mustRing(model, trip) && !trip.hasRung,
  );
  expect(silentTrips.map(({ time }) => time)).toEqual([]);
}

function checkQuietTripsDidNotRing(model, server) {
  const falseAlarms = model.phone.notifications.filter(
    ({ style, subtitle, timestamp }) =>
      style.type === 'alarm' &&
      subtitle.includes(server.name) &&
      !findTrips(model, server.id, timestamp).some(mayRing),
  );
  expect(falseAlarms).toEqual([]);
}

function checkOneEventPerTrip(model, server, events) {
  const trips = model.trips.filter((trip) => trip.server === server);
  const distinctTrips = trips.filter((trip) => !mayBeMerged(model, trip));
  // After an outage or a restart, a late push could be another alarm's if its
  // title is new, or if another alarm tripped within 10 s.
  const ambiguousTrips = trips.filter(
    (trip) =>
      trip.isInterrupted &&
      (isRetitled(trip) || getNeighbours(model, trip).length > 0),
  );
  expect(events.length).toBeGreaterThanOrEqual(distinctTrips.length);
  expect(events.length).toBeLessThanOrEqual(
    trips.length + ambiguousTrips.length,
  );
}

function checkNamedDevicesTripped(model, server, events) {
  const { devices } = model.phone.stores;
  const wrongEvents = events.filter(
    ({ deviceId, occurredAt }) =>
      devices.findDevice(deviceId) &&
      !findTrips(model, server.id, occurredAt).some(
        (trip) =>
          trip.alarm.id === deviceId ||
          ((isRetitled(trip) || trip.isReconfigured) &&
            (!trip.hasBroadcast || trip.isInterrupted)),
      ),
  );
  expect(wrongEvents).toEqual([]);
}

it(
  'rings for each uncovered trip, holds each mute and stores one true entry per trip',
  async () => {
    const startPhone = await ModelPhone.createFactory();

    await fc.assert(
      fc.asyncProperty(scenario, async ({ steps, ...options }) => {
        const phone = await startPhone();
        const model = new AlarmModel(phone, options);
        try {
          await model.runSteps(steps);

          checkWakingTripsRang(model);
          for (const server of model.servers) {
            const events = await phone.getEvents(server.id);
            checkQuietTripsDidNotRing(model, server);
            checkOneEventPerTrip(model, server, events);
            checkNamedDevicesTripped(model, server, events);
          }
        } finally {
          phone.appProcess.kill();
        }
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
  RUN_COUNT * SECOND_MS + MINUTE_MS,
);
