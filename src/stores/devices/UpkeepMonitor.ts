import { isDeviceMuted } from '@breachbell/domain';
import { compareStructural, reaction } from 'mobx';
import { isServerSilenced } from '../../services/alerts/snooze';
import { LOW_UPKEEP_MS } from '../../services/devices/deviceRules';
import { Timer } from '../../services/time/Timer';
import { HOUR_MS } from '../../utils/durations';
import type { DeviceMonitor } from './DeviceMonitor';
import type { DeviceStore } from './DeviceStore';
import type { Device } from '../../types/device';
import type { Server } from '../../types/server';
import type { EventReporter } from '../alarms/EventReporter';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { Scheduler } from '@breachbell/companion';

/**
 * The game deducts upkeep in steps, and moves the expiry with the clock between
 * them. So only a rise of more than this above a threshold is a refill.
 */
const REFILL_MARGIN_MS = HOUR_MS;

const NOTICES = {
  low: { title: 'Upkeep is running low', message: 'Under 6 hours left' },
  decaying: { title: 'Upkeep has run out', message: 'The base is decaying' },
};

interface Cupboard {
  server: Server;
  device: Device;
  /** 0 for a cupboard that reports no expiry, because it is decaying. */
  expiresAt: number;
}

interface Dependencies {
  scheduler: Scheduler;
  devices: DeviceStore;
  deviceMonitor: DeviceMonitor;
  connections: ConnectionStore;
  eventReporter: EventReporter;
}

/** The game does not broadcast these moments, so they need a timer. */
function getCheckTimes({ server, device, expiresAt }: Cupboard): number[] {
  return [
    expiresAt - LOW_UPKEEP_MS,
    expiresAt,
    device.mutedUntil ?? 0,
    server.mutedUntil ?? 0,
  ];
}

/** Warns once of low upkeep and once of decay, until the next refill. */
export class UpkeepMonitor {
  private readonly timer;

  constructor(private readonly dependencies: Dependencies) {
    this.timer = new Timer(dependencies.scheduler);
  }

  /** Returns the function that stops the monitor. */
  start(): () => void {
    const disposeReaction = reaction(
      () =>
        this.getCupboards().map((cupboard) => [
          ...getCheckTimes(cupboard),
          cupboard.device.muted,
          cupboard.server.alarmsEnabled,
        ]),
      () => this.checkCupboards(),
      { equals: compareStructural },
    );
    return () => {
      disposeReaction();
      this.timer.cancel();
    };
  }

  // Until a cupboard has answered, its stored expiry may predate a refill.
  private getCupboards(): Cupboard[] {
    const { connections, devices, deviceMonitor } = this.dependencies;
    return connections.liveServers.flatMap((server) =>
      devices
        .getActiveDevices(server.id)
        .filter(
          (device) =>
            device.storage?.isToolCupboard && deviceMonitor.hasAnswered(device),
        )
        .map((device) => ({
          server,
          device,
          expiresAt: device.storage?.upkeepExpiresAt ?? 0,
        })),
    );
  }

  private checkCupboards(): void {
    const currentTime = this.dependencies.scheduler.getTime();
    const cupboards = this.getCupboards();
    cupboards.forEach((cupboard) => this.checkCupboard(cupboard, currentTime));
    const delaysMs = cupboards
      .flatMap(getCheckTimes)
      .map((time) => time - currentTime)
      .filter((delayMs) => delayMs > 0);
    this.timer.cancel();
    if (delaysMs.length > 0) {
      // Upkeep can last longer than the maximum delay of a timer.
      this.timer.start(Math.min(...delaysMs, HOUR_MS), () =>
        this.checkCupboards(),
      );
    }
  }

  private checkCupboard(
    { server, device, expiresAt }: Cupboard,
    currentTime: number,
  ): void {
    const { devices, eventReporter } = this.dependencies;
    const isBelow = (thresholdMs: number, wasBelow: boolean) =>
      expiresAt - currentTime <=
      thresholdMs + (wasBelow ? REFILL_MARGIN_MS : 0);
    const isLow = isBelow(LOW_UPKEEP_MS, device.isLowUpkeepReported);
    const isDecaying = isBelow(0, device.isDecayReported);
    const isNew =
      (isLow && !device.isLowUpkeepReported) ||
      (isDecaying && !device.isDecayReported);
    const isMuted =
      isDeviceMuted(device, currentTime) ||
      isServerSilenced(server, currentTime);
    const isDue = isNew || (isLow && device.isUpkeepNoticePending);
    const changes = {
      isLowUpkeepReported: isLow,
      isDecayReported: isDecaying,
      isUpkeepNoticePending: isDue && isMuted,
    };
    if (!compareStructural(device, { ...device, ...changes })) {
      devices.updateDeviceLocally(device.id, changes);
    }
    if (isNew || (isDue && !isMuted)) {
      eventReporter.reportEvent({
        ...NOTICES[expiresAt <= currentTime ? 'decaying' : 'low'],
        type: 'device',
        serverId: server.id,
        device,
      });
    }
  }
}
