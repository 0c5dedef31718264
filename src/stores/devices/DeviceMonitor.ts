import { action, makeObservable, reaction } from 'mobx';
import { getLowUpkeepTime } from '../../services/devices/deviceRules';
import { Timer } from '../../services/time/Timer';
import { HOUR_MS } from '../../utils/durations';
import type { DestructionDetector } from './DestructionDetector';
import type { DeviceStore } from './DeviceStore';
import type { Device } from '../../types/device';
import type { EventReporter } from '../alarms/EventReporter';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { DeviceState, Scheduler } from '@breachbell/companion';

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
  scheduler: Scheduler;
  devices: DeviceStore;
  connections: ConnectionStore;
  eventReporter: EventReporter;
  destructionDetector: DestructionDetector;
}

/** Applies live device states, and reports missing devices and low upkeep. */
export class DeviceMonitor {
  private readonly upkeepTimer;

  constructor(private readonly dependencies: Dependencies) {
    this.upkeepTimer = new Timer(dependencies.scheduler);
    makeObservable(this, { applyState: action });
  }

  /** Returns the function that stops the monitor. */
  start(): () => void {
    const disposeReaction = reaction(
      () => this.getNextLowUpkeepTime(),
      () => this.scheduleUpkeepCheck(),
    );
    return () => {
      disposeReaction();
      this.upkeepTimer.cancel();
    };
  }

  applyState(serverId: string, state: DeviceState): void {
    const { devices } = this.dependencies;
    const { entityId, availability, value, storage } = state;
    const device = devices.findSubscribedDevice(serverId, entityId);
    if (!device) {
      return;
    }
    const changes = { availability, storage, lastValue: value };
    devices.updateDeviceLocally(device.id, changes);
    if (availability === 'available') {
      this.checkUpkeep({ ...device, ...changes });
    } else if (device.isRemoved && availability === 'missing') {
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

  // Without a live connection, the stored expiry may predate a refill.
  private getLiveDevices(): Device[] {
    const { connections, devices } = this.dependencies;
    return connections.liveServers.flatMap(({ id }) =>
      devices.getActiveDevices(id),
    );
  }

  private getNextLowUpkeepTime(): number {
    const currentTime = this.dependencies.scheduler.getTime();
    const futureTimes = this.getLiveDevices()
      .map((device) => getLowUpkeepTime(device) ?? 0)
      .filter((time) => time > currentTime);
    return Math.min(...futureTimes);
  }

  // The game does not always broadcast the consumption of upkeep.
  private scheduleUpkeepCheck(): void {
    const currentTime = this.dependencies.scheduler.getTime();
    const delayMs = this.getNextLowUpkeepTime() - currentTime;
    this.upkeepTimer.cancel();
    if (Number.isFinite(delayMs)) {
      // Upkeep can last longer than the maximum delay of a timer.
      this.upkeepTimer.start(Math.min(delayMs, HOUR_MS), () => {
        this.getLiveDevices().forEach((device) => this.checkUpkeep(device));
        this.scheduleUpkeepCheck();
      });
    }
  }

  private checkUpkeep(device: Device): void {
    const { devices, scheduler } = this.dependencies;
    const lowUpkeepTime = getLowUpkeepTime(device);
    const isLow =
      lowUpkeepTime !== null && lowUpkeepTime <= scheduler.getTime();
    if (isLow === device.isLowUpkeepReported) {
      return;
    }
    devices.updateDeviceLocally(device.id, { isLowUpkeepReported: isLow });
    if (isLow) {
      this.reportProblem(device, {
        title: 'Upkeep is running low',
        message: device.storage?.upkeepExpiresAt
          ? 'Under 6 hours left'
          : 'The base is decaying',
      });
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
