import { timerScheduler } from '@breachbell/companion';
import App from '../../App';
import { startAppOnPhone } from '../standIns/startAppOnPhone';
import {
  browserImageCache,
  browserKeyValueStorage,
  browserSecureStorage,
} from './browserStorage';
import { createBrowserPhone } from './createBrowserPhone';
import { createBrowserSocket } from './createBrowserSocket';
import { LoginFrame } from './LoginFrame';
import { PREVIEW_CONFIG } from './previewConfig';
import { SystemOverlay } from './SystemOverlay';
import { TimeInput } from './TimeInput';
import type { AppStore } from '../../src/stores/AppStore';
import type { FakePhone } from '../standIns/FakePhone';

declare global {
  interface Window {
    /** For the browser console and for end-to-end tests. */
    preview: { phone: FakePhone; app: AppStore };
  }
}

const LONG_PRESS_DURATION_MS = 400;

/** Emulated touch sends a click after a long press, which a phone does not. */
function suppressLongPressClicks(): void {
  let touchStartTime = 0;
  window.addEventListener('touchstart', ({ timeStamp }) => {
    touchStartTime = timeStamp;
  });
  window.addEventListener('touchend', (event) => {
    if (
      event.timeStamp - touchStartTime > LONG_PRESS_DURATION_MS &&
      event.cancelable
    ) {
      event.preventDefault();
    }
  });
}

export function startPreviewApp() {
  suppressLongPressClicks();
  const phone = createBrowserPhone();
  const app = startAppOnPhone(phone, {
    ...phone.createServices(),
    config: PREVIEW_CONFIG,
    scheduler: timerScheduler,
    keyValueStorage: browserKeyValueStorage,
    secureStorage: browserSecureStorage,
    imageCache: browserImageCache,
    createCompanionSocket: createBrowserSocket,
    LoginView: LoginFrame,
    TimePicker: TimeInput,
  });
  window.preview = { phone, app };
  return (
    <>
      <App app={app} />
      <SystemOverlay phone={phone} />
    </>
  );
}
