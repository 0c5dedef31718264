/** What a phone's owner, hardware and surroundings control. */
export const DEFAULT_PHONE_SETTINGS = {
  /** Read once, when the app starts. */
  isIphone: false,
  isForeground: true,
  hasNetwork: true,
  allowsNotifications: true,
  allowsCamera: true,
  hasTorch: true,
  isBatteryOptimized: false,
  uses24HourClock: true,
  alarmVolume: 0.8,
};

export type PhoneSettings = typeof DEFAULT_PHONE_SETTINGS;
