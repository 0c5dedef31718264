import {
  findServerByIdentity,
  getGameServerKey,
  MAX_DEVICES_PER_ACCOUNT,
  MAX_SERVERS_PER_ACCOUNT,
} from '@breachbell/domain';
import { makeAutoObservable } from 'mobx';
import { z } from 'zod';
import { pairingRequestSchema } from '../../types/messages';
import { shortenName } from '../../utils/formatText';
import { isBeforeWipe } from '../../utils/isBeforeWipe';
import {
  applyDeviceDecline,
  applyDevicePairing,
  findPairedDevice,
} from './devicePairing';
import { DevicePresetStore } from './DevicePresetStore';
import type { DeviceChoices } from './DevicePresetStore';
import type { ServerStore } from './ServerStore';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { PairingRequest } from '../../types/messages';
import type { AlertStore } from '../alarms/AlertStore';
import type { EventReporter } from '../alarms/EventReporter';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { DeviceStore } from '../devices/DeviceStore';
import type { PhoneStore } from '../session/PhoneStore';
import type { UiStore } from '../session/UiStore';
import type { GameServer, Scheduler } from '@breachbell/companion';

const MAX_PENDING_REQUESTS = 200;
const MAX_DISMISSALS = 1_000;
const NOTIFICATION_ID = 'pairing-request';

const storedRequestSchema = pairingRequestSchema.extend({
  isBacklog: z.boolean(),
});

type StoredRequest = z.infer<typeof storedRequestSchema>;

/** A decline or removal. An `entityId` of `null` covers the whole server. */
const dismissalSchema = z.object({
  gameServerKey: z.string().nullable(),
  entityId: z.string().nullable(),
  dismissedAt: z.number(),
});

const PAIRED_RECORD_NAMES = ['servers', 'devices'];

interface AcceptOptions {
  isShared?: boolean;
  deviceChoices?: DeviceChoices;
}

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  phone: PhoneStore;
  ui: UiStore;
  servers: ServerStore;
  devices: DeviceStore;
  connections: ConnectionStore;
  alerts: AlertStore;
  eventReporter: EventReporter;
}

export function getRequestKey({ gameServer, device }: PairingRequest): string {
  return `${getGameServerKey(gameServer)}/${device?.entityId ?? 'server'}`;
}

/** The queue of pairing requests that wait for Accept or Decline. */
export class PairingStore {
  /** The player closed the sheet without deciding. A new request resets it. */
  isPostponed = false;
  /** The decisions since the queue was last empty. */
  decidedCount = 0;
  readonly devicePresets;
  private readonly requests;
  private readonly dismissals;

  constructor(private readonly dependencies: Dependencies) {
    const { storage } = dependencies;
    this.requests = storage.openRecord(
      'pairingRequests',
      z.array(storedRequestSchema),
      [],
    );
    this.dismissals = storage.openRecord(
      'pairingDismissals',
      z.array(dismissalSchema),
      [],
    );
    this.devicePresets = new DevicePresetStore(dependencies);
    makeAutoObservable(this);
  }

  /** Servers precede devices. */
  get pendingRequests(): PairingRequest[] {
    const requests = this.requests.value.filter(
      (request) =>
        !this.isObsolete(request) && !this.isAwaitingWipeTime(request),
    );
    return [
      ...requests.filter(({ device }) => device === null),
      ...requests.filter(({ device }) => device !== null),
    ];
  }

  setPostponed(isPostponed: boolean): void {
    this.isPostponed = isPostponed;
  }

  processRequest(request: PairingRequest, { isBacklog = false } = {}): void {
    const { servers, ui } = this.dependencies;
    // Anybody who has the alert link can send a request through it.
    const isTrusted = request.origin !== 'webhook';
    if (isTrusted && servers.findPairedServer(request.gameServer)) {
      const server = servers.applyPairing(request);
      if (!request.device && !isBacklog) {
        ui.showToast(`${shortenName(server.name)} is paired again`);
      }
      if (!this.hasNewDevice(request)) {
        applyDevicePairing(this.dependencies, server.id, request);
        return;
      }
    }
    if (!this.isObsolete(request)) {
      this.addRequest({ ...request, isBacklog });
      if (!isBacklog) {
        this.notifyOfRequest(request);
      }
    }
  }

  /** Returns why `request` cannot be accepted, in the player's words. */
  getLimitMessage(request: PairingRequest): string | null {
    const { servers, devices, storage } = this.dependencies;
    // The server or device may be stored already, and would be added twice.
    if (
      storage.failedReadNames.some((name) => PAIRED_RECORD_NAMES.includes(name))
    ) {
      return "Breachbell can't read what you have paired so far. It keeps trying, and this request waits.";
    }
    if (
      servers.isFull &&
      !findServerByIdentity(servers.listedServers, request.gameServer)
    ) {
      return `You can pair up to ${MAX_SERVERS_PER_ACCOUNT} servers. Remove one first.`;
    }
    if (devices.isFull && this.hasNewDevice(request)) {
      return `You can pair up to ${MAX_DEVICES_PER_ACCOUNT} devices. Remove one first.`;
    }
    return null;
  }

