// Hermes has it, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** A single larger item has a page of its own. */
export const MAX_PAGE_BYTES = 1_536;

/** Consecutive items of a list, which are stored under one key. */
export interface Page {
  id: number;
  items: readonly unknown[];
}

/** `id` is `null` until the items are stored in this combination. */
interface Segment {
  id: number | null;
  items: readonly unknown[];
  byteCount?: number;
}

function countBytes({ items, byteCount }: Segment): number {
  return byteCount ?? new TextEncoder().encode(JSON.stringify(items)).length;
}

/** Splits `items` into the intact `storedPages` and single other items. */
function splitList(
  items: readonly unknown[],
  storedPages: readonly Page[],
): Segment[] {
  const pagesByFirstItem = new Map(
    storedPages.map((page) => [page.items[0], page]),
  );
  const segments: Segment[] = [];
  for (let index = 0; index < items.length;) {
    const item = items[index];
    const page = pagesByFirstItem.get(item);
    const isIntact = page?.items.every(
      (pageItem, offset) => pageItem === items[index + offset],
    );
    if (page && isIntact) {
      pagesByFirstItem.delete(item);
      segments.push(page);
      index += page.items.length;
    } else {
      segments.push({ id: null, items: [item] });
      index += 1;
    }
  }
  return segments;
}

/** Joins the neighbours that `canJoin` accepts, as far as they fit a page. */
function joinSegments(
  segments: readonly Segment[],
  canJoin: (first: Segment, second: Segment) => boolean,
): Segment[] {
  const joinedSegments: Segment[] = [];
  for (const segment of segments) {
    const previous = joinedSegments.at(-1);
    const byteCount =
      previous && canJoin(previous, segment)
        ? countBytes(previous) + countBytes(segment)
        : Infinity;
    if (previous && byteCount <= MAX_PAGE_BYTES) {
      const items = [...previous.items, ...segment.items];
      joinedSegments.splice(-1, 1, { id: null, items, byteCount });
    } else {
      joinedSegments.push(segment);
    }
  }
  return joinedSegments;
}

function isStoredPage(segment: Segment): segment is Page {
  return segment.id !== null;
}

/**
 * Divides `items` into pages. Each of `storedPages` whose items are unchanged,
 * by identity, is returned as the same object and needs no write.
 */
export function paginateList(
  items: readonly unknown[],
  storedPages: readonly Page[],
): Page[] {
  const changedRuns = joinSegments(
    splitList(items, storedPages),
    (first, second) => first.id === null && second.id === null,
  );
  // An intact page is rewritten only if that saves a whole page.
  const segments = joinSegments(
    changedRuns,
    (first, second) => first.id === null || second.id === null,
  );
  const retainedIds = new Set(segments.map(({ id }) => id));
  const storedIds = new Set(storedPages.map(({ id }) => id));
  // Reusing them in order leaves the page index unchanged after most edits.
  const releasedIds = [...storedIds]
    .filter((id) => !retainedIds.has(id))
    .reverse();
  let unusedId = -1;
  const allocateId = () => {
    do {
      unusedId += 1;
    } while (storedIds.has(unusedId));
    return unusedId;
  };
  return segments.map((segment) =>
    isStoredPage(segment)
      ? segment
      : { id: releasedIds.pop() ?? allocateId(), items: segment.items },
  );
}
