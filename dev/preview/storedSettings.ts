import { DEFAULT_PHONE_SETTINGS } from '../standIns/phoneSettings';
import type { PhoneSettings } from '../standIns/phoneSettings';

export const SETTINGS_KEY = 'phoneSettings';

export function readPhoneSettings(): PhoneSettings {
  const storedSettings = JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}');
  return { ...DEFAULT_PHONE_SETTINGS, ...storedSettings };
}

/** The other frame of the desktop layout receives a `storage` event. */
export function writePhoneSettings(settings: PhoneSettings): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
