import { SECOND_MS } from '../../utils/durations';
import { HttpClient, HttpError } from '../http/HttpClient';
import type { ApiSchemas, ResponseBody } from './apiTypes';
import type { AppAccount, BackendSession } from '../../types/user';
import type { RemoteClock } from '../time/RemoteClock';
import type { Scheduler } from '@breachbell/companion';

/** The response contains the map image, which can be several megabytes. */
const MAP_TIMEOUT_MS = 45 * SECOND_MS;

export async function createSession(
  backendUrl: string,
  scheduler: Scheduler,
  signupKey?: string,
): Promise<AppAccount> {
  const { appAccountId, sessionToken } = await new HttpClient(
    backendUrl,
    scheduler,
  ).sendRequest<ResponseBody<'createSession'>>({
    method: 'POST',
    url: '/auth/session',
    data: { signupKey },
  });
  return { backendUrl, appAccountId, sessionToken };
}

export function getWebhookPath(token: string): string {
  return `/push/${token}`;
}

/** The backend's REST routes, for one account. */
export class BackendApi {
  readonly backendUrl: string;
  readonly clock: RemoteClock;
  private readonly http: HttpClient;

  constructor(
    { scheduler }: { scheduler: Scheduler },
    { backendUrl, sessionToken }: BackendSession,
    private readonly onTimeout?: () => void,
  ) {
    this.backendUrl = backendUrl;
    this.http = new HttpClient(backendUrl, scheduler, {
      Authorization: `Bearer ${sessionToken}`,
    });
    this.clock = this.http.clock;
  }

  getHealth(): Promise<ResponseBody<'getHealth'>> {
    return this.sendRequest('GET', '/health');
  }

  deleteAccount(): Promise<void> {
    return this.sendRequest('DELETE', '/account');
  }

  mergeAccount(
    targetSessionToken: string,
  ): Promise<ResponseBody<'mergeAccount'>> {
    return this.sendRequest('POST', '/account/merge', { targetSessionToken });
  }

  listServers(): Promise<ResponseBody<'listServers'>> {
    return this.sendRequest('GET', '/servers');
  }

  saveServer(serverId: string, server: ApiSchemas['ServerInput']) {
    return this.sendRequest('PUT', `/servers/${serverId}`, server);
  }

  deleteServer(serverId: string) {
    return this.sendRequest('DELETE', `/servers/${serverId}`);
  }

  saveCredentials(serverId: string, body: ApiSchemas['CredentialsInput']) {
    return this.sendRequest('PUT', `/servers/${serverId}/credentials`, body);
  }

  getMap(serverId: string): Promise<ResponseBody<'getMap'>> {
    return this.http.sendRequest({
      method: 'GET',
      url: `/servers/${serverId}/map`,
      timeout: MAP_TIMEOUT_MS,
    });
  }

  getTeam(serverId: string): Promise<ResponseBody<'getTeam'>> {
    return this.sendRequest('GET', `/servers/${serverId}/team`);
  }

  saveDevice(
    serverId: string,
    entityId: string,
    device: ApiSchemas['DeviceInput'],
  ) {
    const path = `/servers/${serverId}/devices/${entityId}`;
    return this.sendRequest('PUT', path, device);
  }

  saveTitleAlarm(alarmId: string, alarm: ApiSchemas['TitleAlarmInput']) {
    return this.sendRequest('PUT', `/title-alarms/${alarmId}`, alarm);
  }

  deleteTitleAlarm(alarmId: string) {
    return this.sendRequest('DELETE', `/title-alarms/${alarmId}`);
  }

  deleteDevice(serverId: string, entityId: string) {
    const path = `/servers/${serverId}/devices/${entityId}`;
    return this.sendRequest('DELETE', path);
  }

  setSwitchValue(serverId: string, entityId: string, value: boolean) {
    const path = `/servers/${serverId}/devices/${entityId}/value`;
    return this.sendRequest('PUT', path, { value });
  }

  saveAlarmTest(serverId: string, testId: string, alarmKeys: string[]) {
    const path = `/servers/${serverId}/alarm-tests/${testId}`;
    return this.sendRequest('PUT', path, { alarmKeys });
  }

  endAlarmTest(serverId: string, testId: string) {
    const path = `/servers/${serverId}/alarm-tests/${testId}`;
    return this.sendRequest('DELETE', path);
  }

  createWebhook(): Promise<ResponseBody<'createWebhook'>> {
    return this.sendRequest('PUT', '/push-route');
  }

