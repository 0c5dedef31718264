import {
  estimateTextWidth,
  truncateToWidth,
} from '../../../src/stores/map/labelText';

const FAMILY_EMOJI = '👨‍👩‍👧';

it('estimates Chinese text as wider than Latin text of the same length', () => {
  expect(estimateTextWidth('秘密基地')).toBeGreaterThan(
    estimateTextWidth('WWWW'),
  );
});

it('leaves text that fits unchanged', () => {
  expect(truncateToWidth('Main base', 100)).toBe('Main base');
});

it('truncates between emoji sequences', () => {
  const maxWidth = estimateTextWidth(FAMILY_EMOJI) * 2.5;

  expect(truncateToWidth(FAMILY_EMOJI.repeat(5), maxWidth)).toBe(
    `${FAMILY_EMOJI.repeat(2)}…`,
  );
});
