import type { SoundId } from '../../types/sound';

/** Exceeds the length of an alarm sound, so that notifications do not overlap. */
export const SOUND_FAILURE_INTERVAL_MS = 5_000;

export interface AlarmPlayback {
  /** `null` plays no sound. */
  soundId: SoundId | null;
  vibration: boolean;
  /** The player stops by itself after this time. */
  maxDurationMs: number;
  /** Android raises a lower alarm volume to it until playback stops. */
  minVolume?: number;
}

/** Loops a sound and a vibration, also while the phone is in silent mode. */
export interface AlarmPlayer {
  /**
   * Replaces the current playback, if any. While the sound cannot play, the
   * player retries and calls `onSoundFailure` every `SOUND_FAILURE_INTERVAL_MS`.
   */
  startAlarm(playback: AlarmPlayback, onSoundFailure?: () => void): void;
  stopAlarm(): void;
  /** Returns the playback volume from 0 to 1, or `null` if it is unknown. */
  getVolume(): Promise<number | null>;
}

export interface Torch {
  isAvailable(): Promise<boolean>;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface CameraPermission {
  isGranted(): Promise<boolean>;
  /** Shows the system dialog if possible. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
}

export interface BackgroundDiagnostics {
  isServiceRunning: boolean;
  isBatteryOptimized: boolean;
  /** The app's battery usage is set to "Restricted". */
  isBackgroundRestricted: boolean;
  /** Do Not Disturb is on and does not allow alarms. */
  areAlarmsSuppressed: boolean;
}

/** Android's foreground service, which keeps the process and its sockets. */
export interface BackgroundService {
  /** Starts the service now and after each reboot or update. Idempotent. */
  startService(): void;
  stopService(): void;
  /** Sets the text of the service's ongoing notification. */
  setStatusText(text: string): void;
  acquireWakeLock(timeoutMs: number): void;
  getDiagnostics(): Promise<BackgroundDiagnostics>;
  requestBatteryExemption(): void;
  openSoundSettings(): void;
}
