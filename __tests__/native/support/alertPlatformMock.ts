export function createAlertPlatformMock() {
  return {
    startConnectionService: jest.fn(),
    stopConnectionService: jest.fn(),
    setConnectionStatus: jest.fn(),
    scheduleTimer: jest.fn(),
    cancelTimer: jest.fn(),
    acquireWakeLock: jest.fn(),
    startAlarm: jest.fn(async () => {}),
    stopAlarm: jest.fn(),
    getAlarmVolume: jest.fn(async () => 0.5),
    createAlarmChannel: jest.fn(async () => {}),
    getAlertDiagnostics: jest.fn(async () => ({
      isServiceRunning: true,
      isBatteryOptimized: false,
      isBackgroundRestricted: false,
      areAlarmsSuppressed: false,
    })),
    requestBatteryExemption: jest.fn(),
    openSoundSettings: jest.fn(),
  };
}
