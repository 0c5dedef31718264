import type { AlertPlatform } from './alertPlatform';
import type { BackgroundService } from '../services/platform/alerting';

export function createAndroidBackgroundService(
  platform: AlertPlatform,
): BackgroundService {
  return {
    startService: () => platform.startConnectionService(),
    stopService: () => platform.stopConnectionService(),
    setStatusText: (text) => platform.setConnectionStatus(text),
    acquireWakeLock: (timeoutMs) => platform.acquireWakeLock(timeoutMs),
    getDiagnostics: () => platform.getAlertDiagnostics(),
    requestBatteryExemption: () => platform.requestBatteryExemption(),
    openSoundSettings: () => platform.openSoundSettings(),
  };
}
