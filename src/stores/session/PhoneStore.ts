import { makeAutoObservable, reaction, runInAction } from 'mobx';
import { runDetached } from '../../utils/logError';
import type { BackgroundDiagnostics } from '../../services/platform/alerting';
import type { AppServices } from '../../services/platform/AppServices';
import type { LoopStatus } from '../../services/platform/audio';
import type { NotificationPermission } from '../../services/platform/Notifier';

const LOW_VOLUME_THRESHOLD = 0.25;

/** The state of the phone. `null` means that a value has not been checked. */
export class PhoneStore {
  isForeground: boolean;
  hasNetwork = true;
  /** Increments whenever open sockets may have broken without a close event. */
  connectivityVersion = 0;
  notificationPermission: NotificationPermission | null = null;
  alarmVolume: number | null = null;
  /** An iPhone plays through headphones or another device, not its speaker. */
  hasExternalOutput = false;
  backgroundDiagnostics: BackgroundDiagnostics | null = null;
  private hasInitialNetworkState = false;

  constructor(private readonly services: AppServices) {
    this.isForeground = services.appLifecycle.isForeground();
    makeAutoObservable<this, 'services'>(this, { services: false });
  }

  start(): void {
    const { networkMonitor, appLifecycle } = this.services;
    networkMonitor.onChange((value) => this.setHasNetwork(value));
    appLifecycle.onChange((value) => this.setIsForeground(value));
    reaction(
      () => this.isSuspended,
      (isSuspended) => isSuspended || this.invalidateSockets(),
    );
  }

  /** Whether alarms arrive in the background without Bedside mode. */
  get canAlertInBackground(): boolean {
    return this.services.backgroundService !== null;
  }

  get ambientStatus(): LoopStatus {
    return this.services.ambientPlayer?.ambientStatus ?? 'stopped';
  }

  /** iOS stops the app's timers and sockets, now or within seconds. */
  get isSuspended(): boolean {
    return (
      !this.isForeground &&
      !this.canAlertInBackground &&
      this.ambientStatus !== 'playing'
    );
  }

  get isVolumeLow(): boolean {
    return this.alarmVolume !== null && this.alarmVolume < LOW_VOLUME_THRESHOLD;
  }

  get areNotificationsOff(): boolean {
    const permission = this.notificationPermission;
    return permission !== null && permission !== 'granted';
  }

  refreshStatus(): void {
    runDetached('readStatus', this.readStatus());
  }

  /** Shows the system's dialogs for whatever alarms still lack, in turn. */
  async requestAlertPermissions(): Promise<void> {
    await this.requestNotificationPermission();
    if (this.backgroundDiagnostics?.isBatteryOptimized) {
      this.services.backgroundService?.requestBatteryExemption();
    }
  }

  /** Shows the system dialog if it has not been answered yet. */
  async requestNotificationPermission(): Promise<void> {
    const { notifier } = this.services;
    if ((await notifier.getPermission()) !== 'granted') {
      await notifier.requestPermission();
    }
    await this.readStatus();
  }

  enableNotifications(): Promise<void> {
    return this.notificationPermission === 'undetermined'
      ? this.requestNotificationPermission()
      : this.services.notifier.openSettings();
  }

  private async readStatus(): Promise<void> {
    const { notifier, alarmPlayer, ambientPlayer, backgroundService } =
      this.services;
    const [permission, alarmVolume, hasExternalOutput, diagnostics] =
      await Promise.all([
        notifier.getPermission(),
        alarmPlayer.getVolume(),
        ambientPlayer?.hasExternalOutput() ?? false,
        backgroundService?.getDiagnostics() ?? null,
      ]);
    runInAction(() => {
      this.notificationPermission = permission;
      this.alarmVolume = alarmVolume;
      this.hasExternalOutput = hasExternalOutput;
      this.backgroundDiagnostics = diagnostics;
    });
  }

  private setHasNetwork(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    if (this.hasInitialNetworkState || !hasNetwork) {
      this.invalidateSockets();
    }
    this.hasInitialNetworkState = true;
  }

  private setIsForeground(isForeground: boolean): void {
    const isResuming = isForeground && !this.isForeground;
    this.isForeground = isForeground;
    if (isResuming) {
      this.refreshStatus();
    }
  }

  private invalidateSockets(): void {
    this.connectivityVersion += 1;
  }
}
