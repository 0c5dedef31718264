import { expect } from '@playwright/test';
import { ServerProcess } from './ServerProcess';

export const BACKEND_HELD_SERVER = {
  holder: 'backend',
  key: 'ironwood',
  name: 'Ironwood EU Main',
  alarmKey: 'core-seismic',
};

export const PHONE_HELD_SERVER = {
  holder: 'phone',
  key: 'saltflats',
  name: 'Saltflats 2x Duo',
  alarmKey: 'front-door',
};

export const GAME_SERVERS = [BACKEND_HELD_SERVER, PHONE_HELD_SERVER];

export class Simulator extends ServerProcess {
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

  controlServer(server, action, body) {
    return this.sendControl(`servers/${server.key}/${action}`, body);
  }

  controlDevice(server, deviceKey, action, body) {
    return this.controlServer(server, `devices/${deviceKey}/${action}`, body);
  }

  triggerAlarm(server, options) {
    return this.controlDevice(server, server.alarmKey, 'trigger', options);
  }

  async getDevice(server, deviceKey) {
    const { servers } = await this.readControl('state');
    const { devices } = servers.find(({ key }) => key === server.key);
    return devices.find(({ key }) => key === deviceKey);
  }

  async getSubscriberCount(server, deviceKey) {
    return (await this.getDevice(server, deviceKey)).subscriberCount;
  }
}
