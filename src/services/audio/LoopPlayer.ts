import { action, makeObservable, observableRef } from 'mobx';
import { SECOND_MS } from '../../utils/durations';
import { logError } from '../../utils/logError';
import { Timer } from '../time/Timer';
import type {
  AudioChannel,
  AudioLoop,
  AudioOutput,
  LoopStatus,
} from '../platform/audio';
import type { Scheduler } from '@breachbell/companion';

const RETRY_INTERVAL_MS = SECOND_MS;
/** iOS does not report every stop of playback. */
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

interface LoopRequest {
  loop: AudioLoop;
  onFailure?: () => void;
}

/** Keeps one channel playing until it is stopped. */
export class LoopPlayer {
  status: LoopStatus = 'stopped';
  private request: LoopRequest | null = null;
  private readonly timer;

  constructor(
    private readonly channel: AudioChannel,
    private readonly output: AudioOutput,
    scheduler: Scheduler,
  ) {
    this.timer = new Timer(scheduler);
    makeObservable<this, 'setStatus'>(this, {
      status: observableRef,
      setStatus: action,
    });
  }

  /** Calls `onFailure` after each failed attempt. */
  startLoop(loop: AudioLoop, onFailure?: () => void): void {
    this.request = { loop, onFailure };
    void this.resumeLoop();
  }

  stopLoop(): void {
    this.request = null;
    this.timer.cancel();
    this.output.stopLoop(this.channel);
    this.setStatus('stopped');
  }

  async resumeLoop(): Promise<void> {
    const { request } = this;
    if (!request) {
      return;
    }
    const isPlaying = await this.tryPlayingLoop(request.loop);
    if (request !== this.request) {
      return;
    }
    this.setStatus(isPlaying ? 'playing' : 'interrupted');
    this.timer.start(isPlaying ? CHECK_INTERVAL_MS : RETRY_INTERVAL_MS, () =>
      this.resumeLoop(),
    );
    if (!isPlaying) {
      request.onFailure?.();
    }
  }

  private async tryPlayingLoop(loop: AudioLoop): Promise<boolean> {
    try {
      await this.output.playLoop(this.channel, loop);
      return true;
    } catch (error) {
      logError('playLoop', error);
      return false;
    }
  }

  private setStatus(status: LoopStatus): void {
    this.status = status;
  }
}
