import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SimulatedGameServer } from './game/SimulatedGameServer';
import { LOOPBACK_ADDRESS } from './httpServer';
import {
  TEST_PLAYERS,
  type ServerDefinition,
  type TestPlayer,
} from './sampleData';
import { SampleDevice } from './SampleDevice';
import { scheduleAction } from './scheduleAction';
import type {
  CompanionAccount,
  Notification,
} from './companion/CompanionAccount';
import type { RequestLog } from './RequestLog';
import type { GameServer } from '@breachbell/companion';

// Constant, so that pairings stay valid after a simulator restart.
const INITIAL_PLAYER_TOKEN = -1_234_567_890;
// The game's total limit. Its limit of 5 per IP would count all of loopback.
const MAX_CONNECTIONS = 500;
const KILLER_STEAM_ID = '76561198000000789';

export interface SimulationSettings {
  /** Minimum time between one alarm's history entries. */
  alarmCooldownMs: number;
  /** If `false`, markers and the time of day move only on request. */
  followsRealTime: boolean;
}

/** A game server together with the notifications that it sends to players. */
export class SampleServer {
  readonly gameServer: SimulatedGameServer;
  readonly devices: SampleDevice[];
  readonly pairedAccounts = new Set<CompanionAccount>();
  private port: number | null = null;
  private cancelRestart = () => {};

  constructor(
    readonly definition: ServerDefinition,
    requestLog: RequestLog,
    { alarmCooldownMs, followsRealTime }: SimulationSettings,
  ) {
    this.gameServer = new SimulatedGameServer({
      world: { ...definition.world, followsRealTime },
      limits: { maxConnectionsPerIp: MAX_CONNECTIONS },
      onRequest: (request) =>
        requestLog.recordRequest({ ...request, serverKey: definition.key }),
    });
    TEST_PLAYERS.forEach(({ steamId }, index) =>
      this.playerTokens.set(steamId, INITIAL_PLAYER_TOKEN + index),
    );
    this.devices = definition.devices.map(
      (device) => new SampleDevice(device, this, alarmCooldownMs),
    );
  }

  get identity(): GameServer {
    return {
      gameServerId: this.definition.gameServerId,
      ip: this.port === null ? null : LOOPBACK_ADDRESS,
      port: this.port,
      name: this.definition.world.name,
    };
  }

  private get playerTokens(): Map<string, number> {
    return this.gameServer.world.playerTokens;
  }

  async listen(): Promise<void> {
    if (this.definition.hasAddress) {
      this.port = await this.gameServer.listen();
    }
  }

  pair(account: CompanionAccount): void {
    this.sendPairing(account, {
      title: this.identity.name,
      message: 'Tap to pair with this server.',
      data: { type: 'server' },
    });
  }

  /** The next pairing carries the new token. */
  replacePlayerToken({ player }: CompanionAccount): void {
    this.playerTokens.set(player.steamId, randomInt(-(2 ** 31), 2 ** 31));
    // An idle client would otherwise notice only at its next getInfo.
    this.gameServer.terminateSockets();
  }

  setDirectRouteBlocked(isBlocked: boolean): void {
    this.gameServer.isDirectRouteBlocked = isBlocked;
    if (isBlocked) {
      this.gameServer.terminateSockets('direct');
    }
  }

  stop(): void {
    this.cancelRestart();
    this.gameServer.stop();
  }

  restart(downtimeMs: number): void {
    this.stop();
    this.cancelRestart = scheduleAction(downtimeMs, () =>
      this.gameServer.start(),
    );
  }

  async wipe(): Promise<void> {
    this.stop();
    this.devices.forEach((device) => device.destroy());
    // `wipeTime` has a resolution of one second. The downtime separates it
    // from the pairings before and after the wipe.
    const wipeTime = Math.ceil((Date.now() + 1) / 1000) * 1000;
    this.gameServer.world.wipeTime = wipeTime;
    this.gameServer.world.replaceMap();
    await sleep(wipeTime + 1000 - Date.now());
    this.gameServer.start();
  }

  /** A login also notifies the teammates who have paired the server. */
  setMemberOnline({ steamId, name }: TestPlayer, isOnline: boolean): void {
    const { world } = this.gameServer;
    this.gameServer.updateTeamMember(steamId, { isOnline });
    for (const account of isOnline ? this.pairedAccounts : []) {
      const { player } = account;
      if (player.steamId !== steamId && world.findMember(player.steamId)) {
        this.sendNotification(account, {
          channel: 'team',
          sentAt: Date.now(),
          title: `${name} is now online`,
          message: this.identity.name,
          data: { type: 'login', targetId: steamId, targetName: name },
        });
      }
    }
  }

  /** Kills the account's player, and sends them the game's death notification. */
  killPlayer(
    account: CompanionAccount,
    { killerName, isOnline }: { killerName: string; isOnline: boolean },
  ): void {
    this.gameServer.updateTeamMember(account.player.steamId, {
      isAlive: false,
      isOnline,
    });
    this.sendNotification(account, {
      channel: 'player',
      sentAt: Date.now(),
      title: `You were killed by ${killerName}`,
      message: this.identity.name,
      data: {
        type: 'death',
        targetId: KILLER_STEAM_ID,
        targetName: killerName,
      },
    });
  }

  /** Pairs without a notification, and returns what that would carry. */
  registerPairing(account: CompanionAccount) {
    const platformId = account.player.steamId;
    this.pairedAccounts.add(account);
    const playerToken = this.playerTokens.get(platformId);
    return { gameServer: this.identity, platformId, playerToken };
  }

  sendPairing(
    account: CompanionAccount,
    pairing: Omit<Notification, 'channel' | 'sentAt'>,
  ): void {
    const { platformId, playerToken } = this.registerPairing(account);
    this.sendNotification(account, {
      ...pairing,
      channel: 'pairing',
      sentAt: Date.now(),
      data: {
        ...pairing.data,
        playerId: platformId,
        playerToken: String(playerToken),
      },
    });
  }

  sendNotification(
    account: CompanionAccount,
    notification: Notification,
  ): void {
    const { name, ip, port } = this.identity;
    account.addNotification({
      ...notification,
      data: {
        id: this.definition.gameServerId,
        name,
        desc: '',
        img: '',
        logo: '',
        url: '',
        ip: ip ?? '',
        port: String(port ?? 0),
        ...notification.data,
      },
    });
  }
}
