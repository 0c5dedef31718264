export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds one secret string. Rejects while the keychain is locked. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface ImageCache {
  writeImage(fileName: string, base64: string): Promise<void>;
  /** Rejects on a status other than 200 and on a body above `maxBytes`. */
  downloadImage(fileName: string, url: string, maxBytes: number): Promise<void>;
  /**
   * Returns `null` for a missing file. A URI is valid for one process only,
   * because iOS moves the app's directories on an update.
   */
  getImageUri(fileName: string): Promise<string | null>;
  /** Resolves for a missing file too. */
  deleteImage(fileName: string): Promise<void>;
  deleteAllImages(): Promise<void>;
}
