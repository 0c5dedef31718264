import { setImmediate } from 'node:timers/promises';
import { observable, runInAction } from 'mobx';
import { ConnectionStore } from '../../../../src/stores/connections/ConnectionStore';
import { AppProcess } from '../../../../test/AppProcess';
import { createSignedInApp } from '../../../../test/createTestApp';
import { GAME_SERVERS, START_TIME } from '../../../../test/factories';
import { ManualScheduler } from '../../../../test/ManualScheduler';
import { MemoryKeyValueStorage } from '../../../../test/memoryStorage';

// The model delivers every message itself. The phone has no network, so that a
// sequence opens no socket, and the model says which servers are live.
const PHONE_SETTINGS = { hasNetwork: false };
const liveServerIds = observable.set();
ConnectionStore.prototype.isLive = ({ id }) => liveServerIds.has(id);

/** The real app, with two paired servers, that a model can restart quickly. */
export class ModelPhone {
  /** The notifications of earlier processes. */
  earlierNotifications = [];

  /** Returns the function that starts a phone with a copy of the same data. */
  static async createFactory() {
    const testApp = await createSignedInApp({
      login: null,
      phone: PHONE_SETTINGS,
    });
    await testApp.pairServer(GAME_SERVERS.backend);
    await testApp.pairServer(GAME_SERVERS.other);
    testApp.appProcess.kill();
    return async () => {
      runInAction(() => liveServerIds.clear());
      const phone = new ModelPhone({
        ...testApp,
        processes: [],
        scheduler: new ManualScheduler(START_TIME),
        storage: new MemoryKeyValueStorage(
          Object.fromEntries(testApp.storage.items),
        ),
      });
      await phone.launchApp();
      return phone;
    };
  }

  constructor(environment) {
    this.environment = environment;
    this.scheduler = environment.scheduler;
  }

  get stores() {
    return this.appProcess.app.account;
  }

  get notifications() {
    const { displayedNotifications } = this.appProcess.phone.notifier;
    return [...this.earlierNotifications, ...displayedNotifications];
  }

  isRingingFor(serverId) {
    return (
      this.appProcess.phone.output.playback !== null &&
      this.stores.raids.ringingRaids.some((raid) => raid.serverId === serverId)
    );
  }

  setLive(serverId, isLive) {
    runInAction(() => liveServerIds[isLive ? 'add' : 'delete'](serverId));
  }

  deliverMessage(message) {
    void this.appProcess.phone.pushChannel.deliverMessage(message);
  }

  async launchApp() {
    this.appProcess = new AppProcess(this.environment, PHONE_SETTINGS);
    await setImmediate();
  }

  async restartApp() {
    await this.stores.storage.flush();
    this.earlierNotifications = this.notifications;
    this.appProcess.kill();
    await this.launchApp();
  }

  async getEvents(serverId) {
    await this.stores.history.loadEvents();
    return this.stores.history.getEvents({ serverId, type: 'raid' });
  }
}
