export const MAX_SERVER_NAME_LENGTH = 100;
export const MAX_LABEL_LENGTH = 64;
export const MAX_ALARM_TITLE_LENGTH = 128;
export const MAX_ALARM_MESSAGE_LENGTH = 512;

// Bounds the work spent on one string. Tags can outweigh the visible text.
const MAX_INPUT_LENGTH = 8_192;

// Only the game's tag names, so that a clan tag such as <RAT> is kept.
const RICH_TEXT_TAG =
  /<\/?(?:#[0-9a-f]{3,8}|[bisu]|(?:align|alpha|color|cspace|font|indent|mark|material|nobr|noparse|quad|size|sprite|sub|sup|voffset)(?:[= ][^<>]{0,64})?)>/gi;
const SEPARATORS = /(?:[\s\p{Cc}]|<br>)+/giu;
// Direction overrides would reorder the text that follows in the same line.
// Unpaired surrogates are not valid in UTF-8 or in PostgreSQL's JSON.
const UNSAFE_CHARACTERS = /[\u202a-\u202e\u2066-\u2069\p{Cs}]/gu;

/** Returns one line of at most `maxLength` UTF-16 code units, without tags. */
export function sanitizeGameText(text: string, maxLength: number): string {
  const line = text
    .slice(0, MAX_INPUT_LENGTH)
    .replace(UNSAFE_CHARACTERS, '')
    .replace(RICH_TEXT_TAG, '')
    .replace(SEPARATORS, ' ')
    .trim();
  if (line.length <= maxLength) {
    return line;
  }
  const prefix = line.slice(0, maxLength - 1).replace(UNSAFE_CHARACTERS, '');
  return `${prefix.trimEnd()}…`;
}
