import { reaction } from 'mobx';
import { COMPANION_APP_PACKAGE } from '../standIns/FakeNotificationListener';
import { PREVIEW_CONFIG } from './previewConfig';
import { readPhoneSettings, writePhoneSettings } from './storedSettings';
import type { FakePhone } from '../standIns/FakePhone';

const POLLING_INTERVAL_MS = 250;

interface SimulatedPush {
  id: number;
  sentAt: number;
  channelId: string;
  title: string;
  message: string;
  body: string;
}

/** Returns no pushes while the simulator is stopped. */
function fetchPushes(): Promise<SimulatedPush[]> {
  return fetch(`${PREVIEW_CONFIG.companionUrl}/control/official-app/pushes`)
    .then((response) => response.json())
    .catch(() => []);
}

/** Shows each push that is sent from now on. Returns the function to stop. */
function showPushes({ settings, notificationListener }: FakePhone) {
  const startedAt = Date.now();
  const shownIds = new Set<number>();

  function showPush({ id, sentAt, message, ...fields }: SimulatedPush) {
    if (sentAt >= startedAt && !shownIds.has(id)) {
      shownIds.add(id);
      notificationListener.postNotification({
        ...fields,
        packageName: COMPANION_APP_PACKAGE,
        key: String(id),
        postedAt: Date.now(),
        isGroupSummary: false,
        text: message,
      });
    }
  }

  const timer = setInterval(async () => {
    if (settings.hasNetwork) {
      (await fetchPushes()).forEach(showPush);
    }
  }, POLLING_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Gives `phone` a Rust+ app, which runs while its notifications are read. */
export function connectOfficialApp(phone: FakePhone): void {
  const { settings } = phone;
  let stopPushes: (() => void) | null = null;
  reaction(
    () => settings.isCompanionAppInstalled && settings.allowsNotificationAccess,
    (isRunning) => {
      stopPushes?.();
      stopPushes = isRunning ? showPushes(phone) : null;
    },
    { fireImmediately: true },
  );
  // Otherwise a reload would look like revoked access.
  reaction(
    () => settings.allowsNotificationAccess,
    (allowsNotificationAccess) =>
      writePhoneSettings({ ...readPhoneSettings(), allowsNotificationAccess }),
  );
}
