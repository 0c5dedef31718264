import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// One grapheme can contain any number of combining marks, so the encoded
// length needs its own bound. The longest emoji sequence has 15 code units.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

// Whitespace, format characters and lone combining marks draw nothing. Nor do
// the Hangul fillers and the blank Braille pattern, although Unicode classifies
// them as letters and a symbol.
const VISIBLE_CHARACTER =
  /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0\ufffc\u{1d159}\u{e0000}-\u{e0fff}]/u;

/** Counts graphemes, so that an emoji sequence is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Trims `text` and replaces each run of whitespace or controls by a space. */
export function normalizeText(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function isSameText(text: string, otherText: string): boolean {
  return (
    normalizeText(text).toLowerCase() === normalizeText(otherText).toLowerCase()
  );
}

/** Creates the schema of a single-line text that a player types. */
export function createTextSchema(minLength: 0 | 1, maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .min(minLength, 'must not be empty')
    .refine(
      (text) => minLength === 0 || text === '' || VISIBLE_CHARACTER.test(text),
      'must have a visible character',
    )
    .refine(
      (text) =>
        text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER &&
        countCharacters(text) <= maxLength,
      `must have at most ${maxLength} characters`,
    )
    .describe(
      `${minLength} to ${maxLength} characters; an emoji counts as one`,
    );
}
