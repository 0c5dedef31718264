import type {
  AlarmPlayer,
  BackgroundService,
  CameraPermission,
  Torch,
} from './alerting';
import type { AmbientPlayer } from './audio';
import type { NotificationListener } from './NotificationListener';
import type { Notifier } from './Notifier';
import type { ImageCache, KeyValueStorage, SecureStorage } from './storage';
import type {
  AppLifecycle,
  CompanionSocketFactory,
  NetworkMonitor,
  SystemFeatures,
} from './system';
import type { LoginViewProps, TimePickerProps } from './views';
import type { PushChannel } from '../push/PushChannel';
import type { Scheduler } from '@breachbell/companion';
import type { ComponentType } from 'react';

export interface AppConfig {
  appVersion: string;
  /** Origin of the backend that Sign-in offers. With `null`, it asks for one. */
  defaultBackendUrl: string | null;
  /** Accepts a backend address that starts with `http://`. */
  isHttpAllowed: boolean;
  /**
   * Base URL of the companion service's REST endpoints and socket. It can have
   * a path, and has no trailing slash.
   */
  companionUrl: string;
  /** Origin of the companion service's login page. */
  loginOrigin: string;
  /** The other origins that the login page may navigate to. */
  loginRedirectOrigins: readonly string[];
  historyPolling: HistoryPollingConfig;
}

/** Request rates for the companion service's notification history. */
export interface HistoryPollingConfig {
  intervalMs: number;
  /** Minimum time between the last read and an on-demand read. */
  minIntervalMs: number;
  /** Length of the window that limits the number of on-demand reads. */
  onDemandWindowMs: number;
}

/** Everything that the app needs from its platform. Entry points supply it. */
export interface AppServices {
  config: AppConfig;
  scheduler: Scheduler;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  imageCache: ImageCache;
  notifier: Notifier;
  alarmPlayer: AlarmPlayer;
  /** `null` on Android, which needs no sleep sound to keep running. */
  ambientPlayer: AmbientPlayer | null;
  torch: Torch;
  cameraPermission: CameraPermission;
  /** `null` on iOS, which suspends the app in the background. */
  backgroundService: BackgroundService | null;
  /** `null` on iOS, and in an Android build that does not declare it. */
  notificationListener: NotificationListener | null;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  system: SystemFeatures;
  createCompanionSocket: CompanionSocketFactory;
  /** Channels to use in addition to the backend's and the companion's. */
  additionalPushChannels: readonly PushChannel[];
  LoginView: ComponentType<LoginViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
