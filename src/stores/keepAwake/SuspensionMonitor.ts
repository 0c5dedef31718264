import { reaction } from 'mobx';
import { Timer } from '../../services/time/Timer';
import { MINUTE_MS, SECOND_MS } from '../../utils/durations';
import { runDetached } from '../../utils/logError';
import type { KeepAwakeStore } from './KeepAwakeStore';
import type { AppServices } from '../../services/platform/AppServices';
import type { AppNotification } from '../../types/notification';
import type { PhoneStore } from '../session/PhoneStore';

const WARNING_DELAY_MS = 3 * MINUTE_MS;
const POSTPONE_INTERVAL_MS = 30 * SECOND_MS;
const STOPPED_TITLE = 'Breachbell stopped listening';

const WARNINGS = {
  suspended: {
    id: 'keep-awake-suspended',
    title: STOPPED_TITLE,
    body: "Raids can't wake you now. Tap to start Bedside mode again.",
  },
  leftScreen: {
    id: 'keep-awake-left-screen',
    title: STOPPED_TITLE,
    body: "Raids can't wake you now. Tap to go back, and play a sleep sound if you want to lock your phone.",
  },
  lowVolume: {
    id: 'keep-awake-low-volume',
    title: 'The volume is too low to wake you',
    body: 'Turn your phone up, and lower the sleep sound with its slider instead.',
  },
};

type Warning = (typeof WARNINGS)[keyof typeof WARNINGS];

interface Dependencies {
  services: Pick<AppServices, 'notifier' | 'scheduler'>;
  phone: PhoneStore;
  keepAwake: KeepAwakeStore;
}

/**
 * Warns when an iPhone in Bedside mode can no longer ring. A suspended or
 * terminated app cannot notify, so one warning is always scheduled in advance.
 * The warnings ignore quiet hours.
 */
export class SuspensionMonitor {
  private readonly postponeTimer;

  constructor(private readonly dependencies: Dependencies) {
    this.postponeTimer = new Timer(dependencies.services.scheduler);
  }

  /** Returns the function that stops the monitor. */
  start(): () => void {
    const { phone, keepAwake } = this.dependencies;
    if (phone.canAlertInBackground) {
      return () => {};
    }
    const disposers = [
      reaction(
        () => keepAwake.isActive && !phone.isSuspended,
        (isListening) => (isListening ? this.resume() : this.pause()),
        { fireImmediately: true },
      ),
      reaction(
        () => phone.isForeground,
        () => keepAwake.isActive && phone.isSuspended && this.reportLeaving(),
      ),
      reaction(
        () => keepAwake.isActive && !phone.isForeground && phone.isVolumeLow,
        (isLow) =>
          isLow
            ? runDetached('displayWarning', this.display(WARNINGS.lowVolume))
            : this.cancelWarnings(WARNINGS.lowVolume),
      ),
    ];
    return () => {
      disposers.forEach((dispose) => dispose());
      this.postponeTimer.cancel();
      this.cancelWarnings(...Object.values(WARNINGS));
    };
  }

  private resume(): void {
    this.cancelWarnings(WARNINGS.suspended, WARNINGS.leftScreen);
    this.postponeWarning();
  }

  private pause(): void {
    this.postponeTimer.cancel();
    if (!this.dependencies.keepAwake.isActive) {
      this.cancelWarnings(WARNINGS.suspended, WARNINGS.leftScreen);
    }
  }

  private postponeWarning(): void {
    const { services, phone } = this.dependencies;
    runDetached(
      'scheduleWarning',
      services.notifier.scheduleNotification(
        this.createNotification(WARNINGS.suspended, WARNING_DELAY_MS),
      ),
    );
    this.postponeTimer.start(POSTPONE_INTERVAL_MS, () => {
      this.postponeWarning();
      // The volume buttons work on a locked phone.
      phone.refreshStatus();
    });
  }

  /** The scheduled warning stays until this one has been displayed. */
  private reportLeaving(): void {
    const { phone } = this.dependencies;
    runDetached(
      'displayWarning',
      this.display(WARNINGS.leftScreen).then(
        () => phone.isSuspended && this.cancelWarnings(WARNINGS.suspended),
      ),
    );
  }

  private display(warning: Warning): Promise<void> {
    const { notifier } = this.dependencies.services;
    return notifier.displayNotification(this.createNotification(warning, 0));
  }

  private cancelWarnings(...warnings: Warning[]): void {
    const { notifier } = this.dependencies.services;
    runDetached(
      'cancelWarnings',
      notifier.cancelNotifications(warnings.map(({ id }) => id)),
    );
  }

  private createNotification(
    warning: Warning,
    delayMs: number,
  ): AppNotification {
    return {
      ...warning,
      timestamp: this.dependencies.services.scheduler.getTime() + delayMs,
      target: { type: 'keepAwake' },
      style: { type: 'standard', sound: true, vibration: true },
    };
  }
}
