import type { CompanionAccount } from '../companion/CompanionAccount';
import type { SampleDevice } from '../SampleDevice';
import type { SampleServer } from '../SampleServer';
import type { Simulation } from '../Simulation';

function getAccountState(account: CompanionAccount) {
  return {
    ...account.player,
    isSignedIn: account.isSignedIn,
    isLocked: account.isLocked,
    pushRegistrationCount: account.pushDeviceIds.size,
  };
}

function getDeviceState(
  device: SampleDevice,
  { gameServer }: SampleServer,
  account: CompanionAccount,
) {
  const { definition, entityId, state } = device;
  return {
    key: definition.key,
    name: definition.name,
    type: definition.type,
    entityId,
    isDestroyed: !state,
    isPaired: device.pairedAccounts.has(account),
    value: state?.value ?? null,
    upkeepExpiresAt: state?.upkeepExpiresAt ?? null,
    triggerCount: device.triggerCount,
    subscriberCount: gameServer.getSubscriberCount(entityId),
  };
}

function getServerState(server: SampleServer, account: CompanionAccount) {
  const { gameServer } = server;
  return {
    key: server.definition.key,
    ...server.identity,
    isPaired: server.pairedAccounts.has(account),
    isRunning: gameServer.isRunning,
    isDirectRouteBlocked: gameServer.isDirectRouteBlocked,
    isMapHidden: gameServer.world.isMapHidden,
    wipeTime: gameServer.world.wipeTime,
    directSocketCount: gameServer.getSocketCount('direct'),
    companionSocketCount: gameServer.getSocketCount('companion'),
    devices: server.devices.map((device) =>
      getDeviceState(device, server, account),
    ),
  };
}

/** `account` and each `isPaired` refer to the player who signed in last. */
export function getState({ registry, servers }: Simulation) {
  const account = registry.getAccount();
  return {
    account: getAccountState(account),
    accounts: registry.accounts.map(getAccountState),
    servers: servers.map((server) => getServerState(server, account)),
  };
}

export type SimulatorState = ReturnType<typeof getState>;
export type ServerState = ReturnType<typeof getServerState>;
export type DeviceState = ReturnType<typeof getDeviceState>;
