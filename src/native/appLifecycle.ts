import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/platform/system';
import type { AppStateStatus } from 'react-native';

/** iOS reports `inactive` under a system dialog, where the app still runs. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  onChange(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
  },
};
