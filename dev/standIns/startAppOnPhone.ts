import { reaction } from 'mobx';
import { AudioSession } from '../../src/services/audio/AudioSession';
import { Timer } from '../../src/services/time/Timer';
import { startApp } from '../../src/stores/startApp';
import { HOUR_MS } from '../../src/utils/durations';
import { SuspendableProcess } from './SuspendableProcess';
import type { FakeNotifier } from './FakeNotifier';
import type { FakePhone } from './FakePhone';
import type { AppServices } from '../../src/services/platform/AppServices';
import type { AppStore } from '../../src/stores/AppStore';
import type { Scheduler } from '@breachbell/companion';

/** iOS displays a scheduled notification also while the app is suspended. */
function deliverScheduledNotifications(
  notifier: FakeNotifier,
  scheduler: Scheduler,
): void {
  const timer = new Timer(scheduler);
  function scheduleDelivery(): void {
    const dueTimes = notifier.scheduledNotifications.map(
      ({ timestamp }) => timestamp,
    );
    // `setTimeout` cannot wait for weeks.
    const delayMs = Math.min(...dueTimes) - scheduler.getTime();
    timer.start(Math.min(delayMs, HOUR_MS), () =>
      notifier.displayDueNotifications(scheduler.getTime()),
    );
  }
  reaction(() => notifier.scheduledNotifications, scheduleDelivery);
}

function startAppOnIphone(phone: FakePhone, services: AppServices): AppStore {
  const process = new SuspendableProcess(phone, services.scheduler);
  const scheduler = process.createScheduler();
  const audioSession = new AudioSession(phone.audio, scheduler);
  const app = startApp({
    ...services,
    scheduler,
    alarmPlayer: {
      startAlarm(playback, onSoundFailure) {
        services.alarmPlayer.startAlarm(playback);
        audioSession.startAlarm(playback, onSoundFailure);
      },
      stopAlarm() {
        services.alarmPlayer.stopAlarm();
        audioSession.stopAlarm();
      },
      getVolume: () => audioSession.getVolume(),
    },
    ambientPlayer: audioSession,
    createCompanionSocket: process.wrapSocketFactory(
      services.createCompanionSocket,
    ),
    additionalPushChannels: services.additionalPushChannels.map((channel) =>
      process.wrapPushChannel(channel),
    ),
  });
  process.onSuspend(() => app.account?.backend.socket.io.engine?.close());
  deliverScheduledNotifications(phone.notifier, services.scheduler);
  return app;
}

/** On an iPhone, the app plays through `phone.audio` and gets suspended. */
export function startAppOnPhone(
  phone: FakePhone,
  services: AppServices,
): AppStore {
  return phone.settings.isIphone
    ? startAppOnIphone(phone, services)
    : startApp(services);
}
