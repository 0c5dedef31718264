import {
  compareStructural,
  makeAutoObservable,
  observableRef,
  reaction,
} from 'mobx';
import { decideAlert } from '../../services/alerts/decideAlert';
import { FlashingLight } from '../../services/alerts/FlashingLight';
import { isDuringQuietHours } from '../../services/alerts/quietHours';
import {
  getRingingEndTime,
  RINGING_DURATION_MS,
} from '../../services/alerts/raidRules';
import { Timer } from '../../services/time/Timer';
import { MIN_ALARM_VOLUME } from '../../types/alertSettings';
import { MINUTE_MS, SECOND_MS } from '../../utils/durations';
import { runDetached } from '../../utils/logError';
import { getAlarmConditions } from './AlertStore';
import type { AlertSettingsStore } from './AlertSettingsStore';
import type { AlertStore } from './AlertStore';
import type { RaidStore } from './RaidStore';
import type { AlertEffects } from '../../services/alerts/decideAlert';
import type { AppServices } from '../../services/platform/AppServices';
import type { AlertContent } from '../../types/notification';
import type { SoundId } from '../../types/sound';
import type { PhoneStore } from '../session/PhoneStore';

const TEST_DURATION_MS = 5 * MINUTE_MS;
const PREVIEW_DURATION_MS = 4 * SECOND_MS;

interface RingingPeriod {
  /** The time of the latest alert, at which the light flashes. */
  alertedAt: number;
  endsAt: number;
}

interface Dependencies {
  services: AppServices;
  phone: PhoneStore;
  alertSettings: AlertSettingsStore;
  alerts: AlertStore;
  raids: RaidStore;
}

/** Loops sound and vibration while any raid rings, or else for a test. */
export class PlaybackStore {
  /** A test alert that the player has not closed yet, and its effects. */
  testAlert: (AlertEffects & Pick<AlertContent, 'id' | 'title'>) | null = null;
  readonly flashingLight;
  private testPeriod: RingingPeriod | null = null;
  private readonly testTimer;
  private readonly quietHoursTimer;

  constructor(private readonly dependencies: Dependencies) {
    const { services, alertSettings } = dependencies;
    this.flashingLight = new FlashingLight(services, () =>
      alertSettings.handleCameraDenial(),
    );
    this.testTimer = new Timer(services.scheduler);
    this.quietHoursTimer = new Timer(services.scheduler);
    makeAutoObservable<this, 'testPeriod'>(this, { testPeriod: observableRef });
  }

  /** Returns the function that ends all playback. */
  start(): () => void {
    const { raids, phone } = this.dependencies;
    const disposers = [
      reaction(
        () => raids.ringingRaids.length > 0,
        (isRaidRinging) => isRaidRinging && this.closeTestAlert(),
      ),
      // The permission may have been granted since it was last read.
      reaction(
        () => !this.canUserStopPlayback && this.requestedPeriod,
        (blockedPeriod) => blockedPeriod && phone.refreshStatus(),
      ),
      reaction(
        () => this.activePeriod,
        (period, previousPeriod) => this.applyPeriod(period, previousPeriod),
        { equals: compareStructural, fireImmediately: true },
      ),
    ];
    return () => {
      disposers.forEach((dispose) => dispose());
      this.testTimer.cancel();
      this.stopOutput();
    };
  }

  get isPlaying(): boolean {
    return this.activePeriod !== null;
  }

  /** While a raid rings, a test is only a notification. */
  showTestAlert(
    title: string,
    body: string,
    overrides?: Partial<AlertContent>,
  ) {
    const { services, alerts, raids } = this.dependencies;
    const currentTime = services.scheduler.getTime();
    const content: AlertContent = {
      id: 'test-alert',
      title,
      body,
      timestamp: currentTime,
      target: { type: 'testAlert' },
      actions: [{ id: 'silence', label: 'Stop' }],
      ...overrides,
    };
    this.closeTestAlert();
    if (raids.ringingRaids.length > 0) {
      // Its Stop could not end the sound that the player hears.
      return alerts.showAlarm({ ...content, actions: [] }, 'silent');
    }
    const effects = alerts.showAlarm(content, 'ringing');
    this.testAlert = effects && { ...effects, id: content.id, title };
    this.testPeriod = {
      alertedAt: currentTime,
      endsAt: currentTime + TEST_DURATION_MS,
    };
    this.testTimer.start(TEST_DURATION_MS, () => this.endTestPeriod());
    return effects;
  }

