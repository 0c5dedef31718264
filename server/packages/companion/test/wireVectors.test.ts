import { describe, expect, it } from 'vitest';
import { AppMessage, AppRequest } from '../src';
import vectors from './fixtures/wire-vectors.json';

const CODECS = { AppMessage, AppRequest };

const FIELDS_OUTSIDE_SUBSET = {
  info: [
    'seed',
    'salt',
    'logoImage',
    'nexus',
    'nexusZone',
    'camerasEnabled',
    'levelUrl',
    'changeset',
    'branch',
    'buildDate',
  ],
  time: ['year', 'month', 'day'],
  markers: ['rotation', 'radius', 'color1', 'color2', 'alpha'],
  items: ['itemIsBlueprint'],
};

function getExpectedValue(value, fieldName) {
  if (fieldName === 'jpgImage') {
    return Buffer.from(value, 'base64');
  }
  if (Array.isArray(value)) {
    return value.map((item) => getExpectedValue(item, fieldName));
  }
  if (typeof value !== 'object') {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value)
      .filter(([key]) => !FIELDS_OUTSIDE_SUBSET[fieldName]?.includes(key))
      .map(([key, child]) => [key, getExpectedValue(child, key)]),
  );
}

describe('codecs', () => {
  it.each(vectors)('decode $name', ({ messageType, hex, decoded }) => {
    const message = CODECS[messageType].decode(Buffer.from(hex, 'hex'));

    expect(message).toMatchObject(getExpectedValue(decoded));
  });

  it.each(vectors.filter(({ messageType }) => messageType === 'AppRequest'))(
    'encode $name',
    ({ hex, decoded }) => {
      const frame = AppRequest.encode(AppRequest.create(decoded)).finish();

      expect(Buffer.from(frame).toString('hex')).toBe(hex);
    },
  );
});
