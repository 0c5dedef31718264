import { makeAutoObservable, runInAction } from 'mobx';
import type { DeviceStore } from './DeviceStore';
import type { Device } from '../../types/device';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { UiStore } from '../session/UiStore';

interface Dependencies {
  connections: ConnectionStore;
  devices: DeviceStore;
  ui: UiStore;
}

/** Shows a switch's requested value until the game server answers. */
export class SwitchStore {
  private readonly pendingValues = new Map<string, boolean>();

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable(this);
  }

  isPending(device: Device): boolean {
    return this.pendingValues.has(device.id);
  }

  getValue(device: Device): boolean {
    return this.pendingValues.get(device.id) ?? device.lastValue ?? false;
  }

  async setValue(device: Device, value: boolean): Promise<void> {
    const { connections, devices, ui } = this.dependencies;
    this.pendingValues.set(device.id, value);
    try {
      const connection = connections.getConnection(device.serverId);
      await connection.setSwitchValue(device.entityId, value);
      devices.updateDeviceLocally(device.id, { lastValue: value });
    } catch {
      ui.showToast(`${device.name} didn't switch. Try again.`);
    } finally {
      runInAction(() => this.pendingValues.delete(device.id));
    }
  }
}
