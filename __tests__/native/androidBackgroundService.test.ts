import { createAndroidBackgroundService } from '../../src/native/androidBackgroundService';
import { createAlertPlatformMock } from './support/alertPlatformMock';

it.each([
  ['startService', 'startConnectionService', []],
  ['stopService', 'stopConnectionService', []],
  ['setStatusText', 'setConnectionStatus', ['Watching 2 servers']],
  ['acquireWakeLock', 'acquireWakeLock', [10_000]],
  ['getDiagnostics', 'getAlertDiagnostics', []],
  ['requestBatteryExemption', 'requestBatteryExemption', []],
  ['openSoundSettings', 'openSoundSettings', []],
])('forwards %s to the native method %s', (method, nativeMethod, args) => {
  const platform = createAlertPlatformMock();

  createAndroidBackgroundService(platform)[method](...args);

  expect(platform[nativeMethod].mock.calls).toEqual([args]);
});
