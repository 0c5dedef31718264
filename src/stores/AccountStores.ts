import { reaction } from 'mobx';
import { BackendApi } from '../services/api/BackendApi';
import { BackendSocket } from '../services/api/BackendSocket';
import { CompanionApi } from '../services/companion/CompanionApi';
import { BackendPushChannel } from '../services/push/BackendPushChannel';
import { CompanionPushChannel } from '../services/push/CompanionPushChannel';
import { RecordStorage } from '../services/storage/RecordStorage';
import { SyncQueue } from '../services/sync/SyncQueue';
import { UNKNOWN_BACKEND_URL } from '../types/user';
import { AlarmAttributor } from './alarms/AlarmAttributor';
import { AlarmDispatcher } from './alarms/AlarmDispatcher';
import { AlarmProcessor } from './alarms/AlarmProcessor';
import { AlarmUploader } from './alarms/AlarmUploader';
import { AlertSettingsStore } from './alarms/AlertSettingsStore';
import { AlertStore } from './alarms/AlertStore';
import { EventReporter } from './alarms/EventReporter';
import { HistoryStore } from './alarms/HistoryStore';
import { MessageReceiver } from './alarms/MessageReceiver';
import { PlaybackStore } from './alarms/PlaybackStore';
import { RaidAlerter } from './alarms/RaidAlerter';
import { RaidStore } from './alarms/RaidStore';
import { WebhookTestAlerter } from './alarms/WebhookTestAlerter';
import { AlarmTestStore } from './alarmTest/AlarmTestStore';
import { ConnectionStore } from './connections/ConnectionStore';
import { createGameDataListener } from './connections/createGameDataListener';
import { getServiceStatusText } from './connections/getServiceStatusText';
import { OutageMonitor } from './connections/OutageMonitor';
import { RejectionMonitor } from './connections/RejectionMonitor';
import { DestructionDetector } from './devices/DestructionDetector';
import { DeviceMonitor } from './devices/DeviceMonitor';
import { DeviceStore } from './devices/DeviceStore';
import { SwitchStore } from './devices/SwitchStore';
import { TitleAlarmStore } from './devices/TitleAlarmStore';
import { UpkeepMonitor } from './devices/UpkeepMonitor';
import { ForwardingStore } from './forwarding/ForwardingStore';
import { KeepAwakeStore } from './keepAwake/KeepAwakeStore';
import { SuspensionMonitor } from './keepAwake/SuspensionMonitor';
import { NotificationListenerStore } from './listener/NotificationListenerStore';
import { MapStore } from './map/MapStore';
import { MarkerStore } from './map/MarkerStore';
import { SquadMarkerStore } from './map/SquadMarkerStore';
import { TeamStore } from './map/TeamStore';
import { DeliveryLog } from './readiness/DeliveryLog';
import { PairingStore } from './servers/PairingStore';
import { PresenceChecker } from './servers/PresenceChecker';
import {
  reconcileServers,
  unlistDuplicateServers,
} from './servers/reconcileServers';
import { ServerInfoStore } from './servers/ServerInfoStore';
import { ServerStore } from './servers/ServerStore';
import { SnoozeMonitor } from './servers/SnoozeMonitor';
import { CompanionStore } from './session/CompanionStore';
import { AlarmSourceMonitor } from './squad/AlarmSourceMonitor';
import { startAlertOutcomeReports } from './squad/alertOutcomeReports';
import { DrillStore } from './squad/DrillStore';
import { startMembershipEffects } from './squad/membershipEffects';
import { startPhoneReports } from './squad/phoneReports';
import { SquadRaidStore } from './squad/SquadRaidStore';
import { SquadStatusStore } from './squad/SquadStatusStore';
import { SquadStore } from './squad/SquadStore';
import type { CompanionLockStore } from './session/CompanionLockStore';
import type { PhoneStore } from './session/PhoneStore';
import type { SessionStore } from './session/SessionStore';
import type { UiStore } from './session/UiStore';
import type { AppServices } from '../services/platform/AppServices';
import type { PushChannel } from '../services/push/PushChannel';
import type { User } from '../types/user';
import type { Scheduler } from '@breachbell/companion';

export function getUserNamespace({ id }: User): string {
  return `users/${id}`;
}

interface Dependencies {
  services: AppServices;
  session: SessionStore;
  companionLock: CompanionLockStore;
  phone: PhoneStore;
  ui: UiStore;
  user: User;
}

/**
 * The stores of the active user. A constructor receives only stores that
 * already exist, and subscribes to nothing before `start`.
 */
