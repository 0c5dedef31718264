import type { AmbientSoundId, SoundId } from '../../types/sound';

/** Each channel plays one loop, and the channels are mixed. */
export type AudioChannel = 'alarm' | 'ambient';

export interface AudioLoop {
  soundId: SoundId | AmbientSoundId;
  /** From 0 to 1, relative to the system volume. */
  gain: number;
}

export interface AudioStatus {
  /** The system's media volume, from 0 to 1. */
  volume: number;
  /** Sound goes to headphones or another device instead of the speaker. */
  hasExternalOutput: boolean;
}

/** iOS's audio session. Only `AudioSession` uses it. */
export interface AudioOutput {
  /**
   * Activates the session and plays `loop`. A loop that is already playing
   * continues. Rejects if the system does not play it.
   */
  playLoop(channel: AudioChannel, loop: AudioLoop): Promise<void>;
  stopLoop(channel: AudioChannel): void;
  getStatus(): Promise<AudioStatus>;
  vibrateOnce(): void;
  /** Reports interruptions, their end, route changes and media resets. */
  onSessionChange(listener: () => void): void;
}

/** `interrupted`: the last attempt to play failed, and another follows. */
export type LoopStatus = 'stopped' | 'playing' | 'interrupted';

/** Loops the sleep sound. iOS keeps the app running while it plays. */
export interface AmbientPlayer {
  /** Observable. */
  readonly ambientStatus: LoopStatus;
  /** Replaces the current loop, and restarts it after each failure. */
  startAmbientSound(loop: AudioLoop): void;
  stopAmbientSound(): void;
  hasExternalOutput(): Promise<boolean>;
}
