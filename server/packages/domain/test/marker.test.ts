import { expect, it } from 'vitest';
import { markerContentSchema } from '../src';

const MARKER = { label: 'Loot', colour: 0, icon: 0 };

it('is private and has no note by default', () => {
  expect(markerContentSchema.parse(MARKER)).toEqual({
    ...MARKER,
    note: '',
    isShared: false,
  });
});

it('accepts every field at its limit', () => {
  const marker = {
    label: '🔥'.repeat(32),
    colour: 7,
    icon: 5,
    note: '🔥'.repeat(200),
  };

  expect(markerContentSchema.parse(marker)).toMatchObject(marker);
});

it.each([
  ['label', ' '],
  ['label', 'a'.repeat(33)],
  ['colour', -1],
  ['colour', 8],
  ['colour', 1.5],
  ['icon', 6],
  ['note', 'a'.repeat(201)],
])('names an invalid %s', (fieldName, value) => {
  const { error } = markerContentSchema.safeParse({
    ...MARKER,
    [fieldName]: value,
  });

  expect(error.issues).toMatchObject([{ path: [fieldName] }]);
});