export class AccountStores {
  readonly userId: string;
  readonly platformId: string | null;
  readonly services: AppServices;
  readonly scheduler: Scheduler;
  readonly ui: UiStore;
  readonly phone: PhoneStore;
  readonly storage: RecordStorage;
  readonly api: BackendApi;
  readonly backend: BackendSocket;
  readonly syncQueue: SyncQueue;
  readonly companion: CompanionStore;
  readonly servers: ServerStore;
  readonly serverInfo: ServerInfoStore;
  readonly devices: DeviceStore;
  readonly titleAlarms: TitleAlarmStore;
  readonly switches: SwitchStore;
  readonly connections: ConnectionStore;
  readonly snooze: SnoozeMonitor;
  readonly teams: TeamStore;
  readonly maps: MapStore;
  readonly markers: MarkerStore;
  readonly squadMarkers: SquadMarkerStore;
  readonly history: HistoryStore;
  readonly raids: RaidStore;
  readonly squad: SquadStore;
  readonly squadRaids: SquadRaidStore;
  readonly drills: DrillStore;
  readonly squadStatus: SquadStatusStore;
  readonly pairings: PairingStore;
  readonly alarmTest: AlarmTestStore;
  readonly notificationListener: NotificationListenerStore;
  readonly alertSettings: AlertSettingsStore;
  readonly alerts: AlertStore;
  readonly playback: PlaybackStore;
  readonly messageReceiver: MessageReceiver;
  readonly eventReporter: EventReporter;
  readonly deviceMonitor: DeviceMonitor;
  readonly deliveries: DeliveryLog;
  readonly forwarding: ForwardingStore;
  readonly keepAwake: KeepAwakeStore;
  readonly backendChannel: BackendPushChannel;
  /** `null` without a game sign-in. */
  readonly companionChannel: CompanionPushChannel | null;
  private readonly suspensionMonitor: SuspensionMonitor;
  private readonly upkeepMonitor: UpkeepMonitor;
  private readonly outageMonitor: OutageMonitor;
  private readonly rejectionMonitor: RejectionMonitor;
  private readonly alarmSourceMonitor: AlarmSourceMonitor;
  private readonly raidAlerter: RaidAlerter;
  private readonly alarmAttributor: AlarmAttributor;
  private readonly alarmProcessor: AlarmProcessor;
  private disposers: (() => void)[] = [];

