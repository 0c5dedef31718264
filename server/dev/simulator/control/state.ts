import type { CompanionAccount } from '../companion/CompanionAccount';
import type { SampleDevice } from '../SampleDevice';
import type { SampleServer } from '../SampleServer';
import type { Simulation } from '../Simulation';
import type { SimulatedTeammate } from '../teammates/SimulatedTeammate';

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
    errorCode: state?.errorCode ?? null,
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
    team: gameServer.world.team,
    devices: server.devices.map((device) =>
      getDeviceState(device, server, account),
    ),
  };
}

function getTeammateState(teammate: SimulatedTeammate) {
  return {
    name: teammate.name,
    response: teammate.settings.response,
    receivedAlarmCount: teammate.receivedEventIds.size,
  };
}

/** `account` and each `isPaired` refer to the player who signed in last. */
export function getState({ accountRegistry, servers, teammates }: Simulation) {
  const account = accountRegistry.getAccount();
  return {
    account: getAccountState(account),
    accounts: accountRegistry.accounts.map(getAccountState),
    servers: servers.map((server) => getServerState(server, account)),
    teammates: teammates.listTeammates().map(getTeammateState),
  };
}

export type SimulatorState = ReturnType<typeof getState>;
export type TeammateState = ReturnType<typeof getTeammateState>;
export type ServerState = ReturnType<typeof getServerState>;
export type MemberState = ServerState['team'][number];
export type DeviceState = ReturnType<typeof getDeviceState>;
