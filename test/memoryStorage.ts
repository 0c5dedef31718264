import type {
  ImageCache,
  KeyValueStorage,
  SecureStorage,
} from '../src/services/platform/storage';

export class MemoryKeyValueStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  isFull = false;
  /** UTF-8 bytes of all keys and values that `setMany` has stored. */
  writtenByteCount = 0;

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map((key) => [key, this.items.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('The database or disk is full');
    }
    for (const [key, text] of Object.entries(entries)) {
      this.items.set(key, text);
      this.writtenByteCount += new TextEncoder().encode(key + text).length;
    }
  }

  async removeMany(keys: string[]) {
    keys.forEach((key) => this.items.delete(key));
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }
}

export class MemorySecureStorage implements SecureStorage {
  isLocked = false;

  constructor(public secret: string | null = null) {}

  async readSecret() {
    this.assertUnlocked();
    return this.secret;
  }

  async writeSecret(secret: string) {
    this.assertUnlocked();
    this.secret = secret;
  }

  async deleteSecret() {
    this.assertUnlocked();
    this.secret = null;
  }

  private assertUnlocked() {
    if (this.isLocked) {
      throw new Error('The keychain is locked');
    }
  }
}

export class MemoryImageCache implements ImageCache {
  /** File name to base64 content, or to the URL of a download. */
  readonly files = new Map<string, string>();

  async writeImage(fileName: string, base64: string) {
    this.files.set(fileName, base64);
  }

  async downloadImage(fileName: string, url: string) {
    this.files.set(fileName, url);
  }

  async getImageUri(fileName: string) {
    return this.files.has(fileName) ? `file:///maps/${fileName}` : null;
  }

  async deleteImage(fileName: string) {
    this.files.delete(fileName);
  }

  async deleteAllImages() {
    this.files.clear();
  }
}