  closeTestAlert(): void {
    if (this.testAlert) {
      this.dependencies.alerts.cancelNotifications([this.testAlert.id]);
    }
    this.testAlert = null;
    this.endTestPeriod();
  }

  stopAllPlayback(): void {
    const { raids } = this.dependencies;
    raids.ringingRaids.forEach(({ id }) => raids.stopRinging(id));
    this.closeTestAlert();
  }

  startSoundPreview(soundId: SoundId): void {
    if (!this.isPlaying) {
      this.dependencies.services.alarmPlayer.startAlarm({
        soundId,
        vibration: false,
        maxDurationMs: PREVIEW_DURATION_MS,
      });
    }
  }

  stopSoundPreview(): void {
    if (!this.isPlaying) {
      this.dependencies.services.alarmPlayer.stopAlarm();
    }
  }

  private get requestedPeriod(): RingingPeriod | null {
    const { ringingRaids } = this.dependencies.raids;
    const [latestRaid] = ringingRaids;
    return latestRaid
      ? {
          alertedAt: latestRaid.lastAlertAt ?? 0,
          endsAt: Math.max(...ringingRaids.map(getRingingEndTime)),
        }
      : this.testPeriod;
  }

  private get activePeriod(): RingingPeriod | null {
    return this.canUserStopPlayback ? this.requestedPeriod : null;
  }

  /**
   * In the background, only the notification has a control that stops it. A
   * permission that has not been read yet must not delay the sound.
   */
  private get canUserStopPlayback(): boolean {
    const { isForeground, notificationPermission } = this.dependencies.phone;
    return (
      isForeground ||
      (notificationPermission !== 'denied' &&
        notificationPermission !== 'undetermined')
    );
  }

  private applyPeriod(
    period: RingingPeriod | null,
    previousPeriod: RingingPeriod | null | undefined,
  ): void {
    if (!period) {
      this.stopOutput();
      return;
    }
    const { services, alertSettings, alerts, raids } = this.dependencies;
    const { settings } = alertSettings;
    const currentTime = services.scheduler.getTime();
    const conditions = getAlarmConditions('ringing');
    const effects = decideAlert(conditions, settings, currentTime);
    services.alarmPlayer.startAlarm(
      {
        soundId: effects?.sound ? settings.soundId : null,
        vibration: effects?.vibration ?? false,
        maxDurationMs: Math.min(
          period.endsAt - currentTime,
          RINGING_DURATION_MS,
        ),
        minVolume: settings.raisesAlarmVolume ? MIN_ALARM_VOLUME : 0,
      },
      () =>
        alerts.playNotificationSound(
          raids.ringingRaids[0]?.id ?? null,
          settings.soundId,
        ),
    );
    const isNewAlert = period.alertedAt > (previousPeriod?.alertedAt ?? 0);
    if (effects?.flashLight && isNewAlert) {
      runDetached('flashingLight.start', this.flashingLight.start());
    }
    this.quietHoursTimer.cancel();
    if (settings.sound && !effects?.sound) {
      this.applyPeriodAfterQuietHours(period);
    }
  }

  private applyPeriodAfterQuietHours(period: RingingPeriod): void {
    const { services, alertSettings } = this.dependencies;
    const currentTime = services.scheduler.getTime();
    if (isDuringQuietHours(alertSettings.settings, currentTime)) {
      this.quietHoursTimer.start(MINUTE_MS - (currentTime % MINUTE_MS), () =>
        this.applyPeriodAfterQuietHours(period),
      );
    } else {
      this.applyPeriod(period, period);
    }
  }

  private endTestPeriod(): void {
    this.testPeriod = null;
    this.testTimer.cancel();
  }

  private stopOutput(): void {
    this.quietHoursTimer.cancel();
    this.flashingLight.stop();
    this.dependencies.services.alarmPlayer.stopAlarm();
  }
}
