import { MINUTE_MS, SECOND_MS } from '../../../../src/utils/durations';
import {
  buildAlarmMessage,
  buildLiveAlarmMessage,
} from '../../../../test/factories';

/** Covers the interval between a broadcast and its push, and the 3 s wait. */
export const TOLERANCE_MS = 3 * SECOND_MS;

/** A new connection has subscribed to every alarm after this time. */
const SUBSCRIPTION_MS = 5 * SECOND_MS;

const SETTINGS = {
  high: { muted: false, alertPriority: 'high' },
  normal: { muted: false, alertPriority: 'normal' },
  muted: { muted: true, alertPriority: 'high' },
};

/** Plays the game and the player, and records what really happened. */
export class AlarmModel {
  trips = [];
  /** The player's responses and uses of Silence. */
  responses = [];
  entityCount = 0;

  constructor(phone, { cooldownMs, hasSecondPushOrigin, alarmSpecs }) {
    Object.assign(this, { phone, cooldownMs, hasSecondPushOrigin });
    this.servers = phone.stores.servers.pairedServers.map((server, index) => {
      phone.setLive(server.id, true);
      const alarms = alarmSpecs[index].map((spec) =>
        this.buildAlarm(server, spec),
      );
      return { ...server, isLive: true, alarms };
    });
  }

  get time() {
    return this.phone.scheduler.getTime();
  }

  buildAlarm(server, { title, setting }) {
    const { devices } = this.phone.stores;
    this.entityCount += 1;
    const entityId = String(this.entityCount);
    const { id } = devices.addDevice({
      serverId: server.id,
      entityId,
      type: 'alarm',
      name: `Device ${entityId}`,
      pairedAt: this.time,
    });
    const changes = { availability: 'available', ...SETTINGS[setting] };
    devices.updateDeviceLocally(id, changes);
    return { id, entityId, title, setting, nextPushAt: 0, retitledAt: null };
  }

  /** Returns the trips of which a message may still be on its way. */
  getPendingTrips(server) {
    return this.trips.filter(
      (trip) => trip.server === server && this.time <= trip.settledAt,
    );
  }

  async advanceTime(durationMs) {
    await this.phone.scheduler.advanceTime(durationMs, async () => {
      for (const server of this.servers) {
        if (this.phone.isRingingFor(server.id)) {
          this.getPendingTrips(server)
            .filter(({ deliveredAt }) => deliveredAt <= this.time)
            .forEach((trip) => Object.assign(trip, { hasRung: true }));
        }
      }
    });
  }

  scheduleMessage(delayMs, message) {
    const { phone } = this;
    phone.scheduler.scheduleTimer(delayMs, () => phone.deliverMessage(message));
  }

  /** The push is sent `pushLagMs` after the trip, and is `pushDelayMs` late. */
  tripAlarm(server, alarm, { broadcastLagMs, pushLagMs, pushDelayMs }) {
    const { time } = this;
    const hasBroadcast = server.isLive;
    const hasPush = time >= alarm.nextPushAt;
    const delaysMs = [];
    if (hasBroadcast) {
      delaysMs.push(broadcastLagMs);
      this.scheduleMessage(
        broadcastLagMs,
        buildLiveAlarmMessage({
          gameServer: server,
          entityId: alarm.entityId,
          occurredAt: time + broadcastLagMs,
        }),
      );
    }
    if (hasPush) {
      alarm.nextPushAt = time + this.cooldownMs;
      const origins = ['companionHistory', 'webhook'];
      origins
        .slice(0, this.hasSecondPushOrigin ? 2 : 1)
        .forEach((origin, index) => {
          const delayMs = pushLagMs + pushDelayMs + index * 20 * SECOND_MS;
          delaysMs.push(delayMs);
          this.scheduleMessage(
            delayMs,
            buildAlarmMessage({
              origin,
              gameServer: server,
              title: alarm.title,
              occurredAt: time + pushLagMs,
            }),
          );
        });
    }
    if (delaysMs.length > 0) {
      this.trips.push({
        server,
        alarm,
        time,
        title: alarm.title,
        setting: alarm.setting,
        hasBroadcast,
        hasPush,
        deliveredAt: time + Math.min(...delaysMs),
        settledAt: time + Math.max(...delaysMs) + TOLERANCE_MS,
        hasRung: false,
        isInterrupted: false,
        isReconfigured: false,
      });
    }
  }

  retitleAlarm(_server, alarm, { title }) {
    if (title !== alarm.title) {
      Object.assign(alarm, {
        title,
        retitledAt: alarm.retitledAt ?? this.time,
      });
    }
  }

  configureAlarm(server, alarm, { setting }) {
    alarm.setting = setting;
    this.phone.stores.devices.updateDeviceLocally(alarm.id, SETTINGS[setting]);
    this.markPendingTrips(server, { isReconfigured: true }, alarm);
  }

  /** The alarm is destroyed, and a new one with its title is paired. */
  rebuildAlarm(server, alarm, { setting }) {
    const { devices } = this.phone.stores;
    devices.updateDeviceLocally(alarm.id, { availability: 'missing' });
    server.alarms[server.alarms.indexOf(alarm)] = this.buildAlarm(server, {
      title: alarm.title,
      setting,
    });
    this.markPendingTrips(server, { isReconfigured: true }, alarm);
  }

  async toggleOutage(server) {
    // A broadcast that was sent has arrived before the connection drops.
    await this.advanceTime(TOLERANCE_MS);
    server.isLive = !server.isLive;
    this.phone.setLive(server.id, server.isLive);
    this.markPendingTrips(server, { isInterrupted: true });
    await this.advanceTime(SUBSCRIPTION_MS);
  }

  async restartApp() {
    await this.phone.restartApp();
    for (const server of this.servers) {
      this.markPendingTrips(server, { isInterrupted: true });
    }
    await this.advanceTime(SUBSCRIPTION_MS);
  }

  respondToRaid(server, _alarm, { response }) {
    const { raids } = this.phone.stores;
    const raid = raids
      .getActiveRaids(this.time)
      .find(({ serverId }) => serverId === server.id);
    if (!raid) {
      return;
    }
    if (response === 'silence') {
      raids.silenceRaid(raid.id);
    } else {
      raids.respondToRaid(raid.id, response);
    }
    const earlierTrips = this.trips.filter((trip) => trip.server === server);
    this.responses.push({ server, response, time: this.time, earlierTrips });
  }

  markPendingTrips(server, flags, alarm) {
    this.getPendingTrips(server)
      .filter((trip) => !alarm || trip.alarm === alarm)
      .forEach((trip) => Object.assign(trip, flags));
  }

  async runStep({ action, serverIndex, alarmIndex, gapMs, ...parameters }) {
    const server = this.servers[serverIndex];
    const alarm = server.alarms[alarmIndex % server.alarms.length];
    await this[action](server, alarm, parameters);
    await this.advanceTime(gapMs);
    // Otherwise the sound of one trip would pass for that of every later one.
    this.phone.stores.playback.stopAllPlayback();
  }

  async runSteps(steps) {
    await this.advanceTime(SUBSCRIPTION_MS);
    for (const step of steps) {
      await this.runStep(step);
    }
    await this.advanceTime(3 * MINUTE_MS);
  }
}
