import { action, makeObservable, observable, reaction } from 'mobx';
import type { DestructionDetector } from './DestructionDetector';
import type { DeviceStore } from './DeviceStore';
import type { Device } from '../../types/device';
import type { EventReporter } from '../alarms/EventReporter';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { DeviceState } from '@breachbell/companion';

const UNAVAILABILITY_DESCRIPTIONS = {
  missing: {
    title: 'Device is missing',
    message: 'Raiders may have destroyed it',
  },
  refused: {
    title: 'No access to a device',
    message: 'Check that you are authorised on its tool cupboard',
  },
};

interface Dependencies {
  devices: DeviceStore;
  connections: ConnectionStore;
  eventReporter: EventReporter;
  destructionDetector: DestructionDetector;
}

/** Applies live device states, and reports devices that become unavailable. */
export class DeviceMonitor {
  /** Device ID to server ID, since that server was last not live. */
  private readonly answeredDevices = observable.map<string, string>();

  constructor(private readonly dependencies: Dependencies) {
    makeObservable(this, { applyState: action });
  }

  /** Returns the function that stops the monitor. */
  start(): () => void {
    return reaction(
      () =>
        new Set(this.dependencies.connections.liveServers.map(({ id }) => id)),
      (liveServerIds) =>
        this.answeredDevices.replace(
          [...this.answeredDevices].filter(([, serverId]) =>
            liveServerIds.has(serverId),
          ),
        ),
    );
  }

  /** Until it has, the stored state of `device` may be outdated. */
  hasAnswered(device: Device): boolean {
    return this.answeredDevices.has(device.id);
  }

  /** A live server's stored state would look current, so it is left out. */
  getDisplayedDevice(device: Device): Device {
    const { liveServers } = this.dependencies.connections;
    const isOutdated =
      device.availability === 'available' &&
      !this.hasAnswered(device) &&
      liveServers.some(({ id }) => id === device.serverId);
    return isOutdated
      ? { ...device, availability: null, storage: null }
      : device;
  }

  applyState(serverId: string, state: DeviceState): void {
    const { devices } = this.dependencies;
    const { entityId, availability, value, storage } = state;
    const device = devices.findSubscribedDevice(serverId, entityId);
    if (!device) {
      return;
    }
    devices.updateDeviceLocally(device.id, {
      availability,
      storage,
      lastValue: value,
    });
    this.answeredDevices.set(device.id, serverId);
    if (availability === 'available') {
      return;
    }
    if (device.isRemoved && availability === 'missing') {
      devices.removeDevices([device]);
    } else if (!device.isRemoved && availability !== device.availability) {
      void this.reportUnavailability(device, availability);
    }
  }

  private async reportUnavailability(
    device: Device,
    availability: keyof typeof UNAVAILABILITY_DESCRIPTIONS,
  ): Promise<void> {
    const { destructionDetector } = this.dependencies;
    const isRaised =
      availability === 'missing' &&
      (await destructionDetector.raiseIfDestroyed(device));
    if (!isRaised) {
      this.reportProblem(device, UNAVAILABILITY_DESCRIPTIONS[availability]);
    }
  }

  private reportProblem(
    device: Device,
    description: { title: string; message: string },
  ): void {
    this.dependencies.eventReporter.reportEvent({
      ...description,
      type: 'device',
      serverId: device.serverId,
      device,
    });
  }
}
