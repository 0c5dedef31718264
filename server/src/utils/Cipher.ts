import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts the secrets that the backend must read back from the database. */
export class Cipher {
  private readonly key: Buffer;

  constructor(hexadecimalKey: string) {
    this.key = Buffer.from(hexadecimalKey, 'hex');
  }

  encryptText(text: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.key, nonce);
    return Buffer.concat([
      nonce,
      cipher.update(text),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  }

  /** Returns null if `encryptedText` was written with another key. */
  decryptText(encryptedText: string): string | null {
    const bytes = Buffer.from(encryptedText, 'base64');
    try {
      const decipher = createDecipheriv(
        ALGORITHM,
        this.key,
        bytes.subarray(0, NONCE_BYTES),
        { authTagLength: TAG_BYTES },
      ).setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    } catch {
      return null;
    }
  }
}
