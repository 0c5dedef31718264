import { timerScheduler } from '@breachbell/companion';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { AudioSession } from '../services/audio/AudioSession';
import { runDetached } from '../utils/logError';
import { getAlertPlatform } from './alertPlatform';
import { createAndroidAlarmPlayer } from './androidAlarmPlayer';
import { createAndroidBackgroundService } from './androidBackgroundService';
import { createAndroidNotificationListener } from './androidNotificationListener';
import { createAndroidNotifier } from './androidNotifier';
import { createAndroidScheduler } from './androidScheduler';
import { appLifecycle } from './appLifecycle';
import { createCameraPermission } from './cameraPermission';
import { createCompanionSocket } from './companionSocket';
import { imageCache } from './imageCache';
import { createIosAudioOutput } from './iosAudioOutput';
import { excludeRecordsFromBackup } from './iosBackup';
import { createIosNotifier } from './iosNotifier';
import { LoginView } from './LoginView';
import { createNetworkMonitor } from './networkMonitor';
import { secureStorage } from './secureStorage';
import { systemFeatures } from './systemFeatures';
import { AndroidTimePicker, IosTimePicker } from './TimePicker';
import { torch } from './torch';
import type { AppConfig, AppServices } from '../services/platform/AppServices';

function createAndroidServices() {
  const platform = getAlertPlatform();
  const scheduler = createAndroidScheduler(platform);
  const notifier = createAndroidNotifier(platform);
  return {
    scheduler,
    notifier,
    alarmPlayer: createAndroidAlarmPlayer(platform, scheduler, () =>
      runDetached('stopLoopingSounds', notifier.stopLoopingSounds()),
    ),
    ambientPlayer: null,
    backgroundService: createAndroidBackgroundService(platform),
    notificationListener: createAndroidNotificationListener(),
    TimePicker: AndroidTimePicker,
  };
}

function createIosServices() {
  runDetached('excludeRecordsFromBackup', excludeRecordsFromBackup());
  const audioSession = new AudioSession(createIosAudioOutput(), timerScheduler);
  return {
    scheduler: timerScheduler,
    notifier: createIosNotifier(),
    alarmPlayer: audioSession,
    ambientPlayer: audioSession,
    backgroundService: null,
    notificationListener: null,
    TimePicker: IosTimePicker,
  };
}

export function createNativeServices(config: AppConfig): AppServices {
  return {
    ...(Platform.OS === 'android'
      ? createAndroidServices()
      : createIosServices()),
    config,
    keyValueStorage: createAsyncStorage('breachbell'),
    secureStorage,
    imageCache,
    torch,
    cameraPermission: createCameraPermission(),
    networkMonitor: createNetworkMonitor(),
    appLifecycle,
    system: systemFeatures,
    createCompanionSocket,
    additionalPushChannels: [],
    LoginView,
  };
}
