import { NativeEventEmitter, NativeModules, Vibration } from 'react-native';
import type { AudioOutput, AudioStatus } from '../services/platform/audio';
import type { NativeModule } from 'react-native';

export const SESSION_CHANGED_EVENT = 'AudioPlatform.sessionChanged';

/** The app's own iOS module, AudioPlatform.swift. */
interface AudioPlatform extends NativeModule {
  playLoop(channel: string, soundId: string, gain: number): Promise<void>;
  stopLoop(channel: string): void;
  getStatus(): Promise<AudioStatus>;
}

export function createIosAudioOutput(): AudioOutput {
  const platform: AudioPlatform = NativeModules.AudioPlatform;
  const events = new NativeEventEmitter(platform);
  return {
    playLoop: (channel, { soundId, gain }) =>
      platform.playLoop(channel, soundId, gain),
    stopLoop: (channel) => platform.stopLoop(channel),
    getStatus: () => platform.getStatus(),
    vibrateOnce: () => Vibration.vibrate(),
    onSessionChange(listener) {
      events.addListener(SESSION_CHANGED_EVENT, listener);
    },
  };
}
