import { makeAutoObservable, observable, observableRef, reaction } from 'mobx';
import { FakeAudioOutput } from './FakeAudioOutput';
import { FakeLinks } from './FakeLinks';
import { FakeNotificationListener } from './FakeNotificationListener';
import { FakeNotifier } from './FakeNotifier';
import { FakePushChannel } from './FakePushChannel';
import { DEFAULT_PHONE_SETTINGS } from './phoneSettings';
import type { PhoneSettings } from './phoneSettings';
import type {
  AlarmPlayback,
  BackgroundService,
} from '../../src/services/platform/alerting';
import type { AppServices } from '../../src/services/platform/AppServices';
import type { SystemFeatures } from '../../src/services/platform/system';

interface PhoneOutput {
  playback: AlarmPlayback | null;
  isTorchLit: boolean;
  isServiceRunning: boolean;
  serviceStatusText: string;
  isKeptAwake: boolean;
  /** The text that was last copied or shared. */
  clipboardText: string;
}

/** A phone's hardware and system services, for the preview and for tests. */
export class FakePhone {
  readonly settings: PhoneSettings;
  output: PhoneOutput = {
    playback: null,
    isTorchLit: false,
    isServiceRunning: false,
    serviceStatusText: '',
    isKeptAwake: false,
    clipboardText: '',
  };
  /** Only an iPhone plays through it. */
  readonly audio: FakeAudioOutput;
  readonly notifier: FakeNotifier;
  readonly notificationListener: FakeNotificationListener;
  readonly links = new FakeLinks();
  readonly pushChannel = new FakePushChannel();

  constructor(settings: Partial<PhoneSettings> = {}) {
    this.settings = observable({ ...DEFAULT_PHONE_SETTINGS, ...settings });
    this.audio = new FakeAudioOutput(this.settings);
    this.notifier = new FakeNotifier(this.settings);
    this.notificationListener = new FakeNotificationListener(this.settings);
    makeAutoObservable(this, { output: observableRef });
  }

  updateSettings(changes: Partial<PhoneSettings>): void {
    Object.assign(this.settings, changes);
  }

  createServices() {
    const { settings } = this;
    return {
      notifier: this.notifier,
      additionalPushChannels: [this.pushChannel],
      alarmPlayer: {
        startAlarm: (playback) => this.updateOutput({ playback }),
        stopAlarm: () => this.updateOutput({ playback: null }),
        getVolume: async () => settings.alarmVolume,
      },
      ambientPlayer: null,
      torch: {
        isAvailable: async () => settings.hasTorch,
        setEnabled: async (isTorchLit) => this.updateOutput({ isTorchLit }),
      },
      cameraPermission: {
        isGranted: async () => settings.allowsCamera,
        requestPermission: async () => settings.allowsCamera,
      },
      networkMonitor: {
        onChange: (listener) =>
          reaction(() => settings.hasNetwork, listener, {
            fireImmediately: true,
          }),
      },
      appLifecycle: {
        isForeground: () => settings.isForeground,
        onChange: (listener) => reaction(() => settings.isForeground, listener),
      },
      backgroundService: settings.isIphone
        ? null
        : this.createBackgroundService(),
      notificationListener:
        settings.declaresNotificationListener && !settings.isIphone
          ? this.notificationListener
          : null,
      system: this.createSystemFeatures(),
    } satisfies Partial<AppServices>;
  }

  // A settings page acts as a player who makes the change that the app suggests.
  private createBackgroundService(): BackgroundService {
    return {
      startService: () => this.updateOutput({ isServiceRunning: true }),
      stopService: () => this.updateOutput({ isServiceRunning: false }),
      setStatusText: (serviceStatusText) =>
        this.updateOutput({ serviceStatusText }),
      acquireWakeLock: () => {},
      getDiagnostics: async () => ({
        isServiceRunning: this.output.isServiceRunning,
        isBatteryOptimized: this.settings.isBatteryOptimized,
        isBackgroundRestricted: false,
        areAlarmsSuppressed: false,
      }),
      requestBatteryExemption: () =>
        this.updateSettings({ isBatteryOptimized: false }),
      openSoundSettings: () => this.updateSettings({ alarmVolume: 1 }),
    };
  }

  private createSystemFeatures(): SystemFeatures {
    return {
      uses24HourClock: () => this.settings.uses24HourClock,
      openAppSettings: async () =>
        this.updateSettings({ allowsCamera: true, isAccessRestricted: false }),
      copyText: (clipboardText) => this.updateOutput({ clipboardText }),
      shareText: async (clipboardText) => this.updateOutput({ clipboardText }),
      subscribeToLinks: (listener) => this.links.subscribe(listener),
      setKeepAwake: (isKeptAwake) => this.updateOutput({ isKeptAwake }),
      clearLoginCookies: async () => {},
      hideSplashScreen: () => {},
    };
  }

  private updateOutput(changes: Partial<PhoneOutput>): void {
    this.output = { ...this.output, ...changes };
  }
}
