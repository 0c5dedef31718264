import { makeAutoObservable } from 'mobx';
import { z } from 'zod';
import { decideAlert } from '../../services/alerts/decideAlert';
import { FlashingLight } from '../../services/alerts/FlashingLight';
import { Timer } from '../../services/time/Timer';
import { alertContentSchema } from '../../types/notification';
import { removeById } from '../../utils/collections';
import { MINUTE_MS, SECOND_MS } from '../../utils/durations';
import { logError, runDetached } from '../../utils/logError';
import type { AlertSettingsStore } from './AlertSettingsStore';
import type {
  AlertConditions,
  AlertEffects,
} from '../../services/alerts/decideAlert';
import type { AlarmPlayback } from '../../services/platform/alerting';
import type { AppServices } from '../../services/platform/AppServices';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { AlertContent, AppNotification } from '../../types/notification';
import type { SoundId } from '../../types/sound';
import type { PhoneStore } from '../session/PhoneStore';
import type { UiStore } from '../session/UiStore';

const MAX_PLAYBACK_DURATION_MS = 5 * MINUTE_MS;
const PREVIEW_DURATION_MS = 4 * SECOND_MS;
/** Android discards an app's new notifications beyond as few as 24. */
const MAX_DISPLAYED_NOTIFICATIONS = 16;
const TEST_NOTIFICATION_ID = 'test-alert';

const RAID_CONDITIONS: AlertConditions = {
  eventType: 'raid',
  priority: 'high',
  alarmsEnabled: true,
};

const playbackSchema = z
  .object({ content: alertContentSchema, endsAt: z.number() })
  .nullable();

interface Dependencies {
  services: AppServices;
  storage: RecordStorage;
  ui: UiStore;
  phone: PhoneStore;
  alertSettings: AlertSettingsStore;
}

/** Produces the notification, sound, vibration and light of every alert. */
export class AlertStore {
  /** The effects of a test alert that the player has not closed yet. */
  testAlert: (AlertEffects & { title: string }) | null = null;
  readonly flashingLight;
  private displayedAlerts: AlertContent[] = [];
  private readonly playback;
  private readonly playbackTimer;

  constructor(private readonly dependencies: Dependencies) {
    const { services, storage, alertSettings } = dependencies;
    this.playback = storage.openRecord('playback', playbackSchema, null);
    this.flashingLight = new FlashingLight(services, () =>
      alertSettings.handleCameraDenial(),
    );
    this.playbackTimer = new Timer(services.scheduler);
    makeAutoObservable<this, 'displayedAlerts'>(this, {
      displayedAlerts: false,
    });
  }

  /** The alert whose sound or vibration is looping. */
  get playingAlert(): AlertContent | null {
    return this.playback.value?.content ?? null;
  }

  /** Continues a raid alert that the end of the last process interrupted. */
  resumePlayback(): void {
    const { services, ui } = this.dependencies;
    const playback = this.playback.value;
    const remainingMs = (playback?.endsAt ?? 0) - services.scheduler.getTime();
    this.playback.set(null);
    if (playback?.content.target.type === 'raid' && remainingMs > 0) {
      const maxDurationMs = Math.min(remainingMs, MAX_PLAYBACK_DURATION_MS);
      this.showAlert(playback.content, RAID_CONDITIONS, maxDurationMs);
      ui.setNavigationTarget(playback.content.target);
    }
  }

  /** Returns the effects that were applied, or `null` for no notification. */
  showAlert(
    content: AlertContent,
    conditions: AlertConditions,
    maxDurationMs = MAX_PLAYBACK_DURATION_MS,
  ): AlertEffects | null {
    const { services, alertSettings } = this.dependencies;
    const { settings } = alertSettings;
    const currentTime = services.scheduler.getTime();
    const effects = decideAlert(conditions, settings, currentTime);
    if (!effects) {
      return null;
    }
    const { isLooping, sound, vibration } = effects;
    const soundId = sound ? settings.soundId : null;
    const display = this.displayNotification({
      ...content,
      style: isLooping
        ? { type: 'alarm', soundId }
        : { type: 'standard', sound, vibration },
    });
    const startPlayback = () =>
      this.startPlayback(
        content,
        { soundId, vibration, maxDurationMs },
        effects.flashLight,
      );
    if (isLooping && this.canPlayerStopPlayback) {
      startPlayback();
    } else if (isLooping) {
      // The permission may have been granted since it was last read.
      void display.then((isDisplayed) => isDisplayed && startPlayback());
    }
    return effects;
  }

