import { FakePhone } from '../dev/standIns/FakePhone';
import { startAppOnPhone } from '../dev/standIns/startAppOnPhone';
import { MINUTE_MS, SECOND_MS } from '../src/utils/durations';

/** One run of the app. After `kill`, it reaches neither storage nor timers. */
export class AppProcess {
  isKilled = false;
  /** `{delayMs}` of each timer that the app is waiting for. */
  pendingTimers = new Set();

  constructor(environment, phoneSettings, serviceOverrides) {
    const { companion } = environment;
    environment.processes.push(this);
    this.phone = new FakePhone(phoneSettings);
    this.app = startAppOnPhone(this.phone, {
      ...this.phone.createServices(),
      config: {
        appVersion: '1.0.0',
        defaultBackendUrl: environment.defaultBackendUrl,
        isHttpAllowed: true,
        companionUrl: companion.url,
        loginOrigin: companion.url,
        loginRedirectOrigins: [],
        historyPolling: {
          intervalMs: 2 * MINUTE_MS,
          minIntervalMs: 20 * SECOND_MS,
          onDemandWindowMs: 10 * MINUTE_MS,
        },
      },
      scheduler: this.createScheduler(environment),
      keyValueStorage: this.limitToLifetime(environment.storage),
      secureStorage: this.limitToLifetime(environment.keychain),
      imageCache: this.limitToLifetime(environment.imageCache),
      createCompanionSocket: companion.createSocket,
      LoginView: () => null,
      TimePicker: () => null,
      ...serviceOverrides,
    });
  }

  kill() {
    this.isKilled = true;
    this.pendingTimers.forEach(({ cancelTimer }) => cancelTimer());
    // This closes the sockets. Its final write no longer reaches the storage.
    void this.app.account?.close();
  }

  createScheduler(environment) {
    const { scheduler } = environment;
    return {
      getTime: () => scheduler.getTime() + environment.phoneClock.offsetMs,
      scheduleTimer: (delayMs, callback) => {
        const timer = { delayMs };
        const cancelCallback = scheduler.scheduleTimer(delayMs, () => {
          this.pendingTimers.delete(timer);
          return this.isKilled || callback();
        });
        timer.cancelTimer = () => {
          this.pendingTimers.delete(timer);
          cancelCallback();
        };
        this.pendingTimers.add(timer);
        return timer.cancelTimer;
      },
    };
  }

  limitToLifetime(service) {
    return new Proxy(service, {
      get:
        (_, methodName) =>
        (...parameters) =>
          this.isKilled
            ? new Promise(() => {})
            : service[methodName](...parameters),
    });
  }
}