  /** The options apply only to a server or a device that is not paired yet. */
  acceptRequest(
    request: PairingRequest,
    { isShared = false, deviceChoices }: AcceptOptions = {},
  ): void {
    const { servers, eventReporter } = this.dependencies;
    const isNewServer = !servers.findPairedServer(request.gameServer);
    const serverId = servers.applyPairing(request).id;
    this.removeRequest(request);
    if (isNewServer) {
      servers.updateAndUploadServer(serverId, { isShared });
      this.applyNewerTokens(serverId);
      eventReporter.recordEvent({
        type: 'pairing',
        serverId,
        title: 'Server paired',
        message: 'Its map, team and devices are ready',
      });
    }
    applyDevicePairing(this.dependencies, serverId, request, deviceChoices);
  }

  declineRequest(request: PairingRequest): void {
    const { servers } = this.dependencies;
    const { gameServer, device } = request;
    this.removeRequest(request);
    if (device) {
      this.dismissPairings(gameServer, device.entityId);
      applyDeviceDecline(this.dependencies, request);
    } else if (!servers.findPairedServer(gameServer)) {
      this.dismissPairings(gameServer, null);
      servers.declineServer(gameServer);
    }
  }

  /** Stops the pairings made until now from being offered again. */
  dismissPairings(gameServer: GameServer, entityId: string | null): void {
    const dismissal = {
      gameServerKey: getGameServerKey(gameServer),
      entityId,
      dismissedAt: this.dependencies.scheduler.getTime(),
    };
    this.dismissals.update((dismissals) =>
      [...dismissals, dismissal].slice(-MAX_DISMISSALS),
    );
  }

  private isObsolete(request: PairingRequest): boolean {
    const { gameServer, device, pairedAt, occurredAt } = request;
    const server = this.dependencies.servers.findPairedServer(gameServer);
    const isDismissed = this.dismissals.value.some(
      ({ gameServerKey, entityId, dismissedAt }) =>
        occurredAt <= dismissedAt &&
        gameServerKey === getGameServerKey(gameServer) &&
        (entityId === null || entityId === device?.entityId),
    );
    return isDismissed || (device !== null && isBeforeWipe(pairedAt, server));
  }

  /** A device from the backlog may be from a previous wipe. */
  private isAwaitingWipeTime({ gameServer, device, isBacklog }: StoredRequest) {
    const { servers, connections } = this.dependencies;
    const server = servers.findPairedServer(gameServer);
    return (
      isBacklog &&
      device !== null &&
      server?.wipeTime === null &&
      ['connecting', 'live'].includes(connections.getStatus(server).state)
    );
  }

  private hasNewDevice(request: PairingRequest): boolean {
    return (
      request.device !== null && !findPairedDevice(this.dependencies, request)
    );
  }

  // A device pairing can also invalidate the previous player token.
  private applyNewerTokens(serverId: string): void {
    const { servers } = this.dependencies;
    for (const request of this.requests.value) {
      if (
        request.origin !== 'webhook' &&
        servers.findPairedServer(request.gameServer)?.id === serverId
      ) {
        servers.applyPairing(request);
      }
    }
  }

  private addRequest(request: StoredRequest): void {
    const key = getRequestKey(request);
    const otherRequests = this.requests.value.filter(
      (other) => getRequestKey(other) !== key && !this.isObsolete(other),
    );
    if (this.pendingRequests.length === 0) {
      this.decidedCount = 0;
    }
    this.requests.set([...otherRequests, request].slice(-MAX_PENDING_REQUESTS));
    this.isPostponed = false;
  }

  private removeRequest(request: PairingRequest): void {
    this.requests.update((requests) =>
      requests.filter((other) => other !== request),
    );
    this.decidedCount += 1;
    this.dependencies.alerts.cancelNotifications([NOTIFICATION_ID]);
  }

  private notifyOfRequest({ gameServer, device, occurredAt }: PairingRequest) {
    const { phone, alerts } = this.dependencies;
    if (!phone.isForeground) {
      alerts.showAlert(
        {
          id: NOTIFICATION_ID,
          title: 'Pairing request',
          body: `Open Breachbell to pair ${device?.name ?? gameServer.name}.`,
          timestamp: occurredAt,
          target: { type: 'servers' },
        },
        { eventType: 'pairing', priority: 'normal', alarmsEnabled: true },
      );
    }
  }
}