  showTestAlert(title: string, body: string): void {
    const effects = this.showAlert(
      {
        id: TEST_NOTIFICATION_ID,
        title,
        body,
        timestamp: this.dependencies.services.scheduler.getTime(),
        target: { type: 'testAlert' },
        actions: [{ id: 'silence', label: 'Stop' }],
      },
      RAID_CONDITIONS,
    );
    this.testAlert = effects && { ...effects, title };
  }

  closeTestAlert(): void {
    this.testAlert = null;
    this.cancelNotifications([TEST_NOTIFICATION_ID]);
    if (this.playingAlert?.id === TEST_NOTIFICATION_ID) {
      this.stopPlayback();
    }
  }

  stopPlayback(): void {
    this.playback.set(null);
    this.playbackTimer.cancel();
    this.flashingLight.stop();
    this.dependencies.services.alarmPlayer.stopAlarm();
  }

  startSoundPreview(soundId: SoundId): void {
    if (!this.playingAlert) {
      this.dependencies.services.alarmPlayer.startAlarm({
        soundId,
        vibration: false,
        maxDurationMs: PREVIEW_DURATION_MS,
      });
    }
  }

  stopSoundPreview(): void {
    if (!this.playingAlert) {
      this.dependencies.services.alarmPlayer.stopAlarm();
    }
  }

  /** The playback of another raid continues. */
  stopRaidAlerts(raidId: string): void {
    const isForRaid = ({ target }: AlertContent) =>
      target.type === 'raid' && target.raidId === raidId;
    if (this.playingAlert && isForRaid(this.playingAlert)) {
      this.stopPlayback();
    }
    this.cancelNotifications(
      this.displayedAlerts.filter(isForRaid).map(({ id }) => id),
    );
  }

  cancelNotifications(notificationIds: string[]): void {
    this.displayedAlerts = this.displayedAlerts.filter(
      ({ id }) => !notificationIds.includes(id),
    );
    runDetached(
      'cancelNotifications',
      this.dependencies.services.notifier.cancelNotifications(notificationIds),
    );
  }

  /** In the background, only the notification has a control that stops it. */
  private get canPlayerStopPlayback(): boolean {
    const { phone } = this.dependencies;
    const permission = phone.notificationPermission;
    return (
      phone.isForeground ||
      permission === 'granted' ||
      permission === 'channelBlocked'
    );
  }

  /** Resolves to whether `notification` is displayed, and not yet cancelled. */
  private async displayNotification(notification: AppNotification) {
    const { notifier } = this.dependencies.services;
    try {
      const display = notifier.displayNotification(notification);
      this.trackNotification(notification);
      await display;
      return this.displayedAlerts.includes(notification);
    } catch (error) {
      logError('displayNotification', error);
      return false;
    }
  }

  private trackNotification(notification: AppNotification): void {
    this.displayedAlerts = [
      ...removeById(this.displayedAlerts, notification.id),
      notification,
    ];
    // The playing alert's notification has the control that stops its sound.
    const excessIds = this.displayedAlerts
      .slice(0, -MAX_DISPLAYED_NOTIFICATIONS)
      .map(({ id }) => id)
      .filter((id) => id !== this.playingAlert?.id);
    if (excessIds.length > 0) {
      this.cancelNotifications(excessIds);
    }
  }

  private startPlayback(
    content: AlertContent,
    playback: AlarmPlayback,
    flashLight: boolean,
  ): void {
    const { alarmPlayer, scheduler } = this.dependencies.services;
    const { maxDurationMs } = playback;
    alarmPlayer.startAlarm(playback);
    this.playback.set({ content, endsAt: scheduler.getTime() + maxDurationMs });
    this.playbackTimer.start(maxDurationMs, () => this.stopPlayback());
    if (flashLight) {
      runDetached('flashingLight.start', this.flashingLight.start());
    }
  }
}
