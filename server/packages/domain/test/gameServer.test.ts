import { describe, expect, it } from 'vitest';
import {
  findServerByIdentity,
  findServerForAlarm,
  getGameServerKey,
} from '../src';

const ADDRESS = { ip: '203.0.113.7', port: 28_082 };

function buildServer(fields) {
  return { gameServerId: null, ip: null, port: null, name: '', ...fields };
}

const servers = [
  buildServer({ name: 'Ironwood', ...ADDRESS }),
  buildServer({ name: 'Saltflats', gameServerId: 'a' }),
  buildServer({ name: 'Quarry', gameServerId: 'b', ...ADDRESS, port: 1 }),
];

it.each([
  [{ gameServerId: 'a', ...ADDRESS }, 'a'],
  [ADDRESS, '203.0.113.7:28082'],
  [{ ip: '', port: 0 }, null],
])('identifies %j as %s', (fields, expectedKey) => {
  expect(getGameServerKey(buildServer(fields))).toBe(expectedKey);
});

describe('findServerByIdentity', () => {
  it.each([
    ['by UUID before address', { gameServerId: 'a', ...ADDRESS }, 'Saltflats'],
    ['by address', { ...ADDRESS, port: 1 }, 'Quarry'],
    [
      'by address if the UUID is new',
      { gameServerId: 'c', ...ADDRESS },
      'Ironwood',
    ],
    [
      'no address that has another UUID',
      { gameServerId: 'c', ...ADDRESS, port: 1 },
      undefined,
    ],
    ['no empty address', { ip: '', port: 0 }, undefined],
    ['no name', { name: 'Ironwood' }, undefined],
  ])('matches %s', (_, fields, expectedName) => {
    expect(findServerByIdentity(servers, buildServer(fields))?.name).toBe(
      expectedName,
    );
  });
});

describe('findServerForAlarm', () => {
  it.each([
    [
      'by identity before name',
      { gameServerId: 'a', name: 'Ironwood' },
      'Saltflats',
    ],
    [
      'by name, ignoring case and spaces',
      { name: ' SALTFLATS\n' },
      'Saltflats',
    ],
    [
      'no name that has another UUID',
      { gameServerId: 'c', name: 'Saltflats' },
      undefined,
    ],
  ])('matches %s', (_, fields, expectedName) => {
    expect(findServerForAlarm(servers, buildServer(fields))?.name).toBe(
      expectedName,
    );
  });
});
