import type {
  ImageCache,
  KeyValueStorage,
  SecureStorage,
} from '../../src/services/platform/storage';

const RECORD_PREFIX = 'records/';
const KEYCHAIN_KEY = 'keychain';
const IMAGE_CACHE_NAME = 'images';

export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(RECORD_PREFIX + key),
  getMany: async (keys) =>
    Object.fromEntries(
      keys.map((key) => [key, localStorage.getItem(RECORD_PREFIX + key)]),
    ),
  setMany: async (entries) =>
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(RECORD_PREFIX + key, value),
    ),
  removeMany: async (keys) =>
    keys.forEach((key) => localStorage.removeItem(RECORD_PREFIX + key)),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(RECORD_PREFIX))
      .map((key) => key.slice(RECORD_PREFIX.length)),
};

export const browserSecureStorage: SecureStorage = {
  readSecret: async () => localStorage.getItem(KEYCHAIN_KEY),
  writeSecret: async (secret) => localStorage.setItem(KEYCHAIN_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(KEYCHAIN_KEY),
};

const objectUrls = new Map<string, string>();

async function storeImage(fileName: string, url: string): Promise<void> {
  const cache = await caches.open(IMAGE_CACHE_NAME);
  await cache.put(fileName, await fetch(url));
}

export const browserImageCache: ImageCache = {
  writeImage: (fileName, base64) =>
    storeImage(fileName, `data:image/jpeg;base64,${base64}`),
  downloadImage: storeImage,
  async getImageUri(fileName) {
    const response = await caches.match(fileName);
    if (!response) {
      return null;
    }
    const url =
      objectUrls.get(fileName) ?? URL.createObjectURL(await response.blob());
    objectUrls.set(fileName, url);
    return url;
  },
  async deleteImage(fileName) {
    const cache = await caches.open(IMAGE_CACHE_NAME);
    await cache.delete(fileName);
  },
  async deleteAllImages() {
    await caches.delete(IMAGE_CACHE_NAME);
  },
};
