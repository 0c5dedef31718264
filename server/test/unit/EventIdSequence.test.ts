import { expect, it } from 'vitest';
import { EventIdSequence } from '../../src/connections/EventIdSequence';
import { idSchema } from '../../src/schemas';

function createEventIds(times, accountId = 'first', deviceKey = '1') {
  const sequence = new EventIdSequence(accountId, deviceKey);
  return times.map((time) => sequence.createEventId(time));
}

it('gives every trip, device and account its own valid ID', () => {
  const eventIds = [
    ...createEventIds([1_000, 1_000, 2_000, 11_000]),
    ...createEventIds([1_000], 'first', '2'),
    ...createEventIds([1_000], 'second', '1'),
  ];

  expect(new Set(idSchema.array().parse(eventIds)).size).toBe(6);
});

it('agrees with a sequence that started later and reads broadcasts later', () => {
  const ownerIds = createEventIds([1_000, 11_000, 12_000]);

  expect(createEventIds([11_050, 12_050])).toEqual(ownerIds.slice(1));
});
