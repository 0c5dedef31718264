import { expect, it } from 'vitest';
import { createTextSchema } from '../src';

const schema = createTextSchema(1, 4);

it.each([
  ['  Loot ', 'Loot'],
  ['a\n\t\u00a0b', 'a b'],
  ['a\0b', 'a b'],
  ['тест', 'тест'],
  ['👨‍👩‍👧‍👦🇸🇪👍🏽🔥', '👨‍👩‍👧‍👦🇸🇪👍🏽🔥'],
])('accepts %j as %j', (text, expectedText) => {
  expect(schema.parse(text)).toBe(expectedText);
});

it.each([
  ['only spaces and controls', ' \n\0', 'must not be empty'],
  [
    'zero-width characters',
    '\u200b\u200d\u2060',
    'must have a visible character',
  ],
  ['a Hangul filler', '\u3164', 'must have a visible character'],
  ['blank Braille patterns', '\u2800 \u2800', 'must have a visible character'],
  ['a lone variation selector', '\ufe0f', 'must have a visible character'],
  ['five letters', 'abcde', 'must have at most 4 characters'],
  ['five emoji', '🔥'.repeat(5), 'must have at most 4 characters'],
  [
    'a letter with 1,000 accents',
    `a${'\u0301'.repeat(1_000)}`,
    'must have at most 4 characters',
  ],
])('rejects %s', (_, text, message) => {
  expect(schema.safeParse(text).error.issues).toMatchObject([{ message }]);
});
