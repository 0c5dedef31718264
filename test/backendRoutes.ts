import { randomUUID } from 'node:crypto';
import { API_VERSION, SERVICE_NAME } from '@breachbell/domain';
import { buildSquad } from './factories';
import { listSquadMarkers } from './listSquadMarkers';

/** The REST routes of `ScriptedBackend`. An empty handler only records. */
export function createBackendRoutes(backend) {
  function setSquad(squad) {
    backend.squad = squad;
    return squad;
  }

  function setWebhookToken(account, routeToken) {
    account.webhookToken = routeToken;
    return { routeToken };
  }

  function setForwarding(account, forwarding) {
    account.forwarding = forwarding;
    return { forwarding };
  }

  return {
    'GET /health': () => ({
      status: 'ok',
      service: SERVICE_NAME,
      apiVersion: API_VERSION,
    }),
    'POST /auth/session': () => {
      const { appAccountId, sessionToken } = backend.createAccount();
      return { appAccountId, sessionToken };
    },
    'DELETE /account': ({ account }) => backend.deleteAccount(account),
    'POST /account/merge': ({ account, body }) => {
      const target = backend.accounts.find(
        ({ sessionToken }) => sessionToken === body.targetSessionToken,
      );
      if (target) {
        target.forwarding ??= account.forwarding;
      }
      backend.deleteAccount(account);
      return { leftSquadName: null };
    },
    'GET /servers': ({ account }) => ({
      servers: [...account.servers].map(([id, { input }]) => ({
        id,
        ...input,
      })),
    }),
    'PUT /servers/:serverId': ({ account, serverId, body }) =>
      account.saveServer(serverId, body),
    'DELETE /servers/:serverId': ({ account, serverId }) => {
      account.stopConnection(serverId);
      account.servers.delete(serverId);
    },
    'PUT /servers/:serverId/credentials': ({ account, serverId, body }) =>
      account.saveCredentials(serverId, body),
    'GET /servers/:serverId/map': ({ account, serverId }) =>
      account.servers.get(serverId).session.getMap(),
    'GET /servers/:serverId/team': ({ account, serverId }) =>
      account.servers.get(serverId).session.getTeam(),
    'PUT /servers/:serverId/devices/:entityId': (request) => {
      const { account, serverId, entityId, body } = request;
      account.saveDevice(serverId, entityId, body);
    },
    'PUT /title-alarms/:alarmId': () => {},
    'DELETE /title-alarms/:alarmId': () => {},
    'DELETE /servers/:serverId/devices/:entityId': (request) => {
      const { account, serverId, entityId } = request;
      account.saveDevice(serverId, entityId, null);
    },
    'PUT /servers/:serverId/devices/:entityId/value': (request) => {
      const { account, serverId, entityId, body } = request;
      const { session } = account.servers.get(serverId);
      return session.setSwitchValue(entityId, body.value);
    },
    'PUT /servers/:serverId/alarm-tests/:testId': () => {},
    'DELETE /servers/:serverId/alarm-tests/:testId': () => {},
    'PUT /push-route': ({ account }) =>
      setWebhookToken(account, account.webhookToken ?? randomUUID()),
    'POST /push-route/token': ({ account }) =>
      setWebhookToken(account, randomUUID()),
    'DELETE /push-route': ({ account }) => account.deleteWebhook(),
    'POST /push/:routeToken': ({ body: { serverName = '', ...fields } }) => {
      const gameServer = {
        gameServerId: null,
        ip: null,
        port: null,
        name: serverName,
      };
      backend.emitAlarm({ gameServer, ...fields });
    },
    'GET /forwarding': ({ account }) => ({
      forwarding: account.forwarding ?? null,
    }),
    'PUT /forwarding': ({ account, body }) =>
      setForwarding(account, {
        host: new URL(body.forwardingUrl).host,
        lastResult: null,
      }),
    'POST /forwarding/test': ({ account, receivedAt }) =>
      setForwarding(account, {
        ...account.forwarding,
        lastResult: {
          outcome: 'delivered',
          httpStatus: 200,
          attemptedAt: receivedAt,
          isTest: true,
          willRetry: false,
        },
      }),
    'DELETE /forwarding': ({ account }) => {
      setForwarding(account, null);
    },
    'POST /markers': () => {},
    'DELETE /markers/:markerId': () => {},
    'POST /alarms': () => {},
    'GET /squad': () => ({ squad: backend.squad }),
    'POST /squad': ({ body: { name, displayName } }) =>
      setSquad(buildSquad({ name, memberNames: [displayName] })),
    'POST /squad/members': ({ body: { displayName } }) =>
      setSquad(buildSquad({ memberNames: [displayName, 'Moss'] })),
    'DELETE /squad/members/:memberId': ({ memberId }) => {
      const members = backend.squad.members.filter(
        (member) => member.memberId !== memberId,
      );
      const isMember = members.some(({ isSelf }) => isSelf);
      setSquad(isMember ? { ...backend.squad, members } : null);
    },
    'PATCH /squad/members/me': ({ body: { displayName, ...changes } }) =>
      setSquad({
        ...backend.squad,
        ...changes,
        members: backend.squad.members.map((member) =>
          member.isSelf && displayName ? { ...member, displayName } : member,
        ),
      }),
    'PUT /squad/members/me/report': () => {},
    'GET /squad/status': () => backend.squadStatus,
    'POST /squad/invite-code': () =>
      setSquad({
        ...backend.squad,
        inviteCode: 'ZYXW9876TSRQ',
        inviteCodeExpiresAt: buildSquad().inviteCodeExpiresAt,
      }),
    'GET /squad/markers': ({ path }) => {
      const response = listSquadMarkers(backend.squadMarkers, path);
      backend.sentSquadMarkerCount += response.markers.length;
      return response;
    },
    'GET /squad/raids': () => ({ raids: backend.squadRaids }),
    'PATCH /squad/raids/:raidId/members/me': ({ raidId, body }) => {
      const { members } = backend.squadRaids.find(({ id }) => id === raidId);
      Object.assign(
        members.find(({ isSelf }) => isSelf),
        body,
      );
    },
    'POST /squad/raids/:raidId/members/:memberId/resend': () => {},
    'GET /squad/drill': () => ({ drill: backend.drill }),
    'POST /squad/drill': () => {},
    'PUT /squad/drills/:drillId/members/me': () => {},
    'POST /squad/responses': () => {},
    'POST /squad/raids/:raidId/resend': () => {},
  };
}
