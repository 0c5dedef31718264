/** What a phone's owner, hardware and surroundings control. */
export const DEFAULT_PHONE_SETTINGS = {
  /** Read once, when the app starts. */
  isIphone: false,
  /** Read once. `false` is the APK that is installed from a file. */
  declaresNotificationListener: true,
  isCompanionAppInstalled: true,
  allowsNotificationAccess: false,
  /** Android disables the notification access switch. */
  isAccessRestricted: false,
  isForeground: true,
  hasNetwork: true,
  allowsNotifications: true,
  allowsCamera: true,
  hasTorch: true,
  /** These two affect only an iPhone. */
  hasHeadphones: false,
  isInCall: false,
  isBatteryOptimized: false,
  uses24HourClock: true,
  alarmVolume: 0.8,
};

export type PhoneSettings = typeof DEFAULT_PHONE_SETTINGS;
