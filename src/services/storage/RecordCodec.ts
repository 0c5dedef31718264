import { migrateData } from './migrations';
import { paginateList } from './paginateList';
import {
  parseEnvelope,
  serializePageIndex,
  serializeRecord,
} from './recordFormat';
import type { Page } from './paginateList';
import type { Envelope } from './recordFormat';
import type { KeyValueStorage } from '../platform/storage';
import type { z } from 'zod';

export const PAGE_SEPARATOR = '#';

/** SQLite before Android 12 accepts 999 parameters in one query. */
const MAX_KEYS_PER_READ = 500;
/** A removal cannot be part of the transaction, so a page is emptied instead. */
const RELEASED_PAGE_TEXT = '';

export function getRecordKey(namespace: string, recordName: string): string {
  return `${namespace}/${recordName}`;
}

export interface ReadResult<Value> {
  /** `undefined` if the record is missing, or damaged as a whole. */
  value: Value | undefined;
  /** The stored texts that are not part of `value`, because they are invalid. */
  damagedTexts: string[];
  isOldFormat: boolean;
}

export interface PreparedWrite {
  entries: Record<string, string>;
  /** Call it once `entries` are stored. */
  confirmWrite(): void;
}

function parseOrUndefined<Value>(parse: () => Value): Value | undefined {
  try {
    return parse();
  } catch {
    return undefined;
  }
}

/**
 * Converts between one record's value and its storage entries. A list above
 * one page is stored as an index and pages, of which only the changed ones are
 * written.
 */
export class RecordCodec<Value> {
  private readonly key;
  private storedPages: readonly Page[] = [];
  private storedIndexText: string | null = null;

  constructor(
    namespace: string,
    private readonly name: string,
    private readonly schema: z.ZodType<Value>,
  ) {
    this.key = getRecordKey(namespace, name);
  }

  /** Rejects only if `storage` does. */
  async readValue(storage: KeyValueStorage): Promise<ReadResult<Value>> {
    const text = await storage.getItem(this.key);
    if (text === null) {
      return { value: undefined, damagedTexts: [], isOldFormat: false };
    }
    const envelope = parseOrUndefined(() => parseEnvelope(text));
    if (envelope?.pageIds) {
      const result = await this.readPages(storage, envelope.pageIds);
      this.storedIndexText = text;
      return result;
    }
    const value = envelope && parseOrUndefined(() => this.parseData(envelope));
    const damagedTexts =
      value === undefined
        ? [text, ...(await this.readUnindexedPages(storage))]
        : [];
    return { value, damagedTexts, isOldFormat: envelope?.formatVersion === 1 };
  }

  /** Returns the entries that turn the stored value into `value`. */
  prepareWrite(value: Value): PreparedWrite {
    const { storedPages } = this;
    const listPages = Array.isArray(value)
      ? paginateList(value, storedPages)
      : [];
    const pages = listPages.length > 1 ? listPages : [];
    const entries: Record<string, string> = {};
    const [oldPages, newPages] = [new Set(storedPages), new Set(pages)];
    for (const page of storedPages.filter((item) => !newPages.has(item))) {
      entries[this.getPageKey(page.id)] = RELEASED_PAGE_TEXT;
    }
    for (const page of pages.filter((item) => !oldPages.has(item))) {
      entries[this.getPageKey(page.id)] = serializeRecord(page.items);
    }
    const indexText =
      pages.length > 0 ? serializePageIndex(pages.map(({ id }) => id)) : null;
    if (indexText === null || indexText !== this.storedIndexText) {
      entries[this.key] = indexText ?? serializeRecord(value);
    }
    return {
      entries,
      confirmWrite: () => {
        this.storedPages = pages;
        this.storedIndexText = indexText;
      },
    };
  }

  private getPageKey(pageId: number | ''): string {
    return `${this.key}${PAGE_SEPARATOR}${pageId}`;
  }

  private parseData(envelope: Envelope): Value {
    return this.schema.parse(migrateData(this.name, envelope));
  }

  /** A damaged page costs only its own items. */
  private async readPages(
    storage: KeyValueStorage,
    pageIds: number[],
  ): Promise<ReadResult<Value>> {
    const texts = await this.readPageTexts(storage, pageIds);
    const damagedTexts: string[] = [];
    this.storedPages = pageIds.map((id, index) => {
      const text = texts[index] ?? RELEASED_PAGE_TEXT;
      const items = parseOrUndefined(() => this.parseData(parseEnvelope(text)));
      if (Array.isArray(items)) {
        return { id, items };
      }
      damagedTexts.push(text);
      return { id, items: [] };
    });
    // `schema` has accepted each page as a list.
    const value = this.storedPages.flatMap(({ items }) => items) as Value;
    return { value, damagedTexts, isOldFormat: false };
  }

  /** Finds the pages that belonged to a damaged index. */
  private async readUnindexedPages(
    storage: KeyValueStorage,
  ): Promise<string[]> {
    const prefix = this.getPageKey('');
    const pageIds = (await storage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => Number(key.slice(prefix.length)));
    const texts = await this.readPageTexts(storage, pageIds);
    this.storedPages = pageIds.map((id) => ({ id, items: [] }));
    return texts.filter((text) => text !== RELEASED_PAGE_TEXT);
  }

  private async readPageTexts(
    storage: KeyValueStorage,
    pageIds: number[],
  ): Promise<string[]> {
    const texts: string[] = [];
    for (let index = 0; index < pageIds.length; index += MAX_KEYS_PER_READ) {
      const keys = pageIds
        .slice(index, index + MAX_KEYS_PER_READ)
        .map((id) => this.getPageKey(id));
      const textsByKey = await storage.getMany(keys);
      texts.push(...keys.map((key) => textsByKey[key] ?? RELEASED_PAGE_TEXT));
    }
    return texts;
  }
}
