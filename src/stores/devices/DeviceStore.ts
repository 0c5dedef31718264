import { MAX_DEVICES_PER_ACCOUNT } from '@breachbell/domain';
import { computed, makeAutoObservable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { deviceSchema } from '../../types/device';
import { removeById, updateById } from '../../utils/collections';
import { isBeforeWipe } from '../../utils/isBeforeWipe';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { Device } from '../../types/device';
import type { ServerStore } from '../servers/ServerStore';
import type { Scheduler } from '@breachbell/companion';

type NewDevice = Pick<
  Device,
  'serverId' | 'entityId' | 'type' | 'name' | 'pairedAt'
>;

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  syncQueue: SyncQueue;
  servers: ServerStore;
}

export class DeviceStore {
  private readonly record;

  constructor(private readonly dependencies: Dependencies) {
    this.record = dependencies.storage.openRecord(
      'devices',
      z.array(deviceSchema),
      [],
    );
    makeAutoObservable<this, 'devicesByServerId'>(this, {
      devicesByServerId: computed({ keepAlive: true }),
    });
  }

  get allDevices(): readonly Device[] {
    return this.record.value.filter(({ isRemoved }) => !isRemoved);
  }

  get isFull(): boolean {
    return this.record.value.length >= MAX_DEVICES_PER_ACCOUNT;
  }

  findDevice(deviceId: string | null): Device | undefined {
    return this.allDevices.find(({ id }) => id === deviceId);
  }

  findActiveDevice(serverId: string, entityId: string | null) {
    return this.getActiveDevices(serverId).find(
      (device) => device.entityId === entityId,
    );
  }

  findSubscribedDevice(serverId: string, entityId: string | null) {
    return this.getSubscribedDevices(serverId).find(
      (device) => device.entityId === entityId,
    );
  }

  /** Includes the removed alarms and the devices of earlier wipes. */
  getDevices(serverId: string): readonly Device[] {
    return this.devicesByServerId.get(serverId) ?? [];
  }

  /** Returns the devices of the current wipe, including removed alarms. */
  getSubscribedDevices(serverId: string): Device[] {
    const server = this.dependencies.servers.findServer(serverId);
    return this.getDevices(serverId).filter(
      ({ pairedAt }) => !isBeforeWipe(pairedAt, server),
    );
  }

  /** Returns the devices of the current wipe that the player sees. */
  getActiveDevices(serverId: string): Device[] {
    return this.getSubscribedDevices(serverId).filter(
      ({ isRemoved }) => !isRemoved,
    );
  }

  /** Returns the active alarms that are not missing from the game. */
  getWorkingAlarms(serverId: string): Device[] {
    return this.getActiveAlarms(serverId).filter(
      ({ availability }) => availability !== 'missing',
    );
  }

  getActiveAlarms(serverId: string): Device[] {
    return this.getActiveDevices(serverId).filter(
      ({ type }) => type === 'alarm',
    );
  }

  getWipedDevices(serverId: string): Device[] {
    const activeDevices = this.getActiveDevices(serverId);
    return this.getDevices(serverId).filter(
      (device) => !device.isRemoved && !activeDevices.includes(device),
    );
  }

  addDevice(newDevice: NewDevice): Device {
    const { serverId, entityId } = newDevice;
    // The game reuses entity IDs after a wipe.
    this.removeDevices(
      this.getDevices(serverId).filter((other) => other.entityId === entityId),
    );
    const device: Device = {
      ...newDevice,
      id: createUuid(),
      alarmTitle: null,
      alertPriority: 'high',
      muted: false,
      mutedUntil: null,
      lastValue: null,
      availability: null,
      storage: null,
      isLowUpkeepReported: false,
      isDecayReported: false,
      isUpkeepNoticePending: false,
      lastAlarmAt: null,
      isRemoved: false,
      isPinned: false,
    };
    this.record.update((devices) => [...devices, device]);
    this.uploadDevice(device);
    return device;
  }

  /** Applies `changes` that the backend does not need. */
  updateDeviceLocally(deviceId: string, changes: Partial<Device>): void {
    this.record.update((devices) => updateById(devices, deviceId, changes));
  }

  /** Applies `changes` and sends the device to the backend. */
  updateAndUploadDevice(deviceId: string, changes: Partial<Device>): void {
    this.updateDeviceLocally(deviceId, changes);
    const device = this.record.value.find(({ id }) => id === deviceId);
    if (device) {
      this.uploadDevice(device);
    }
  }

  /** A `durationMs` of `null` mutes the device until it is unmuted. */
  muteDevice(deviceId: string, durationMs: number | null): void {
    const currentTime = this.dependencies.scheduler.getTime();
    const mutedUntil = durationMs === null ? null : currentTime + durationMs;
    this.updateAndUploadDevice(deviceId, { muted: true, mutedUntil });
  }

  unmuteDevice(deviceId: string): void {
    this.updateAndUploadDevice(deviceId, { muted: false, mutedUntil: null });
  }

  /** An alarm that can still trip is only hidden, so that it stays silent. */
  dismissDevice(device: Device): void {
    const canTrip = this.getWorkingAlarms(device.serverId).some(
      ({ id }) => id === device.id,
    );
    if (canTrip && !this.isFull) {
      this.muteDevice(device.id, null);
      this.updateDeviceLocally(device.id, { isRemoved: true });
    } else {
      this.removeDevices([device]);
    }
  }

  removeDevices(removedDevices: readonly Device[]): void {
    for (const device of removedDevices) {
      this.record.update((devices) => removeById(devices, device.id));
      this.deleteFromBackend(device);
    }
  }

  /** Stops the mute of an obsolete alarm from affecting what is shared. */
  deleteWipedDevicesFromBackend(serverId: string): void {
    for (const device of this.getWipedDevices(serverId)) {
      this.deleteFromBackend(device);
    }
    const subscribedDevices = this.getSubscribedDevices(serverId);
    this.removeDevices(
      this.getDevices(serverId).filter(
        (device) => device.isRemoved && !subscribedDevices.includes(device),
      ),
    );
  }

  uploadDevice(device: Device): void {
    const { serverId, entityId } = device;
    const { syncQueue } = this.dependencies;
    syncQueue.enqueue({ type: 'saveDevice', serverId, entityId, device });
  }

  private deleteFromBackend({ serverId, entityId }: Device): void {
    const { syncQueue } = this.dependencies;
    syncQueue.enqueue({ type: 'deleteDevice', serverId, entityId });
  }

  private get devicesByServerId(): Map<string, Device[]> {
    const devicesByServerId = new Map<string, Device[]>();
    for (const device of this.record.value) {
      const devices = devicesByServerId.get(device.serverId) ?? [];
      devices.push(device);
      devicesByServerId.set(device.serverId, devices);
    }
    return devicesByServerId;
  }
}
