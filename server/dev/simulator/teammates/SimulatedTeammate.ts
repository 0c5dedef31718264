import { randomUUID } from 'node:crypto';
import { getRaidServerKey, raidResponseSchema } from '@breachbell/domain';
import { z } from 'zod';
import { idSchema } from '../../../src/schemas';
import { ISLAND } from '../game/maps';
import { scheduleAction } from '../scheduleAction';
import type { BackendClient } from './BackendClient';
import type { DrillReport } from '../../../src/drills/schemas';
import type { AlarmPayload } from '../../../src/events/schemas';
import type { MarkerInput } from '../../../src/markers/schemas';
import type {
  AlarmInput,
  RaidReport,
  RaidResponseInput,
} from '../../../src/raids/schemas';
import type { ServerInput } from '../../../src/servers/schemas';
import type { PhoneReport } from '../../../src/squads/phoneReport';
import type { SampleServer } from '../SampleServer';
import type { RaidResponse } from '@breachbell/domain';
import type { Socket } from 'socket.io-client';

const DEFAULT_MARKER_POSITION = { x: 1_500, y: 2_150 };

export const teammateResponseSchema = z.enum([
  ...raidResponseSchema.options,
  'none',
]);

export interface TeammateSettings {
  response: z.infer<typeof teammateResponseSchema>;
  responseDelayMs: number;
}

/** A squad member's phone. Its server IDs are the game servers' UUIDs. */
export class SimulatedTeammate {
  /** The backend repeats an event until it is acknowledged. */
  readonly receivedEventIds = new Set<string>();
  private socket: Socket | null = null;

  constructor(
    readonly name: string,
    readonly settings: TeammateSettings,
    private readonly client: BackendClient,
  ) {}

  async joinSquad(inviteCode: string, servers: SampleServer[]): Promise<void> {
    const { client } = this;
    await client.createAccount();
    this.socket = client
      .openSocket()
      .on('alarm', (alarm: AlarmPayload) => this.handleAlarm(alarm));
    await client.sendRequest('PUT', '/push-route');
    for (const { identity } of servers) {
      await client.sendRequest('PUT', `/servers/${identity.gameServerId}`, {
        ...identity,
        mapSize: ISLAND.mapSize,
        alarmsEnabled: true,
        isShared: true,
      } satisfies ServerInput);
    }
    await client.sendRequest('POST', '/squad/members', {
      inviteCode,
      displayName: this.name,
    });
    await client.sendRequest('PUT', '/squad/members/me/report', {
      readinessCode: 'ready',
      servers: servers.map(({ identity }) => ({
        serverId: idSchema.parse(identity.gameServerId),
        isWatching: true,
        wipeTime: null,
        missingEntityIds: [],
        titleAlarmCount: 1,
      })),
    } satisfies PhoneReport);
  }

  async deleteAccount(): Promise<void> {
    this.socket?.close();
    this.socket = null;
    await this.client.sendRequest('DELETE', '/account');
  }

  async raiseAlarm(
    serverId: string,
    text: Pick<AlarmInput, 'title' | 'message'>,
  ): Promise<void> {
    const occurredAt = Date.now();
    await this.client.sendRequest('POST', '/alarms', {
      ...text,
      id: randomUUID(),
      serverId,
      kind: 'smartAlarm',
      entityId: null,
      occurredAt,
    } satisfies AlarmInput);
    this.scheduleResponse(serverId, occurredAt);
  }

  async shareMarker(
    serverId: string,
    marker: { label: string; x?: number; y?: number },
  ): Promise<void> {
    const createdAt = Date.now();
    await this.client.sendRequest('POST', '/markers', {
      id: randomUUID(),
      serverId,
      x: marker.x ?? DEFAULT_MARKER_POSITION.x,
      y: marker.y ?? DEFAULT_MARKER_POSITION.y,
      label: marker.label,
      colour: 6,
      icon: 3,
      note: 'Two of them, with rifles',
      isShared: true,
      createdAt,
      updatedAt: createdAt,
      wipeTime: null,
    } satisfies MarkerInput);
  }

  private handleAlarm(alarm: AlarmPayload): void {
    const { eventId, gameServer, occurredAt, raidId, isTest } = alarm;
    this.socket?.emit('event:ack', { eventId });
    this.receivedEventIds.add(eventId);
    if (isTest) {
      this.handleDrill(`/squad/drills/${raidId}/members/me`);
    } else {
      this.sendDetached('PATCH', `/squad/raids/${raidId}/members/me`, {
        alertOutcome: 'ringing',
      } satisfies RaidReport);
      this.scheduleResponse(getRaidServerKey(gameServer), occurredAt);
    }
  }

  private handleDrill(reportPath: string): void {
    const sendReport = (report: DrillReport) =>
      this.sendDetached('PUT', reportPath, report);
    // A concurrent report without `respondedAt` could overwrite the response.
    void sendReport({ alertOutcome: 'ringing', respondedAt: null }).then(() =>
      this.runAfterResponseDelay(() =>
        sendReport({ alertOutcome: 'rang', respondedAt: Date.now() }),
      ),
    );
  }

  private scheduleResponse(
    gameServerKey: string,
    alarmOccurredAt: number,
  ): void {
    this.runAfterResponseDelay((response) =>
      this.sendDetached('POST', '/squad/responses', {
        gameServerKey,
        alarmOccurredAt,
        response,
        respondedAt: Date.now(),
      } satisfies RaidResponseInput),
    );
  }

  private runAfterResponseDelay(
    respond: (response: RaidResponse) => void,
  ): void {
    scheduleAction(this.settings.responseDelayMs, () => {
      const { response } = this.settings;
      if (response !== 'none' && this.socket) {
        respond(response);
      }
    });
  }

  /** Logs a failure instead of rejecting. */
  private async sendDetached(
    method: string,
    path: string,
    body: object,
  ): Promise<void> {
    try {
      await this.client.sendRequest(method, path, body);
    } catch (error) {
      console.error(`${method} ${path} of ${this.name} failed: ${error}`);
    }
  }
}
