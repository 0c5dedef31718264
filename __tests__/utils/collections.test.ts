import { insertNewestFirst } from '../../src/utils/collections';

it.each([
  [[], 5, [5]],
  [[7, 3], 9, [9, 7, 3]],
  [[7, 3], 5, [7, 5, 3]],
  [[7, 3], 1, [7, 3, 1]],
  [[7, 5, 3], 9, [9, 7, 5]],
  [[7, 5, 3], 1, [7, 5, 3]],
])('inserts into %j the time %d, up to three', (times, time, expectedTimes) => {
  expect(insertNewestFirst(times, time, Number, 3)).toEqual(expectedTimes);
});