  constructor({
    services,
    session,
    companionLock,
    phone,
    ui,
    user,
  }: Dependencies) {
    const { config, scheduler } = services;
    const storage = new RecordStorage(services, getUserNamespace(user));
    const backend = new BackendSocket(services, user);
    const api = new BackendApi(services, user, () => backend.reportTimeout());
    const syncQueue = new SyncQueue({ api, backend, scheduler, storage });
    this.userId = user.id;
    this.platformId = user.platformId;
    this.services = services;
    this.scheduler = scheduler;
    this.ui = ui;
    this.phone = phone;
    this.storage = storage;
    this.api = api;
    this.backend = backend;
    this.syncQueue = syncQueue;
    this.companion = new CompanionStore({
      services,
      storage,
      session,
      companionLock,
    });
    this.companionChannel = user.companionToken
      ? new CompanionPushChannel({
          api: new CompanionApi(config.companionUrl, scheduler, user.id),
          access: this.companion,
          config: config.historyPolling,
          scheduler,
          storage,
        })
      : null;
    this.servers = new ServerStore({ storage, syncQueue });
    this.devices = new DeviceStore({
      storage,
      scheduler,
      syncQueue,
      servers: this.servers,
    });
    this.titleAlarms = new TitleAlarmStore({
      storage,
      syncQueue,
      servers: this.servers,
    });
    this.alertSettings = new AlertSettingsStore({ storage, services });
    this.alerts = new AlertStore({
      services,
      alertSettings: this.alertSettings,
    });
    this.history = new HistoryStore({ storage, servers: this.servers });
    this.eventReporter = new EventReporter({
      scheduler,
      servers: this.servers,
      history: this.history,
      alerts: this.alerts,
    });
    this.serverInfo = new ServerInfoStore({
      storage,
      scheduler,
      servers: this.servers,
      devices: this.devices,
      eventReporter: this.eventReporter,
    });
    this.connections = new ConnectionStore({
      services,
      api,
      backend,
      syncQueue,
      phone,
      companion: this.companion,
      companionChannel: this.companionChannel,
      servers: this.servers,
      devices: this.devices,
    });
    this.switches = new SwitchStore({
      connections: this.connections,
      devices: this.devices,
      ui,
    });
    this.teams = new TeamStore({ storage, scheduler });
    const presence = new PresenceChecker({
      scheduler,
      servers: this.servers,
      connections: this.connections,
      teams: this.teams,
    });
    this.snooze = new SnoozeMonitor({
      scheduler,
      servers: this.servers,
      presence,
    });
    this.maps = new MapStore({
      services,
      storage,
      servers: this.servers,
      connections: this.connections,
      teams: this.teams,
    });
    this.markers = new MarkerStore({ storage, scheduler, syncQueue, ui });
    this.squad = new SquadStore({
      storage,
      scheduler,
      api,
      backend,
      servers: this.servers,
    });
    this.squadMarkers = new SquadMarkerStore({
      storage,
      scheduler,
      api,
      backend,
      squad: this.squad,
    });
    this.notificationListener = new NotificationListenerStore({
      services,
      storage,
      phone,
      alerts: this.alerts,
      servers: this.servers,
      squad: this.squad,
    });
    this.squadStatus = new SquadStatusStore({
      scheduler,
      api,
      backend,
      squad: this.squad,
    });
    this.alarmSourceMonitor = new AlarmSourceMonitor({
      storage,
      scheduler,
      backend,
      servers: this.servers,
      alerts: this.alerts,
      squad: this.squad,
      squadStatus: this.squadStatus,
    });
    this.squadRaids = new SquadRaidStore({
      scheduler,
      api,
      backend,
      servers: this.servers,
      squad: this.squad,
    });
    this.forwarding = new ForwardingStore({ storage, api, backend });
    this.raids = new RaidStore({
      forwarding: this.forwarding,
      squadRaids: this.squadRaids,
      storage,
      scheduler,
      syncQueue,
      servers: this.servers,
      alerts: this.alerts,
      squad: this.squad,
    });
    this.pairings = new PairingStore({
      ui,
      storage,
      scheduler,
      phone,
      servers: this.servers,
      devices: this.devices,
      connections: this.connections,
      alerts: this.alerts,
      eventReporter: this.eventReporter,
    });
    this.playback = new PlaybackStore({
      services,
      phone,
      alertSettings: this.alertSettings,
      alerts: this.alerts,
      raids: this.raids,
    });
    this.raidAlerter = new RaidAlerter({
      services,
      servers: this.servers,
      raids: this.raids,
      alerts: this.alerts,
      squad: this.squad,
      ui,
    });
    this.deliveries = new DeliveryLog({
      storage,
      scheduler,
      alertSettings: this.alertSettings,
    });
    this.alarmAttributor = new AlarmAttributor({
      squadStatus: this.squadStatus,
      deliveries: this.deliveries,
      scheduler,
      servers: this.servers,
      devices: this.devices,
      titleAlarms: this.titleAlarms,
      connections: this.connections,
    });
    this.alarmTest = new AlarmTestStore({
      api,
      storage,
      scheduler,
      phone,
      servers: this.servers,
      devices: this.devices,
      titleAlarms: this.titleAlarms,
      raids: this.raids,
      alerts: this.alerts,
      eventReporter: this.eventReporter,
    });
    const uploader = new AlarmUploader({
      forwarding: this.forwarding,
      alarmTest: this.alarmTest,
      scheduler,
      syncQueue,
      servers: this.servers,
      squad: this.squad,
    });
    const dispatcher = new AlarmDispatcher({
      scheduler,
      history: this.history,
      raids: this.raids,
      raidAlerter: this.raidAlerter,
      uploader,
    });
    this.alarmProcessor = new AlarmProcessor({
      scheduler,
      storage,
      raids: this.raids,
      presence,
      attributor: this.alarmAttributor,
      dispatcher,
      alarmTest: this.alarmTest,
    });
    this.drills = new DrillStore({
      storage,
      scheduler,
      api,
      backend,
      ui,
      phone,
      alertSettings: this.alertSettings,
      alerts: this.alerts,
      playback: this.playback,
      raids: this.raids,
      squad: this.squad,
    });
    this.messageReceiver = new MessageReceiver({
      drills: this.drills,
      deliveries: this.deliveries,
      services,
      storage,
      alarmProcessor: this.alarmProcessor,
      webhookTestAlerter: new WebhookTestAlerter({
        attributor: this.alarmAttributor,
        alerts: this.alerts,
        playback: this.playback,
      }),
      pairings: this.pairings,
      notificationListener: this.notificationListener,
    });
    this.deviceMonitor = new DeviceMonitor({
      destructionDetector: new DestructionDetector({
        scheduler,
        servers: this.servers,
        raids: this.raids,
        presence,
        messageReceiver: this.messageReceiver,
      }),
      devices: this.devices,
      connections: this.connections,
      eventReporter: this.eventReporter,
    });
    this.upkeepMonitor = new UpkeepMonitor({
      scheduler,
      devices: this.devices,
      deviceMonitor: this.deviceMonitor,
      connections: this.connections,
      eventReporter: this.eventReporter,
    });
    this.outageMonitor = new OutageMonitor({
      storage,
      scheduler,
      phone,
      servers: this.servers,
      connections: this.connections,
      history: this.history,
      alerts: this.alerts,
      eventReporter: this.eventReporter,
    });
    this.rejectionMonitor = new RejectionMonitor({
      storage,
      services,
      backend,
      companion: this.companion,
      servers: this.servers,
      connections: this.connections,
      alerts: this.alerts,
    });
    this.keepAwake = new KeepAwakeStore({ services, storage });
    this.suspensionMonitor = new SuspensionMonitor({
      services,
      phone,
      keepAwake: this.keepAwake,
    });
    this.backendChannel = new BackendPushChannel({
      api,
      backend,
      services,
      storage,
    });
  }

