import Clipboard from '@react-native-clipboard/clipboard';
import * as KeepAwake from '@sayem314/react-native-keep-awake';
import { Linking, Networking, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { systemFeatures } from '../../src/native/systemFeatures';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

it("reads the phone's clock format", () => {
  expect(systemFeatures.uses24HourClock()).toBe(true);
});

it("opens the app's settings", async () => {
  await systemFeatures.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('copies text', () => {
  systemFeatures.copyText('invite');

  expect(Clipboard.setString).toHaveBeenCalledWith('invite');
});

it('shares text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  await systemFeatures.shareText('invite');

  expect(Share.share).toHaveBeenCalledWith({ message: 'invite' });
});

it.each([
  [true, 'activateKeepAwake'],
  [false, 'deactivateKeepAwake'],
])('maps setKeepAwake(%s) to %s', (isEnabled, functionName) => {
  jest.clearAllMocks();

  systemFeatures.setKeepAwake(isEnabled);

  expect(KeepAwake[functionName]).toHaveBeenCalled();
});

it('clears the cookies', async () => {
  jest
    .spyOn(Networking, 'clearCookies')
    .mockImplementation((callback) => callback(true));

  await systemFeatures.clearLoginCookies();

  expect(Networking.clearCookies).toHaveBeenCalled();
});

it('fades out the splash screen', () => {
  systemFeatures.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
