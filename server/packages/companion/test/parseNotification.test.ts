import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gameServerSchema, pairingSchema, parseNotification } from '../src';

const SERVER_ID = '3f2b8c1e-5a47-4d09-9b6e-7c0d1e2f3a4b';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const SERVER_BODY = {
  type: 'server',
  id: SERVER_ID,
  name: 'Ironwood EU Main',
  ip: '203.0.113.7',
  port: '28082',
  playerId: '76561198000000042',
  playerToken: '-2147483648',
};
const DEVICE_BODY = {
  ...SERVER_BODY,
  type: 'entity',
  entityId: '5000000001',
  entityType: '2',
  entityName: 'Smart Alarm',
};

function parsePairing(body) {
  return parseNotification({ channelId: 'pairing', body: JSON.stringify(body) })
    ?.pairing;
}

function parseAlarm(body, overrides) {
  return parseNotification({
    channelId: 'alarm',
    title: 'Roof',
    message: 'gate destroyed at K7',
    body: JSON.stringify(body),
    ...overrides,
  })?.alarm;
}

describe('deaths', () => {
  it.each([
    [{ targetName: 'Mallory' }, 'Killed by Mallory'],
    [{}, 'You died'],
  ])('with %j have one title and the message %s', (fields, message) => {
    const alarm = parseAlarm(
      { type: 'death', id: SERVER_ID, ...fields },
      { channelId: 'player', title: 'You died' },
    );

    expect(alarm).toMatchObject({
      kind: 'death',
      gameServer: { gameServerId: SERVER_ID },
      title: 'Killed while asleep',
      message,
    });
  });
});

describe('pairings', () => {
  it('reads the server and the credentials', () => {
    expect(parsePairing(SERVER_BODY)).toEqual({
      gameServer: {
        gameServerId: SERVER_ID,
        ip: '203.0.113.7',
        port: 28082,
        name: 'Ironwood EU Main',
      },
      platformId: '76561198000000042',
      playerToken: -2147483648,
      device: null,
    });
  });

  it.each([
    ['1', 'switch'],
    ['2', 'alarm'],
    [3, 'storage'],
  ])('reads entity type %j as %s', (entityType, type) => {
    expect(parsePairing({ ...DEVICE_BODY, entityType }).device).toMatchObject({
      entityId: '5000000001',
      type,
    });
  });

  it.each([
    ['', '0'],
    ['203.0.113.7', '0'],
    ['example.com', '28082'],
    [undefined, undefined],
  ])('treats ip %j with port %j as no address', (ip, port) => {
    expect(parsePairing({ ...SERVER_BODY, ip, port }).gameServer).toMatchObject(
      {
        gameServerId: SERVER_ID,
        ip: null,
        port: null,
      },
    );
  });

  it('normalizes the case and spaces of the server ID', () => {
    const id = ` ${SERVER_ID.toUpperCase()} `;

    const { gameServer } = parsePairing({ ...SERVER_BODY, id });

    expect(gameServer.gameServerId).toBe(SERVER_ID);
  });

  it('keeps every digit of a Steam ID sent as a JSON number', () => {
    const body = JSON.stringify(SERVER_BODY).replace(/"(7656\d+)"/, '$1');

    const { pairing } = parseNotification({ channelId: 'pairing', body });

    expect(pairing.platformId).toBe('76561198000000042');
  });

  it.each([
    { id: '', ip: '' },
    { playerToken: '' },
    { playerToken: '2147483648' },
    { entityId: '18446744073709551616' },
    { entityType: '99' },
  ])('ignores a pairing with %j', (overrides) => {
    expect(parsePairing({ ...DEVICE_BODY, ...overrides })).toBeUndefined();
  });
});

describe('alarms', () => {
  it('classifies type alarm as a Smart Alarm', () => {
    expect(parseAlarm({ type: 'alarm', id: SERVER_ID })).toMatchObject({
      kind: 'smartAlarm',
      gameServer: { gameServerId: SERVER_ID },
      title: 'Roof',
    });
  });

  it('classifies an alarm without a type as a plugin alarm', () => {
    expect(parseAlarm({ id: SERVER_ID })).toMatchObject({
      kind: 'plugin',
      message: 'gate destroyed at K7',
    });
  });

  it('gives an alarm with an empty title the default title', () => {
    expect(parseAlarm({}, { title: ' ' }).title).toBe('Alarm');
  });
});

describe('other input', () => {
  it.each([undefined, '', '{"id":', 'null', '[]'])(
    'ignores a notification whose body is %j',
    (body) => {
      expect(parseNotification({ channelId: 'alarm', body })).toBeNull();
    },
  );

  it.each(['player', 'team', 'news'])('ignores the channel %s', (channelId) => {
    expect(parseNotification({ channelId, body: '{}' })).toBeNull();
  });

  it('never throws', () => {
    const notifications = fc.record({
      channelId: fc.constantFrom('alarm', 'pairing', undefined),
      title: fc.anything(),
      message: fc.anything(),
      body: fc.oneof(fc.json(), fc.string({ unit: 'binary' }), fc.anything()),
    });

    fc.assert(
      fc.property(notifications, (notification) => {
        expect(() => parseNotification(notification)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  const corruptedBodies = fc
    .dictionary(fc.constantFrom(...Object.keys(DEVICE_BODY)), fc.jsonValue(), {
      maxKeys: 3,
    })
    .map((overrides) => ({ ...DEVICE_BODY, ...overrides }));

  it('returns only pairings that satisfy pairingSchema', () => {
    fc.assert(
      fc.property(corruptedBodies, (body) => {
        const pairing = parsePairing(body);

        expect(pairingSchema.optional().parse(pairing)).toEqual(pairing);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns an alarm whichever fields of its body are invalid', () => {
    fc.assert(
      fc.property(corruptedBodies, (body) => {
        const { gameServer } = parseAlarm(body);

        expect(gameServerSchema.parse(gameServer)).toEqual(gameServer);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
