import { expect, it } from 'vitest';
import { Cipher } from '../../src/utils/Cipher';

const cipher = new Cipher('ab'.repeat(32));

it('decrypts what it encrypted', () => {
  expect(cipher.decryptText(cipher.encryptText('тест 🔥'))).toBe('тест 🔥');
});

it('encrypts the same text differently each time', () => {
  expect(cipher.encryptText('token')).not.toBe(cipher.encryptText('token'));
});

it('returns null for text that another key encrypted', () => {
  const encryptedText = new Cipher('cd'.repeat(32)).encryptText('token');

  expect(cipher.decryptText(encryptedText)).toBeNull();
});
