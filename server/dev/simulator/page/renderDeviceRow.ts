import { HOUR_MS } from '../SampleDevice';
import { renderRow, type ButtonOptions } from './components';
import type { Html } from './renderDocument';
import type { DeviceState, ServerState } from '../control/state';

export const PAIRING_CONFIRMATION = 'Request sent. Tap Accept on the phone.';

const LOW_UPKEEP_HOURS = 5;
const FULL_UPKEEP_HOURS = 48;
const TYPE_LABELS = { alarm: 'Alarm', switch: 'Switch', storage: 'Monitor' };

function getUpkeepHours({ upkeepExpiresAt }: DeviceState): number {
  return Math.max(
    0,
    Math.round(((upkeepExpiresAt ?? 0) - Date.now()) / HOUR_MS),
  );
}

function describeValue(device: DeviceState): string {
  switch (device.type) {
    case 'alarm':
      return device.value ? 'tripped' : 'idle';
    case 'switch':
      return device.value ? 'on' : 'off';
    case 'storage':
      return `${getUpkeepHours(device)} h left`;
  }
}

function describeDevice(device: DeviceState): string {
  if (device.isDestroyed) {
    return 'Destroyed. Pairing rebuilds it.';
  }
  const pairing = device.isPaired ? 'request sent' : 'not paired';
  const status = device.subscriberCount > 0 ? 'live' : pairing;
  return `${TYPE_LABELS[device.type]} · ${describeValue(device)} · ${status}`;
}

export function getDeviceButtons(server: ServerState, device: DeviceState) {
  const path = `/servers/${server.key}/devices/${device.key}`;
  const isUpkeepLow = getUpkeepHours(device) <= LOW_UPKEEP_HOURS;
  const hours = isUpkeepLow ? FULL_UPKEEP_HOURS : LOW_UPKEEP_HOURS;
  const isDisabled = device.isDestroyed || !server.isRunning;
  return {
    pair: {
      label: 'Pair',
      path: `${path}/pair`,
      confirmation: PAIRING_CONFIRMATION,
    },
    trigger: {
      label: 'Trigger',
      path: `${path}/trigger`,
      confirmation: `${device.name} tripped. The app ignores a repeat within 10 seconds.`,
      isDisabled:
        isDisabled || (!device.isPaired && device.subscriberCount === 0),
    },
    upkeep: {
      label: isUpkeepLow ? 'Refill' : 'Drain',
      path: `${path}/upkeep`,
      body: { hours },
      confirmation: `${hours} hours of upkeep left.`,
      isDisabled,
    },
    flip: {
      label: device.value ? 'Turn off' : 'Turn on',
      path: `${path}/switch`,
      body: { value: !device.value },
      confirmation: `${device.name} was flipped in the game.`,
      isDisabled,
    },
    deny: {
      label: device.errorCode ? 'Allow' : 'Deny',
      path: `${path}/error`,
      body: { code: device.errorCode ? null : 'access_denied' },
      confirmation: 'Access changed. The app finds out at its next request.',
      variant: 'quiet',
      isDisabled,
    },
    destroy: {
      label: 'Destroy',
      path: `${path}/destroy`,
      confirmation:
        'Destroyed. The game sends no notice, so the app finds out at its next check, within 6 minutes.',
      variant: 'quiet',
      isDisabled,
    },
  } satisfies Record<string, ButtonOptions>;
}

export function renderDeviceRow(
  server: ServerState,
  device: DeviceState,
): Html {
  const { pair, trigger, upkeep, flip, deny, destroy } = getDeviceButtons(
    server,
    device,
  );
  const buttonsByType = { alarm: [trigger], switch: [flip], storage: [upkeep] };
  return renderRow(device.name, describeDevice(device), [
    ...buttonsByType[device.type],
    pair,
    deny,
    destroy,
  ]);
}