  replaceWebhookToken(): Promise<ResponseBody<'replaceWebhookToken'>> {
    return this.sendRequest('POST', '/push-route/token');
  }

  deleteWebhook() {
    return this.sendRequest('DELETE', '/push-route');
  }

  postWebhook(token: string, message: ApiSchemas['WebhookMessage']) {
    return this.sendRequest('POST', getWebhookPath(token), message);
  }

  getForwarding(): Promise<ResponseBody<'getForwarding'>> {
    return this.sendRequest('GET', '/forwarding');
  }

  saveForwarding(
    forwardingUrl: string,
  ): Promise<ResponseBody<'saveForwarding'>> {
    return this.sendRequest('PUT', '/forwarding', { forwardingUrl });
  }

  testForwarding(): Promise<ResponseBody<'testForwarding'>> {
    return this.sendRequest('POST', '/forwarding/test');
  }

  deleteForwarding() {
    return this.sendRequest('DELETE', '/forwarding');
  }

  saveMarker(marker: ApiSchemas['MarkerInput']) {
    return this.sendRequest('POST', '/markers', marker);
  }

  deleteMarker(markerId: string) {
    return this.sendRequest('DELETE', `/markers/${markerId}`);
  }

  uploadAlarm(alarm: ApiSchemas['AlarmInput']) {
    return this.sendRequest('POST', '/alarms', alarm);
  }

  getSquad(): Promise<ResponseBody<'getSquad'>> {
    return this.sendRequest('GET', '/squad');
  }

  createSquad(
    squad: ApiSchemas['SquadInput'],
  ): Promise<ResponseBody<'createSquad'>> {
    return this.sendRequest('POST', '/squad', squad);
  }

  joinSquad(
    member: ApiSchemas['MemberInput'],
  ): Promise<ResponseBody<'joinSquad'>> {
    return this.sendRequest('POST', '/squad/members', member);
  }

  updateOwnMember(
    changes: ApiSchemas['MemberChanges'],
  ): Promise<ResponseBody<'updateOwnMember'>> {
    return this.sendRequest('PATCH', '/squad/members/me', changes);
  }

  getSquadStatus(): Promise<ResponseBody<'getSquadStatus'>> {
    return this.sendRequest('GET', '/squad/status');
  }

  savePhoneReport(report: ApiSchemas['PhoneReport']) {
    return this.sendRequest('PUT', '/squad/members/me/report', report);
  }

  removeMember(memberId: string) {
    return this.sendRequest('DELETE', `/squad/members/${memberId}`);
  }

  replaceInviteCode(): Promise<ResponseBody<'replaceInviteCode'>> {
    return this.sendRequest('POST', '/squad/invite-code');
  }

  listSquadMarkers(
    knownVersions: readonly string[],
  ): Promise<ResponseBody<'listSquadMarkers'>> {
    return this.sendRequest(
      'GET',
      `/squad/markers?versions=${knownVersions.join()}`,
    );
  }

  listRaids(): Promise<ResponseBody<'listRaids'>> {
    return this.sendRequest('GET', '/squad/raids');
  }

  saveRaidResponse(response: ApiSchemas['RaidResponseInput']) {
    return this.sendRequest('POST', '/squad/responses', response);
  }

  saveRaidReport(raidId: string, report: ApiSchemas['RaidReport']) {
    return this.sendRequest(
      'PATCH',
      `/squad/raids/${raidId}/members/me`,
      report,
    );
  }

  resendAlertToMember(raidId: string, memberId: string) {
    return this.sendRequest(
      'POST',
      `/squad/raids/${raidId}/members/${memberId}/resend`,
    );
  }

  getDrill(): Promise<ResponseBody<'getDrill'>> {
    return this.sendRequest('GET', '/squad/drill');
  }

  startDrill() {
    return this.sendRequest('POST', '/squad/drill');
  }

  saveDrillReport(drillId: string, report: ApiSchemas['DrillReport']) {
    return this.sendRequest(
      'PUT',
      `/squad/drills/${drillId}/members/me`,
      report,
    );
  }

  resendAlert(raidId: string) {
    return this.sendRequest('POST', `/squad/raids/${raidId}/resend`);
  }

  private async sendRequest<Body = void>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    url: string,
    data?: object,
  ): Promise<Body> {
    try {
      return await this.http.sendRequest<Body>({ method, url, data });
    } catch (error) {
      if (error instanceof HttpError && error.isTimeout) {
        this.onTimeout?.();
      }
      throw error;
    }
  }
}
