import { randomUUID } from 'node:crypto';
import { getGameServerKey, raidResponseSchema } from '@breachbell/domain';
import { z } from 'zod';
import { idSchema } from '../../../src/schemas';
import { ISLAND } from '../game/maps';
import { scheduleAction } from '../scheduleAction';
import type { BackendClient } from './BackendClient';
import type { AlarmPayload } from '../../../src/events/schemas';
import type { MarkerInput } from '../../../src/markers/schemas';
import type { AlarmInput, RaidResponseInput } from '../../../src/raids/schemas';
import type { ServerInput } from '../../../src/servers/schemas';
import type { PhoneReport } from '../../../src/squads/phoneReport';
import type { SampleServer } from '../SampleServer';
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
    } satisfies MarkerInput);
  }

  private handleAlarm({ eventId, gameServer, occurredAt }: AlarmPayload): void {
    this.socket?.emit('event:ack', { eventId });
    this.receivedEventIds.add(eventId);
    const gameServerKey = getGameServerKey(gameServer);
    if (gameServerKey) {
      this.scheduleResponse(gameServerKey, occurredAt);
    }
  }

  private scheduleResponse(
    gameServerKey: string,
    alarmOccurredAt: number,
  ): void {
    scheduleAction(this.settings.responseDelayMs, () => {
      const { response } = this.settings;
      if (response === 'none' || !this.socket) {
        return;
      }
      this.client
        .sendRequest('POST', '/squad/responses', {
          gameServerKey,
          alarmOccurredAt,
          response,
          respondedAt: Date.now(),
        } satisfies RaidResponseInput)
        .catch((error) =>
          console.error(`Raid response of ${this.name} failed: ${error}`),
        );
    });
  }
}
