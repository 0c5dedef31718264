import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { ZodType } from 'zod';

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
