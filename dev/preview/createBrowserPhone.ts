import { reaction } from 'mobx';
import { FakePhone } from '../standIns/FakePhone';
import { connectOfficialApp } from './connectOfficialApp';
import {
  readPhoneSettings,
  SETTINGS_KEY,
  writePhoneSettings,
} from './storedSettings';

// Browsers reject sound and clipboard access without a recent user gesture.
function ignoreRejection(): void {}

function connectAudio(phone: FakePhone): void {
  const audio = new Audio();
  let stopTimer = 0;
  audio.loop = true;
  reaction(
    () => phone.output.playback,
    (playback) => {
      window.clearTimeout(stopTimer);
      audio.pause();
      if (playback?.soundId) {
        const { soundId, maxDurationMs } = playback;
        audio.src = new URL(
          `../../assets/sounds/${soundId}.wav`,
          import.meta.url,
        ).href;
        audio.volume = phone.settings.alarmVolume / 4;
        audio.play().catch(ignoreRejection);
        stopTimer = window.setTimeout(() => audio.pause(), maxDurationMs);
      }
    },
  );
}

function connectAmbientAudio(phone: FakePhone): void {
  const audio = new Audio();
  audio.loop = true;
  reaction(
    () => phone.audio.loops.ambient?.gain ?? 0,
    (gain) => {
      audio.volume = gain * phone.settings.alarmVolume;
    },
  );
  reaction(
    () => phone.audio.loops.ambient?.soundId,
    (soundId) => {
      audio.pause();
      if (soundId) {
        audio.src = new URL(
          `../../assets/sounds/ambient/${soundId}.wav`,
          import.meta.url,
        ).href;
        audio.play().catch(ignoreRejection);
      }
    },
  );
}

/** Creates a `FakePhone` that uses the browser's network, audio and clipboard. */
export function createBrowserPhone(): FakePhone {
  const getSettings = () => {
    const settings = readPhoneSettings();
    return { ...settings, hasNetwork: settings.hasNetwork && navigator.onLine };
  };
  const phone = new FakePhone(getSettings());
  const updateNetwork = () =>
    phone.updateSettings({ hasNetwork: getSettings().hasNetwork });
  window.addEventListener('online', updateNetwork);
  window.addEventListener('offline', updateNetwork);
  window.addEventListener('storage', ({ key }) => {
    if (key === SETTINGS_KEY) {
      phone.updateSettings(getSettings());
    }
  });
  reaction(
    () => phone.settings.isIphone,
    () => window.location.reload(),
  );
  reaction(
    () => phone.output.clipboardText,
    (text) => navigator.clipboard.writeText(text).catch(ignoreRejection),
  );
  if (window.parent !== window) {
    reaction(() => ({ ...phone.settings }), writePhoneSettings);
  }
  connectAudio(phone);
  connectAmbientAudio(phone);
  connectOfficialApp(phone);
  return phone;
}
