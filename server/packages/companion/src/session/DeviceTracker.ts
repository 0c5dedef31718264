import {
  AppEntityPayload,
  type AppEntityChanged,
} from '../generated/companion';
import { DeviceSubscription } from './DeviceSubscription';
import {
  TrackedDevice,
  type DeviceListener,
  type PairedDevice,
} from './TrackedDevice';
import type { GameConnection } from './GameConnection';

// A restarted game server answers not_found until its entities have loaded.
const RESTART_GRACE_PERIOD_MS = 3 * 60_000;

/** Holds a subscription for each paired device of the current wipe. */
export class DeviceTracker {
  private devices = new Map<string, TrackedDevice>();
  private readonly subscriptions = new Map<string, DeviceSubscription>();
  private connection: GameConnection | null = null;
  private isAfterOutage = false;
  private wipeTime = 0;

  constructor(private readonly listener: DeviceListener) {}

  setConnection(connection: GameConnection, isAfterOutage: boolean): void {
    this.connection = connection;
    this.isAfterOutage = isAfterOutage;
    this.subscriptions.clear();
    this.updateSubscriptions();
  }

  setDevices(devices: readonly PairedDevice[]): void {
    // Requests are sent at once while tokens last, so alarms have to be first.
    const orderedDevices = [
      ...devices.filter(({ type }) => type === 'alarm'),
      ...devices.filter(({ type }) => type !== 'alarm'),
    ];
    this.devices = new Map(
      orderedDevices.map((device) => [
        device.entityId,
        this.mergeDevice(device),
      ]),
    );
    this.updateSubscriptions();
  }

  handleInfo(wipeTime: number): void {
    this.wipeTime = wipeTime;
    this.updateSubscriptions();
    this.subscriptions.forEach((subscription) => subscription.confirmRemoval());
  }

  /** Reports again each device that has answered on this connection. */
  repeatStates(): void {
    for (const { isFound, device } of this.subscriptions.values()) {
      if (isFound) {
        device.repeatState();
      }
    }
  }

  handleBroadcast({ entityId, payload }: AppEntityChanged): void {
    this.subscriptions
      .get(entityId)
      ?.handleBroadcast(payload ?? AppEntityPayload.create());
  }

  /** Reads the device again unless it is known to have `expectedValue`. */
  verifyValue(entityId: string, expectedValue: boolean): void {
    if (this.devices.get(entityId)?.value !== expectedValue) {
      this.subscriptions.get(entityId)?.checkDevice();
    }
  }

  private mergeDevice(device: PairedDevice): TrackedDevice {
    const knownDevice = this.devices.get(device.entityId);
    if (knownDevice?.type !== device.type) {
      return new TrackedDevice(device, this.listener);
    }
    if (knownDevice.pairedAt === device.pairedAt) {
      return knownDevice;
    }
    // After a wipe the same entity ID denotes a different device.
    const lastValue = this.isFromCurrentWipe(knownDevice)
      ? knownDevice.value
      : device.lastValue;
    return new TrackedDevice({ ...device, lastValue }, this.listener);
  }

  private isFromCurrentWipe(device: TrackedDevice): boolean {
    return device.pairedAt >= this.wipeTime;
  }

  private updateSubscriptions(): void {
    const { connection, subscriptions } = this;
    if (!connection) {
      return;
    }
    for (const [entityId, subscription] of subscriptions) {
      const device = this.devices.get(entityId);
      if (device !== subscription.device || !this.isFromCurrentWipe(device)) {
        subscription.cancel();
        subscriptions.delete(entityId);
      }
    }
    for (const [entityId, device] of this.devices) {
      if (!subscriptions.has(entityId) && this.isFromCurrentWipe(device)) {
        subscriptions.set(
          entityId,
          new DeviceSubscription(device, connection, this.isRestartSuspected),
        );
      }
    }
    if (connection.isLive) {
      subscriptions.forEach((subscription) => subscription.start());
    }
  }

  private readonly isRestartSuspected = (): boolean =>
    (this.connection?.liveDurationMs ?? 0) < RESTART_GRACE_PERIOD_MS &&
    (this.isAfterOutage ||
      ![...this.subscriptions.values()].some(({ isFound }) => isFound));
}
