import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import {
  deviceStateSchema,
  gameMapSchema,
  gameMarkerSchema,
  MAX_FRAME_BYTES,
  serverInfoSchema,
  teamSchema,
} from '../../src';
import { decodeFrame } from '../../src/session/decodeFrame';
import vectors from '../fixtures/wire-vectors.json';
import { encodeMessage } from '../support/FakeGameServer';
import { startSession } from '../support/startSession';

const corruptedFrames = fc
  .tuple(fc.constantFrom(...vectors), fc.nat(), fc.nat(255))
  .map(([{ hex }, index, byte]) => {
    const frame = Buffer.from(hex, 'hex');
    frame[index % frame.length] = byte;
    return frame;
  });

const text = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
const float = fc.oneof(fc.float(), fc.constantFrom(NaN, Infinity, 12));
const steamId = fc.constantFrom('0', '18446744073709551615');

function createPositionList(shape) {
  return fc.array(fc.record({ x: float, y: float, ...shape }), {
    maxLength: 3,
  });
}

const responses = fc.record({
  info: fc.record({ name: text, mapSize: fc.nat(), mapImageUrl: text }),
  time: fc.record({ time: float, sunrise: float, dayLengthMinutes: float }),
  teamInfo: fc.record({
    leaderSteamId: steamId,
    members: createPositionList({ steamId, name: text }),
    mapNotes: createPositionList({ icon: fc.integer(), label: text }),
  }),
  mapMarkers: fc.record({
    markers: createPositionList({ type: fc.nat(12), steamId, name: text }),
  }),
  entityInfo: fc.record({ payload: fc.record({ value: fc.boolean() }) }),
  map: fc.record({
    width: fc.nat(),
    height: fc.nat(),
    oceanMargin: fc.integer(),
    background: text,
    monuments: createPositionList({ token: text }),
  }),
});

const outputSchema = z.object({
  info: z.array(serverInfoSchema).nonempty(),
  team: z.array(teamSchema).nonempty(),
  markers: z.array(z.array(gameMarkerSchema)).nonempty(),
  device: z.array(deviceStateSchema).nonempty(),
  map: gameMapSchema,
});

describe('frame handling', () => {
  it('raises an alarm after any random or corrupted frame', async () => {
    const { server, events } = await startSession();

    fc.assert(
      fc.property(fc.oneof(fc.uint8Array(), corruptedFrames), (frame) => {
        const alarmCount = events.alarm.length;

        server.sendFrame(frame);
        server.broadcastEntity('41', { value: true });
        server.broadcastEntity('41', {});

        expect(events.alarm).toHaveLength(alarmCount + 1);
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });

  it('emits only data that satisfies its schema', async () => {
    await fc.assert(
      fc.asyncProperty(responses, async (response) => {
        const { session, events } = await startSession({
          topics: ['info', 'team', 'markers'],
          responders: {
            getInfo: () => ({ info: response.info }),
            getTime: () => ({ time: response.time }),
            getTeamInfo: () => ({ teamInfo: response.teamInfo }),
            getMapMarkers: () => ({ mapMarkers: response.mapMarkers }),
            getEntityInfo: () => ({ entityInfo: response.entityInfo }),
            getMap: () => ({ map: response.map }),
          },
        });

        const output = { ...events, map: await session.getMap() };

        expect(outputSchema.safeParse(output).error).toBeUndefined();
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('discards a map image above the frame limit', () => {
    const map = { jpgImage: new Uint8Array(MAX_FRAME_BYTES) };

    expect(decodeFrame(encodeMessage({ response: { map } }))).toBeNull();
  });

  it('discards a frame of 1 MiB that is not a map image', () => {
    const info = { name: 'x'.repeat(1024 * 1024) };

    expect(decodeFrame(encodeMessage({ response: { info } }))).toBeNull();
  });
});
