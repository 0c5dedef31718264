// Import this module first. It mocks every library that needs a phone, in the
// state of a fresh installation.
jest.mock('@bacons/text-decoder/install', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  exists: async () => false,
  mkdir: jest.fn(async () => {}),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => ({})),
  resetGenericPassword: jest.fn(async () => true),
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

require('react-native').NativeModules.AudioPlatform = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  playLoop: jest.fn(async () => {}),
  stopLoop: jest.fn(),
  getStatus: jest.fn(async () => ({ volume: 0.5, hasExternalOutput: false })),
};
