import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { ZodType } from 'zod';

const MAX_SHORT_NAME_LENGTH = 28;
const MAX_LISTED_ITEM_COUNT = 3;

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitial(name: string): string {
  const [firstCharacter = ''] = splitGraphemes(name);
  return firstCharacter.toUpperCase();
}

/** Truncates `name`, so that the sentence around it stays visible. */
export function shortenName(
  name: string,
  maxLength = MAX_SHORT_NAME_LENGTH,
): string {
  const characters = [...splitGraphemes(name)];
  const prefix = characters.slice(0, maxLength - 1).join('');
  return characters.length > maxLength ? `${prefix.trimEnd()}…` : name;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns a sentence that says why `text` fails `schema`, or `null`. */
export function getFieldError(
  schema: ZodType,
  text: string,
  fieldName: string,
): string | null {
  const issue = schema.safeParse(text).error?.issues[0];
  return issue ? `The ${fieldName} ${issue.message}.` : null;
}

/** `fraction` is from 0 to 1. */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** "A", "A and B", "A, B and C", or "A, B and 2 others". */
export function formatList(items: readonly string[]): string {
  const listedItems =
    items.length > MAX_LISTED_ITEM_COUNT
      ? [
          ...items.slice(0, MAX_LISTED_ITEM_COUNT - 1),
          `${items.length - MAX_LISTED_ITEM_COUNT + 1} others`,
        ]
      : items;
  return [listedItems.slice(0, -1).join(', '), ...listedItems.slice(-1)]
    .filter(Boolean)
    .join(' and ');
}
