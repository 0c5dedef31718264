import dayjs from 'dayjs';
import type { HistoryEvent } from '../../types/historyEvent';
import type { Raid } from '../../types/raid';

/** Consecutive rows form one card, which a recycling list draws row by row. */
export interface CardEdges {
  isCardStart: boolean;
  isCardEnd: boolean;
}

export interface EventRowData extends CardEdges {
  event: HistoryEvent;
  /** A raid that crosses midnight is listed under its last day. */
  isFromEarlierDay: boolean;
}

export type HistoryRow = { key: string } & (
  | { type: 'day'; dayStart: number }
  | { type: 'raid'; raid: Raid }
  | ({ type: 'event' } & EventRowData)
);

interface EventCard {
  dayStart: number;
  raid: Raid | undefined;
  events: HistoryEvent[];
}

/** A raid has one card, at the position of its newest event. */
function groupIntoCards(
  events: readonly HistoryEvent[],
  raids: readonly Raid[],
): EventCard[] {
  const raidsById = new Map<string | null, Raid>(
    raids.map((raid) => [raid.id, raid]),
  );
  const cardsByRaid = new Map<Raid, EventCard>();
  const cards: EventCard[] = [];
  let dayStart = Infinity;
  for (const event of events) {
    if (event.occurredAt < dayStart) {
      dayStart = dayjs(event.occurredAt).startOf('day').valueOf();
    }
    const raid = raidsById.get(event.raidId);
    const lastCard = cards.at(-1);
    const openCard =
      lastCard?.dayStart === dayStart && !lastCard.raid ? lastCard : undefined;
    const card = raid ? cardsByRaid.get(raid) : openCard;
    if (card) {
      card.events.push(event);
      continue;
    }
    const newCard = { dayStart, raid, events: [event] };
    cards.push(newCard);
    if (raid) {
      cardsByRaid.set(raid, newCard);
    }
  }
  return cards;
}

/** `events` must be sorted newest first. */
export function buildHistoryRows(
  events: readonly HistoryEvent[],
  raids: readonly Raid[],
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let previousDayStart: number | null = null;
  for (const card of groupIntoCards(events, raids)) {
    const { dayStart, raid } = card;
    if (dayStart !== previousDayStart) {
      rows.push({ type: 'day', key: String(dayStart), dayStart });
      previousDayStart = dayStart;
    }
    if (raid) {
      rows.push({ type: 'raid', key: raid.id, raid });
    }
    card.events.forEach((event, index) =>
      rows.push({
        type: 'event',
        key: event.id,
        event,
        isFromEarlierDay: event.occurredAt < dayStart,
        isCardStart: index === 0 && !raid,
        isCardEnd: index === card.events.length - 1,
      }),
    );
  }
  return rows;
}
