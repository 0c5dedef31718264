import { getUniqueDeviceName } from '../../services/devices/deviceRules';
import type { DeviceChoices } from './DevicePresetStore';
import type { ServerStore } from './ServerStore';
import type { Device } from '../../types/device';
import type { PairingRequest } from '../../types/messages';
import type { EventReporter } from '../alarms/EventReporter';
import type { DeviceStore } from '../devices/DeviceStore';

const PAIRED_DEVICE_DESCRIPTIONS = {
  alarm: { title: 'Alarm paired', message: 'Ready to alert you' },
  switch: { title: 'Switch paired', message: 'Ready to use' },
  storage: { title: 'Storage monitor paired', message: 'Ready to use' },
};

interface Dependencies {
  servers: ServerStore;
  devices: DeviceStore;
  eventReporter: EventReporter;
}

export function findPairedDevice(
  { servers, devices }: Dependencies,
  { gameServer, device }: PairingRequest,
): Device | undefined {
  const server = servers.findPairedServer(gameServer);
  const pairedDevice =
    server && devices.findActiveDevice(server.id, device?.entityId ?? null);
  // After a wipe that the app has not seen yet, the ID can have another type.
  return pairedDevice?.type === device?.type ? pairedDevice : undefined;
}

/** Adds or renews the device of `request`, if it has one. */
export function applyDevicePairing(
  dependencies: Dependencies,
  serverId: string,
  request: PairingRequest,
  {
    name,
    alertPriority = 'high',
    muted = false,
    isPinned = false,
  }: DeviceChoices = {},
): void {
  const { devices, eventReporter } = dependencies;
  const { pairedAt } = request;
  const pairedDevice = findPairedDevice(dependencies, request);
  if (request.device && !pairedDevice) {
    const otherDevices = devices.getActiveDevices(serverId);
    const device = devices.addDevice({
      ...request.device,
      name: name || getUniqueDeviceName(request.device.name, otherDevices),
      serverId,
      pairedAt,
    });
    devices.updateAndUploadDevice(device.id, {
      alertPriority,
      muted,
      isPinned,
    });
    eventReporter.recordEvent({
      ...PAIRED_DEVICE_DESCRIPTIONS[device.type],
      type: 'pairing',
      serverId,
      device,
    });
  } else if (pairedDevice && pairedAt > pairedDevice.pairedAt) {
    // A newer `pairedAt` makes the connection subscribe to the device again.
    devices.updateAndUploadDevice(pairedDevice.id, { pairedAt });
  }
}

/** The game still pushes a declined alarm, so it is kept as a removed one. */
export function applyDeviceDecline(
  { servers, devices }: Dependencies,
  { gameServer, device, pairedAt }: PairingRequest,
): void {
  const serverId = servers.findPairedServer(gameServer)?.id;
  if (
    serverId &&
    device?.type === 'alarm' &&
    !devices.findSubscribedDevice(serverId, device.entityId)
  ) {
    devices.dismissDevice(devices.addDevice({ ...device, serverId, pairedAt }));
  }
}
