import { deviceNameSchema } from '@breachbell/domain';
import {
  getFieldError,
  getInitial,
  shortenName,
} from '../../src/utils/formatText';

it.each([
  ['rook', 'R'],
  ['👨‍👩‍👧 clan', '👨‍👩‍👧'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});

it.each([
  ['A'.repeat(28), 'A'.repeat(28)],
  ['🇸🇪'.repeat(29), `${'🇸🇪'.repeat(27)}…`],
])('shortens "%s" to at most 28 characters', (name, expectedName) => {
  expect(shortenName(name)).toBe(expectedName);
});

it.each([
  [' Gate ', null],
  ['  ', 'The name must not be empty.'],
  ['A'.repeat(33), 'The name must have at most 32 characters.'],
])('describes the input "%s" as %s', (text, expectedError) => {
  expect(getFieldError(deviceNameSchema, text, 'name')).toBe(expectedError);
});
