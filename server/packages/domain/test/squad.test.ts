import { expect, it } from 'vitest';
import { inviteCodeSchema, isSameDisplayName } from '../src';

it.each([
  ['lower case and dashes', 'ab01-2345-efgh'],
  ['spaces and a line break', ' AB01 2345 EFGH\n'],
  ['typographic dashes and a zero-width space', 'AB01–2345—EFGH\u200b'],
  ['O and l for 0 and 1', 'ABOl2345EFGH'],
])('accepts an invite code with %s', (_, text) => {
  expect(inviteCodeSchema.parse(text)).toBe('AB012345EFGH');
});

it.each(['', 'AB012345EFG', 'AB012345EFGHJ', 'AB012345EFGU', 'AB012345EF🔥'])(
  'rejects the invite code "%s"',
  (text) => {
    expect(inviteCodeSchema.safeParse(text).error.issues).toMatchObject([
      { message: 'must have 12 letters and digits' },
    ]);
  },
);

it.each([
  ['Moss', ' moss ', true],
  ['Moss', 'Mo\u200bss\u3164', true],
  ['Zoë', 'Zoe\u0308', true],
  ['Moss', 'Ｍｏｓｓ', true],
  ['Moss', 'Moss 2', false],
  ['🔥', '💣', false],
])('compares the names %s and %s as %s', (name, otherName, expected) => {
  expect(isSameDisplayName(name, otherName)).toBe(expected);
});