  async start(): Promise<void> {
    const { phone, backend, services } = this;
    await this.storage.waitForReads();
    if (this.api.backendUrl === UNKNOWN_BACKEND_URL) {
      backend.markRejected();
    }
    unlistDuplicateServers(this.servers);
    this.syncQueue.start(() => reconcileServers(this));
    this.markers.start();
    this.squad.start();
    this.disposers.push(
      this.squadMarkers.start(),
      this.raids.start(),
      this.playback.start(),
      this.raidAlerter.start(),
      this.alarmAttributor.start(),
      this.alarmProcessor.start(),
    );
    for (const channel of this.pushChannels) {
      channel.onMessage((message) =>
        this.messageReceiver.receiveMessage(message),
      );
      channel.register();
    }
    this.disposers = [
      ...this.disposers,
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
      this.connections.start((serverId) =>
        createGameDataListener(this, serverId),
      ),
      this.squadStatus.start(),
      this.squadRaids.start(),
      this.drills.start(),
      startAlertOutcomeReports(this),
      this.alarmSourceMonitor.start(),
      startMembershipEffects(this),
      startPhoneReports(this),
      this.maps.start(),
      this.snooze.start(),
      this.deviceMonitor.start(),
      this.upkeepMonitor.start(),
      this.outageMonitor.start(),
      this.notificationListener.start(),
      this.alarmTest.start(),
      this.forwarding.start(),
      this.keepAwake.start(),
      this.suspensionMonitor.start(),
      this.rejectionMonitor.start(),
    ];
    this.companion.scheduleReminders();
    // The previous status was read before the service started.
    phone.refreshStatus();
  }

  /** Call only on a user action: automatic retries risk an account lock. */
  retryRejectedRequests(): void {
    const wasRejected = this.companion.rejection !== null;
    this.companion.clearRejection();
    for (const { id, rejectionReason } of this.servers.pairedServers) {
      if (rejectionReason !== null) {
        this.servers.clearRejection(id);
      }
    }
    if (wasRejected || this.companionChannel?.lastRead?.type === 'failed') {
      void this.companionChannel?.requestRead();
    }
  }

  /** Stops this instance. Registrations and backend-held connections remain. */
  async close(): Promise<void> {
    this.stopActivity();
    await this.storage.close();
  }

  /** Stops this instance, and drops what belongs to its backend account. */
  async leaveBackend(): Promise<void> {
    this.stopActivity();
    this.backendChannel.forgetWebhook();
    this.forwarding.forgetState();
    this.squad.forgetSquad();
    await Promise.all(
      this.servers.pairedServers.map(({ id }) =>
        this.markers.unshareMarkers(id),
      ),
    );
    await this.storage.close();
  }

  /** The image cache has no namespaces, so each user deletes its own files. */
  async deleteMapImages(): Promise<void> {
    const { servers, maps } = this;
    await Promise.all(
      servers.pairedServers.map(({ id }) => maps.removeMap(id)),
    );
  }

  /** Stops this instance, and all delivery for its user. */
  async unregister(): Promise<void> {
    this.playback.stopAllPlayback();
    this.stopActivity();
    await Promise.all(this.pushChannels.map((item) => item.unregister()));
    await this.storage.close();
  }

  private get pushChannels(): PushChannel[] {
    return [
      this.backendChannel,
      this.companionChannel,
      this.notificationListener.channel,
      ...this.services.additionalPushChannels,
    ].filter((channel) => channel !== null);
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
  }
}
