import './support/mockNativeLibraries';
import { timerScheduler } from '@breachbell/companion';
import { mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { createNativeServices } from '../../src/native/createNativeServices';
import { AndroidTimePicker, IosTimePicker } from '../../src/native/TimePicker';
import { createAlertPlatformMock } from './support/alertPlatformMock';

function createServices(platform) {
  Platform.OS = platform;
  NativeModules.AlertPlatform =
    platform === 'android' ? createAlertPlatformMock() : undefined;
  return createNativeServices({});
}

it('uses native timers on Android', () => {
  createServices('android').scheduler.scheduleTimer(2000, jest.fn());

  expect(NativeModules.AlertPlatform.scheduleTimer).toHaveBeenCalledWith(
    1,
    2000,
  );
});

it('uses JavaScript timers on iOS', () => {
  expect(createServices('ios').scheduler).toBe(timerScheduler);
});

it('has a background service only on Android', () => {
  expect(createServices('android').backgroundService).not.toBeNull();
  expect(createServices('ios').backgroundService).toBeNull();
});

it("selects the platform's time picker", () => {
  expect(createServices('android').TimePicker).toBe(AndroidTimePicker);
  expect(createServices('ios').TimePicker).toBe(IosTimePicker);
});

it('looks for looping notifications when the Android alarm stops', async () => {
  createServices('android').alarmPlayer.stopAlarm();

  await waitFor(() =>
    expect(notifee.getDisplayedNotifications).toHaveBeenCalled(),
  );
});

it("excludes an iPhone's records from backups", () => {
  createServices('ios');

  expect(mkdir).toHaveBeenCalledWith('/Library/Application Support', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('stores records in the database named breachbell', async () => {
  await createServices('ios').keyValueStorage.setMany({ key: 'value' });

  expect(await createAsyncStorage('breachbell').getItem('key')).toBe('value');
});
