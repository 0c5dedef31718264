import { splitGraphemes } from 'unicode-segmenter/grapheme';

// React Native measures text only after it has mounted. A label therefore
// uses an upper estimate of its width, and cannot draw outside it.

export const LABEL_FONT_SIZE = 11.5;

const ELLIPSIS = '…';
/** For emoji, Chinese and every other script that is not listed below. */
const DEFAULT_WIDTH_EM = 1.4;
const CHARACTER_WIDTHS = [
  { pattern: /^[ !'(),.:;·Ifijlrt]$/, widthEm: 0.42 },
  { pattern: /^[%@MWmw…ЖМФШЩЫЮжмфшщыю]$/, widthEm: 1.08 },
  { pattern: /^[a-zа-яё]$/, widthEm: 0.65 },
  { pattern: /^[!-ӿ]$/, widthEm: 0.78 },
];

function estimateCharacterWidth(character: string): number {
  const match = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
  return (match?.widthEm ?? DEFAULT_WIDTH_EM) * LABEL_FONT_SIZE;
}

export function estimateTextWidth(text: string): number {
  return [...splitGraphemes(text)].reduce(
    (width, character) => width + estimateCharacterWidth(character),
    0,
  );
}

/** Replaces the part of `text` beyond `maxWidth` points by an ellipsis. */
export function truncateToWidth(text: string, maxWidth: number): string {
  let visibleText = '';
  let width = 0;
  for (const character of splitGraphemes(text)) {
    width += estimateCharacterWidth(character);
    if (width > maxWidth) {
      return visibleText.trimEnd() + ELLIPSIS;
    }
    visibleText += character;
  }
  return text;
}
