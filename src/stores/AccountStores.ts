import { reaction } from 'mobx';
import { BackendApi } from '../services/api/BackendApi';
import { BackendSocket } from '../services/api/BackendSocket';
import { CompanionApi } from '../services/companion/CompanionApi';
import { BackendPushChannel } from '../services/push/BackendPushChannel';
import { CompanionPushChannel } from '../services/push/CompanionPushChannel';
import { RecordStorage } from '../services/storage/RecordStorage';
import { SyncQueue } from '../services/sync/SyncQueue';
import { AlarmProcessor } from './AlarmProcessor';
import { AlertSettingsStore } from './AlertSettingsStore';
import { AlertStore } from './AlertStore';
import { CompanionStore } from './CompanionStore';
import { ConnectionStore } from './ConnectionStore';
import { createGameDataListener } from './createGameDataListener';
import { DeviceMonitor } from './DeviceMonitor';
import { DeviceStore } from './DeviceStore';
import { EventReporter } from './EventReporter';
import { getServiceStatusText } from './getServiceStatusText';
import { HistoryStore } from './HistoryStore';
import { MapStore } from './MapStore';
import { MarkerStore } from './MarkerStore';
import { OutageMonitor } from './OutageMonitor';
import { PairingStore } from './PairingStore';
import { PushReceiver } from './PushReceiver';
import { RaidAlerter } from './RaidAlerter';
import { RaidStore } from './RaidStore';
import { RejectionMonitor } from './RejectionMonitor';
import { uploadMissingServers } from './serverActions';
import { ServerInfoStore } from './ServerInfoStore';
import { ServerStore } from './ServerStore';
import { SquadStore } from './SquadStore';
import { SwitchStore } from './SwitchStore';
import { TeamStore } from './TeamStore';
import type { AppStore } from './AppStore';
import type { PushChannel } from '../services/push/PushChannel';
import type { User } from '../types/user';

export function getUserNamespace({ id }: User): string {
  return `users/${id}`;
}

/**
 * The stores of the active user. Each store receives this object, and its
 * `Dependencies` interface lists the members that it may use.
 */
export class AccountStores {
  readonly userId: string;
  readonly userCreatedAt: number;
  readonly platformId: string | null;
  readonly services: AppStore['services'];
  readonly scheduler: AppStore['services']['scheduler'];
  readonly ui: AppStore['ui'];
  readonly phone: AppStore['phone'];
  readonly storage: RecordStorage;
  readonly api: BackendApi;
  readonly backend: BackendSocket;
  readonly syncQueue: SyncQueue;
  readonly companion: CompanionStore;
  readonly servers: ServerStore;
  readonly serverInfo: ServerInfoStore;
  readonly devices: DeviceStore;
  readonly switches: SwitchStore;
  readonly connections: ConnectionStore;
  readonly teams: TeamStore;
  readonly maps: MapStore;
  readonly markers: MarkerStore;
  readonly history: HistoryStore;
  readonly raids: RaidStore;
  readonly squad: SquadStore;
  readonly pairings: PairingStore;
  readonly alertSettings: AlertSettingsStore;
  readonly alerts: AlertStore;
  readonly raidAlerter: RaidAlerter;
  readonly eventReporter: EventReporter;
  readonly alarmProcessor: AlarmProcessor;
  readonly deviceMonitor: DeviceMonitor;
  readonly backendChannel: BackendPushChannel;
  /** `null` without a game sign-in. */
  readonly companionChannel: CompanionPushChannel | null;
  private readonly outageMonitor: OutageMonitor;
  private readonly rejectionMonitor: RejectionMonitor;
  private readonly pushReceiver: PushReceiver;
  private disposers: (() => void)[] = [];

