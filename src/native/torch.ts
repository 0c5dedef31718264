import NativeTorch from 'react-native-torch';
import type { Torch } from '../services/platform/alerting';

export const torch: Torch = {
  isAvailable: () => NativeTorch.isTorchAvailable(),
  async setEnabled(isEnabled) {
    await NativeTorch.switchState(isEnabled);
  },
};
