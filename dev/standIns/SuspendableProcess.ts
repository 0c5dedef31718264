import { makeAutoObservable, reaction, when } from 'mobx';
import { Timer } from '../../src/services/time/Timer';
import { SECOND_MS } from '../../src/utils/durations';
import type { FakePhone } from './FakePhone';
import type { CompanionSocketFactory } from '../../src/services/platform/system';
import type { PushChannel } from '../../src/services/push/PushChannel';
import type { Scheduler } from '@breachbell/companion';

/** The time that iOS grants after a session event or a background launch. */
const BACKGROUND_TASK_MS = 25 * SECOND_MS;

/** An iPhone's process: in the background, it runs only while audio plays. */
export class SuspendableProcess {
  private hasBackgroundTask = false;
  private readonly taskTimer;

  constructor(
    private readonly phone: FakePhone,
    private readonly systemScheduler: Scheduler,
  ) {
    this.taskTimer = new Timer(systemScheduler);
    makeAutoObservable(this);
    phone.audio.onSessionChange(() => this.beginBackgroundTask());
    if (!phone.settings.isForeground) {
      this.beginBackgroundTask();
    }
  }

  get isSuspended(): boolean {
    const { settings, audio } = this.phone;
    return (
      !settings.isForeground && !audio.isPlaying && !this.hasBackgroundTask
    );
  }

  /** Returns the function that removes `listener`. */
  onSuspend(listener: () => void): () => void {
    return reaction(
      () => this.isSuspended,
      (isSuspended) => isSuspended && listener(),
    );
  }

  /** A timer that expires during a suspension fires when that ends. */
  createScheduler(): Scheduler {
    const { systemScheduler } = this;
    return {
      getTime: () => systemScheduler.getTime(),
      scheduleTimer: (delayMs, callback) => {
        let cancelTimer = systemScheduler.scheduleTimer(delayMs, () => {
          if (this.isSuspended) {
            cancelTimer = this.runOnResume(callback);
          } else {
            callback();
          }
        });
        return () => cancelTimer();
      },
    };
  }

  /** A suspension closes the socket, and the app learns of that on resuming. */
  wrapSocketFactory(
    createSocket: CompanionSocketFactory,
  ): CompanionSocketFactory {
    return (url, protocols, handlers) => {
      let isClosed = false;
      function closeSocket(): void {
        isClosed = true;
        removeListener();
        socket.close();
      }
      const socket = createSocket(url, protocols, {
        ...handlers,
        onClose(httpStatus) {
          removeListener();
          if (!isClosed) {
            handlers.onClose(httpStatus);
          }
        },
      });
      const removeListener = this.onSuspend(() => {
        closeSocket();
        this.runOnResume(() => handlers.onClose(null));
      });
      return { send: (frame) => socket.send(frame), close: closeSocket };
    };
  }

  /** A message waits for the end of a suspension. */
  wrapPushChannel(channel: PushChannel): PushChannel {
    return {
      register: () => channel.register(),
      unregister: () => channel.unregister(),
      close: () => channel.close(),
      onMessage: (handler) =>
        channel.onMessage(async (message) => {
          await when(() => !this.isSuspended);
          return handler(message);
        }),
    };
  }

  private runOnResume(callback: () => void): () => void {
    return when(() => !this.isSuspended, callback);
  }

  private beginBackgroundTask(): void {
    this.hasBackgroundTask = true;
    this.taskTimer.start(BACKGROUND_TASK_MS, () => this.endBackgroundTask());
  }

  private endBackgroundTask(): void {
    this.hasBackgroundTask = false;
  }
}
