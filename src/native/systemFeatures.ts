import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking, Networking, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { uses24HourClock } from 'react-native-localize';
import { runDetached } from '../utils/logError';
import type { SystemFeatures } from '../services/platform/system';

export const systemFeatures: SystemFeatures = {
  uses24HourClock,
  openAppSettings: () => Linking.openSettings(),
  copyText: (text) => Clipboard.setString(text),
  async shareText(text) {
    await Share.share({ message: text });
  },
  subscribeToLinks(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    runDetached(
      'getInitialURL',
      Linking.getInitialURL().then((url) => url && listener(url)),
    );
    return () => subscription.remove();
  },
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  clearLoginCookies: () =>
    new Promise((resolve) => Networking.clearCookies(() => resolve())),
  hideSplashScreen() {
    void BootSplash.hide({ fade: true });
  },
};
