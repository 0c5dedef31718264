import { SECOND_MS } from '../../utils/durations';
import { SOUND_FAILURE_INTERVAL_MS } from '../platform/alerting';
import { Timer } from '../time/Timer';
import { LoopPlayer } from './LoopPlayer';
import type { AlarmPlayback, AlarmPlayer } from '../platform/alerting';
import type {
  AmbientPlayer,
  AudioLoop,
  AudioOutput,
  LoopStatus,
} from '../platform/audio';
import type { Scheduler } from '@breachbell/companion';

const VIBRATION_PERIOD_MS = SECOND_MS;

/**
 * The one owner of an iPhone's audio. The sleep sound continues under an alarm,
 * because iOS may suspend the app during a gap between the two.
 */
export class AudioSession implements AlarmPlayer, AmbientPlayer {
  private readonly alarm;
  private readonly ambient;
  private readonly stopTimer;
  private readonly vibrationTimer;
  private readonly failureCooldown;

  constructor(
    private readonly output: AudioOutput,
    scheduler: Scheduler,
  ) {
    this.alarm = new LoopPlayer('alarm', output, scheduler);
    this.ambient = new LoopPlayer('ambient', output, scheduler);
    this.stopTimer = new Timer(scheduler);
    this.vibrationTimer = new Timer(scheduler);
    this.failureCooldown = new Timer(scheduler);
    output.onSessionChange(() => {
      void this.alarm.resumeLoop();
      void this.ambient.resumeLoop();
    });
  }

  get ambientStatus(): LoopStatus {
    return this.ambient.status;
  }

  startAlarm(
    { soundId, vibration, maxDurationMs }: AlarmPlayback,
    onSoundFailure?: () => void,
  ): void {
    this.stopTimer.start(maxDurationMs, () => this.stopAlarm());
    this.vibrationTimer.cancel();
    this.failureCooldown.cancel();
    if (soundId === null) {
      this.alarm.stopLoop();
    } else {
      this.alarm.startLoop({ soundId, gain: 1 }, () =>
        this.reportFailure(onSoundFailure),
      );
    }
    if (vibration) {
      this.repeatVibration();
    }
  }

  stopAlarm(): void {
    this.stopTimer.cancel();
    this.vibrationTimer.cancel();
    this.failureCooldown.cancel();
    this.alarm.stopLoop();
  }

  startAmbientSound(loop: AudioLoop): void {
    this.ambient.startLoop(loop);
  }

  stopAmbientSound(): void {
    this.ambient.stopLoop();
  }

  async getVolume(): Promise<number> {
    return (await this.output.getStatus()).volume;
  }

  async hasExternalOutput(): Promise<boolean> {
    return (await this.output.getStatus()).hasExternalOutput;
  }

  private reportFailure(onSoundFailure?: () => void): void {
    if (!this.failureCooldown.isRunning) {
      this.failureCooldown.start(SOUND_FAILURE_INTERVAL_MS, () => {});
      onSoundFailure?.();
    }
  }

  private repeatVibration(): void {
    this.output.vibrateOnce();
    this.vibrationTimer.start(VIBRATION_PERIOD_MS, () =>
      this.repeatVibration(),
    );
  }
}
