import { describe, expect, it } from 'vitest';
import { sanitizeGameText } from '../src';

describe('sanitizeGameText', () => {
  it.each([
    [
      'removes rich-text tags',
      '<b><size=20>EU</size></b> <#f00>Main',
      'EU Main',
    ],
    ['keeps a clan tag in angle brackets', '<RAT> Moss <3', '<RAT> Moss <3'],
    ['replaces controls by one space', ' a\r\n\0b<br>c ', 'a b c'],
    ['removes direction overrides', 'a\u202eb', 'ab'],
    ['removes unpaired surrogates', 'a\ud83db', 'ab'],
    ['keeps emoji sequences', '👩‍🚒', '👩‍🚒'],
  ])('%s', (_, text, expected) => {
    expect(sanitizeGameText(text, 32)).toBe(expected);
  });

  it('truncates without splitting a surrogate pair', () => {
    expect(sanitizeGameText('ab🔥cd', 4)).toBe('ab…');
  });
});
