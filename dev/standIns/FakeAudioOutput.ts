import { makeAutoObservable, observableRef, reaction } from 'mobx';
import type { PhoneSettings } from './phoneSettings';
import type {
  AudioChannel,
  AudioLoop,
  AudioOutput,
  AudioStatus,
} from '../../src/services/platform/audio';

/** An iPhone's audio session, which calls and route changes interrupt. */
export class FakeAudioOutput implements AudioOutput {
  /** What the phone is playing. */
  loops: Partial<Record<AudioChannel, AudioLoop>> = {};
  vibrationCount = 0;
  private wasInterrupted = false;
  private readonly listeners: (() => void)[] = [];

  constructor(private readonly settings: PhoneSettings) {
    makeAutoObservable(this, { loops: observableRef });
    reaction(
      () => settings.isInCall,
      (isInCall) => (isInCall ? this.interrupt() : this.endInterruption()),
    );
    reaction(
      () => settings.hasHeadphones,
      () => this.interrupt(),
    );
  }

  get isPlaying(): boolean {
    return Object.values(this.loops).some(Boolean);
  }

  async playLoop(channel: AudioChannel, loop: AudioLoop): Promise<void> {
    if (this.settings.isInCall) {
      throw new Error(`channel ${channel} cannot play during a call`);
    }
    this.loops = { ...this.loops, [channel]: loop };
  }

  stopLoop(channel: AudioChannel): void {
    this.loops = { ...this.loops, [channel]: undefined };
  }

  async getStatus(): Promise<AudioStatus> {
    const { alarmVolume, hasHeadphones } = this.settings;
    return { volume: alarmVolume, hasExternalOutput: hasHeadphones };
  }

  vibrateOnce(): void {
    this.vibrationCount += 1;
  }

  onSessionChange(listener: () => void): void {
    this.listeners.push(listener);
  }

  /** Stops playback and reports it, as a reset of the media services does. */
  interrupt(): void {
    this.wasInterrupted = this.isPlaying;
    this.stopWithoutEvent();
    if (this.wasInterrupted) {
      this.listeners.forEach((listener) => listener());
    }
  }

  stopWithoutEvent(): void {
    this.loops = {};
  }

  private endInterruption(): void {
    if (this.wasInterrupted) {
      this.listeners.forEach((listener) => listener());
    }
  }
}
