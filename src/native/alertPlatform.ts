import { NativeModules } from 'react-native';
import type { BackgroundDiagnostics } from '../services/platform/alerting';
import type { SoundId } from '../types/sound';

/** Its payload is the `timerId` that was passed to `scheduleTimer`. */
export const TIMER_EXPIRED_EVENT = 'AlertPlatform.timerExpired';

/** The app's own Android module, AlertPlatformModule.kt. */
export interface AlertPlatform {
  startConnectionService(): void;
  stopConnectionService(): void;
  setConnectionStatus(text: string): void;
  scheduleTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;
  acquireWakeLock(timeoutMs: number): void;
  /** Rejects if the sound cannot play. The vibration then continues. */
  startAlarm(
    soundId: SoundId | null,
    vibration: boolean,
    maxDurationMs: number,
    minVolume: number,
  ): Promise<void>;
  stopAlarm(): void;
  getAlarmVolume(): Promise<number>;
  createAlarmChannel(
    channelId: string,
    channelName: string,
    soundId: SoundId,
  ): Promise<void>;
  getAlertDiagnostics(): Promise<BackgroundDiagnostics>;
  requestBatteryExemption(): void;
  openSoundSettings(): void;
}

export function getAlertPlatform(): AlertPlatform {
  return NativeModules.AlertPlatform;
}
