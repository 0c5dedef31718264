import { Vibration } from 'react-native';
import Sound from 'react-native-sound';
import { logError } from '../utils/logError';
import type { AlarmPlayer } from '../services/platform/alerting';
import type { SoundId } from '../types/sound';
import type { CancelTimer, Scheduler } from '@breachbell/companion';

const VIBRATION_PERIOD_MS = 1000;
const INFINITE_LOOP_COUNT = -1;

export function createIosAlarmPlayer(scheduler: Scheduler): AlarmPlayer {
  let activeSound: Sound | null = null;
  let volumeReader: Sound | null = null;
  let cancelStopTimer: CancelTimer | null = null;
  let cancelVibrationTimer: CancelTimer | null = null;

  function loopSound(soundId: SoundId): void {
    const sound = new Sound(`${soundId}.wav`, Sound.MAIN_BUNDLE, (error) => {
      if (error) {
        logError(`Loading sound ${soundId}`, error.message);
        return;
      }
      if (activeSound !== sound) {
        sound.release();
        return;
      }
      // This category plays through the silent switch.
      Sound.setCategory('Playback');
      sound.setNumberOfLoops(INFINITE_LOOP_COUNT);
      sound.play();
    });
    activeSound = sound;
  }

  function repeatVibration(): void {
    Vibration.vibrate();
    cancelVibrationTimer = scheduler.scheduleTimer(
      VIBRATION_PERIOD_MS,
      repeatVibration,
    );
  }

  function stopAlarm(): void {
    cancelStopTimer?.();
    cancelVibrationTimer?.();
    // The library restarts a merely stopped sound when the audio route changes.
    activeSound?.release();
    activeSound = null;
  }

  return {
    startAlarm({ soundId, vibration, maxDurationMs }) {
      stopAlarm();
      cancelStopTimer = scheduler.scheduleTimer(maxDurationMs, stopAlarm);
      if (soundId !== null) {
        loopSound(soundId);
      }
      if (vibration) {
        repeatVibration();
      }
    },
    stopAlarm,
    getVolume() {
      // iOS updates the volume only for an active audio session. `enable`
      // activates one that does not interrupt other apps' audio.
      if (activeSound === null) {
        Sound.enable(true);
      }
      return new Promise((resolve) => {
        // The library exposes the system volume only on a `Sound` instance.
        volumeReader ??= new Sound('pulse.wav', Sound.MAIN_BUNDLE);
        volumeReader.getSystemVolume(resolve);
      });
    },
  };
}
