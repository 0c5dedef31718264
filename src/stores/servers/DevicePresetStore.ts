import { isSameText, MAX_DEVICES_PER_ACCOUNT } from '@breachbell/domain';
import { z } from 'zod';
import { deviceSchema } from '../../types/device';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Device } from '../../types/device';
import type { DeviceStore } from '../devices/DeviceStore';

const presetSchema = deviceSchema.pick({
  serverId: true,
  type: true,
  name: true,
  alertPriority: true,
  muted: true,
  isPinned: true,
});

export type DevicePreset = z.infer<typeof presetSchema>;

/** What the player can choose while accepting a device. */
export type DeviceChoices = Partial<Omit<DevicePreset, 'serverId' | 'type'>>;

interface Dependencies {
  storage: RecordStorage;
  devices: DeviceStore;
}

/** A timed mute is not carried over. */
function createPreset(device: Device): DevicePreset {
  const muted = device.muted && device.mutedUntil === null;
  return presetSchema.parse({ ...device, muted });
}

/** The names and settings of last wipe's devices, for their successors. */
export class DevicePresetStore {
  /** Those of devices that the player has cleared. */
  private readonly record;

  constructor(private readonly dependencies: Dependencies) {
    this.record = dependencies.storage.openRecord(
      'devicePresets',
      z.array(presetSchema),
      [],
    );
  }

  /** Returns one preset for each name that no device of this wipe has. */
  getPresets(serverId: string, type: Device['type']): DevicePreset[] {
    const { devices } = this.dependencies;
    const usedNames = devices
      .getActiveDevices(serverId)
      .map(({ name }) => name);
    const presets: DevicePreset[] = [];
    for (const preset of this.getLastWipePresets(serverId)) {
      if (
        preset.type === type &&
        !usedNames.some((name) => isSameText(name, preset.name))
      ) {
        presets.push(preset);
        usedNames.push(preset.name);
      }
    }
    return presets;
  }

  /** Call it before the wiped devices of `serverId` are removed. */
  savePresets(serverId: string): void {
    this.replacePresets(serverId, this.getLastWipePresets(serverId));
  }

  removePresets(serverId: string): void {
    this.replacePresets(serverId, []);
  }

  /** The most recently paired device is first. */
  private getLastWipePresets(serverId: string): DevicePreset[] {
    const wipedDevices = this.dependencies.devices.getWipedDevices(serverId);
    return wipedDevices.length > 0
      ? wipedDevices.map(createPreset).reverse()
      : this.record.value.filter((preset) => preset.serverId === serverId);
  }

  private replacePresets(serverId: string, presets: DevicePreset[]): void {
    this.record.update((oldPresets) =>
      [
        ...oldPresets.filter((preset) => preset.serverId !== serverId),
        ...presets,
      ].slice(-MAX_DEVICES_PER_ACCOUNT),
    );
  }
}
