import { convertStorage } from '../convert/convertStorage';
import type { DeviceState, DeviceType } from '../gameData';
import type { AppEntityPayload } from '../generated/companion';

export interface PairedDevice {
  entityId: string;
  type: DeviceType;
  lastValue: boolean | null;
  pairedAt: number;
}

export interface DeviceListener {
  onAlarm(entityId: string, isPolled: boolean): void;
  onDeviceState(state: DeviceState): void;
}

interface PayloadOrigin {
  isBroadcast: boolean;
  isFirstOnConnection: boolean;
}

/** The state of one device across connections. Detects rising edges. */
export class TrackedDevice {
  readonly entityId: string;
  readonly type: DeviceType;
  readonly pairedAt: number;
  value: boolean | null;
  private reportedState: DeviceState | null = null;

  constructor(
    device: PairedDevice,
    private readonly listener: DeviceListener,
  ) {
    this.entityId = device.entityId;
    this.type = device.type;
    this.pairedAt = device.pairedAt;
    this.value = device.lastValue;
  }

  applyPayload(payload: AppEntityPayload, origin: PayloadOrigin): void {
    // A broadcast proves a change, so it overrides a value from before this
    // connection, whose falling edge may have been missed.
    const wasOff =
      this.value === false ||
      (origin.isBroadcast && origin.isFirstOnConnection);
    const isStorage = this.type === 'storage';
    this.value = isStorage ? null : payload.value;
    if (this.type === 'alarm' && payload.value && wasOff) {
      this.listener.onAlarm(this.entityId, !origin.isBroadcast);
    }
    if (origin.isFirstOnConnection) {
      this.reportedState = null;
    }
    this.reportState('available', isStorage ? convertStorage(payload) : null);
  }

  repeatState(): void {
    if (this.reportedState) {
      this.listener.onDeviceState(this.reportedState);
    }
  }

  markUnavailable(availability: 'missing' | 'refused'): void {
    this.reportState(availability, null);
  }

  private reportState(
    availability: DeviceState['availability'],
    storage: DeviceState['storage'],
  ): void {
    const { entityId, value } = this;
    const state = { entityId, availability, value, storage };
    if (JSON.stringify(state) !== JSON.stringify(this.reportedState)) {
      this.reportedState = state;
      this.listener.onDeviceState(state);
    }
  }
}
