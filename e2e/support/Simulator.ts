import { expect } from '@playwright/test';

export const BACKEND_HELD_SERVER = {
  holder: 'backend',
  key: 'ironwood',
  name: 'Ironwood EU Main',
  alarmKey: 'core-seismic',
  alarmTitle: 'Core seismic',
  secondAlarmKey: 'gate-sensor',
  switchKey: 'compound-lights',
  socketCounts: { directSocketCount: 1, companionSocketCount: 0 },
};

export const PHONE_HELD_SERVER = {
  holder: 'phone',
  key: 'saltflats',
  name: 'Saltflats 2x Duo',
  alarmKey: 'front-door',
  alarmTitle: 'Front door',
  secondAlarmKey: 'loot-room',
  switchKey: 'furnaces',
  socketCounts: { directSocketCount: 0, companionSocketCount: 1 },
};

export const GAME_SERVERS = [BACKEND_HELD_SERVER, PHONE_HELD_SERVER];

/** A client of the simulator's control API. */
export class Simulator {
  constructor(url) {
    this.url = url;
  }

  async sendControl(path, body = {}) {
    const response = await fetch(`${this.url}/control/${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    expect(response.status, await response.text()).toBe(204);
  }

  async readControl(path) {
    return (await fetch(`${this.url}/control/${path}`)).json();
  }

  async createResource(path, body) {
    const response = await fetch(`${this.url}/control/${path}`, {
      method: 'POST',
      body: JSON.stringify(body),
    });
    expect(response.status, path).toBe(200);
    return response.json();
  }

  /** Pairs without a notification, and returns what that would carry. */
  createPairing(server, deviceKey) {
    return this.createResource('pairings', {
      serverKey: server.key,
      deviceKey,
    });
  }

  /** Returns what the login page would hand to the app. */
  async signIn(playerName) {
    const { steamId } = await this.getAccount(playerName);
    const { token } = await this.createResource('account/sign-in', { steamId });
    return { platformId: steamId, companionToken: token };
  }

  controlServer(server, action, body) {
    return this.sendControl(`servers/${server.key}/${action}`, body);
  }

  controlDevice(server, deviceKey, action, body) {
    return this.controlServer(server, `devices/${deviceKey}/${action}`, body);
  }

  triggerAlarm(server, options) {
    return this.controlDevice(server, server.alarmKey, 'trigger', options);
  }

  /** The alarm reaches only live connections, and has its device's name. */
  triggerLiveAlarm(server, deviceKey = server.alarmKey) {
    return this.controlDevice(server, deviceKey, 'trigger', {
      omitHistory: true,
    });
  }

  /** The alarm reaches only the notification history. */
  sendPluginAlarm(server, title, options) {
    return this.controlServer(server, 'plugin-alarm', { title, ...options });
  }

  async getAccount(playerName) {
    const { accounts } = await this.readControl('state');
    return accounts.find(({ name }) => name === playerName);
  }

  async getServer(server) {
    const { servers } = await this.readControl('state');
    return servers.find(({ key }) => key === server.key);
  }

  async getDevice(server, deviceKey) {
    const { devices } = await this.getServer(server);
    return devices.find(({ key }) => key === deviceKey);
  }

  async getSubscriberCount(server, deviceKey) {
    return (await this.getDevice(server, deviceKey)).subscriberCount;
  }

  async expectAlarmSubscribers(server, expectedCount) {
    await expect
      .poll(() => this.getSubscriberCount(server, server.alarmKey))
      .toBe(expectedCount);
  }
}