  constructor(app: AppStore, user: User) {
    const { services, session, companionLock } = app;
    const { config, scheduler, keyValueStorage } = services;
    const { sessionToken } = user;
    const storage = new RecordStorage(keyValueStorage, getUserNamespace(user));
    this.userId = user.id;
    this.userCreatedAt = user.createdAt;
    this.platformId = user.platformId;
    this.services = services;
    this.scheduler = scheduler;
    this.ui = app.ui;
    this.phone = app.phone;
    this.storage = storage;
    this.api = new BackendApi(services, sessionToken);
    this.backend = new BackendSocket(services, sessionToken);
    this.syncQueue = new SyncQueue(this, () => uploadMissingServers(this));
    this.companion = new CompanionStore({
      services,
      storage,
      session,
      companionLock,
    });
    this.servers = new ServerStore(this);
    this.serverInfo = new ServerInfoStore(this);
    this.devices = new DeviceStore(this);
    this.switches = new SwitchStore(this);
    this.connections = new ConnectionStore(this, (serverId) =>
      createGameDataListener(this, serverId),
    );
    this.teams = new TeamStore(this);
    this.maps = new MapStore(this);
    this.markers = new MarkerStore(this);
    this.history = new HistoryStore(this);
    this.raids = new RaidStore(this);
    this.squad = new SquadStore(this);
    this.pairings = new PairingStore(this);
    this.alertSettings = new AlertSettingsStore(this);
    this.alerts = new AlertStore(this);
    this.raidAlerter = new RaidAlerter(this);
    this.eventReporter = new EventReporter(this);
    this.alarmProcessor = new AlarmProcessor(this);
    this.deviceMonitor = new DeviceMonitor(this);
    this.outageMonitor = new OutageMonitor(this);
    this.rejectionMonitor = new RejectionMonitor(this);
    this.pushReceiver = new PushReceiver(this);
    this.backendChannel = new BackendPushChannel(this);
    this.companionChannel = user.companionToken
      ? new CompanionPushChannel({
          api: new CompanionApi(config.companionUrl, scheduler, user.id),
          access: this.companion,
          config: config.historyPolling,
          scheduler,
          storage,
        })
      : null;
  }

  async start(): Promise<void> {
    const { phone, backend, services } = this;
    await this.storage.waitForReads();
    this.alerts.resumePlayback();
    for (const channel of this.pushChannels) {
      channel.onMessage((message) => this.pushReceiver.receiveMessage(message));
      channel.register();
    }
    this.disposers = [
      reaction(
        () => phone.connectivityVersion,
        () => (phone.hasNetwork ? backend.connect() : backend.disconnect()),
        { fireImmediately: true },
      ),
      reaction(
        () => phone.isForeground && phone.hasNetwork,
        (isResuming) => isResuming && this.resumeDelivery(),
      ),
      reaction(
        () => getServiceStatusText(this),
        (text) => services.backgroundService?.setStatusText(text),
        { fireImmediately: true },
      ),
      this.connections.start(),
      this.maps.start(),
      this.deviceMonitor.start(),
      this.outageMonitor.start(),
      this.rejectionMonitor.start(),
    ];
    this.companion.scheduleReminders();
    // The previous status was read before the service started.
    phone.refreshStatus();
  }

  /** Call only on a user action: automatic retries risk an account lock. */
  retryRefusedRequests(): void {
    const wasRefused = this.companion.refusal !== null;
    this.companion.clearRefusal();
    for (const { id, rejectionReason } of this.servers.pairedServers) {
      if (rejectionReason !== null) {
        this.servers.setRejection(id, null);
      }
    }
    if (wasRefused || this.companionChannel?.isHistoryReadable === false) {
      void this.companionChannel?.requestRead();
    }
  }

  /** Stops this instance. Registrations and backend-held connections remain. */
  async close(): Promise<void> {
    this.stopActivity();
    await this.storage.close();
  }

  /** Stops this instance, and all delivery for its user. */
  async unregister(): Promise<void> {
    this.stopActivity();
    await Promise.all(this.pushChannels.map((item) => item.unregister()));
    await this.storage.close();
  }

  private get pushChannels(): PushChannel[] {
    return [
      this.backendChannel,
      ...(this.companionChannel ? [this.companionChannel] : []),
      ...this.services.additionalPushChannels,
    ];
  }

  private resumeDelivery(): void {
    // Android can refuse to start the service while the app is not visible.
    this.services.backgroundService?.startService();
    void this.companionChannel?.requestRead();
  }

  private stopActivity(): void {
    this.disposers.splice(0).forEach((dispose) => dispose());
    this.pushChannels.forEach((channel) => channel.close());
    this.backend.disconnect();
    this.alerts.stopPlayback();
  }
}
