import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Throws if the file is not well-formed XML. */
export function readXml(path: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(path), 'text/xml');
}

/** Throws if nothing matches, so that a check cannot pass on an empty list. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => pattern.test(path))
    .map((path) => join(directory, path));
  if (paths.length === 0) {
    throw new Error(`no file in ${directory} matches ${pattern}`);
  }
  return paths;
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}
