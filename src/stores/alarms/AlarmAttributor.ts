import {
  findAlarmSources,
  getAlarmPriority,
  getAlarmKey,
} from '@breachbell/domain';
import { reaction } from 'mobx';
import {
  isServerSilenced,
  isServerSnoozed,
} from '../../services/alerts/snooze';
import { getNameForAlarmTitle } from '../../services/devices/deviceRules';
import { isDevice } from '../../types/device';
import { getOnlyItem, removeById } from '../../utils/collections';
import { SECOND_MS } from '../../utils/durations';
import type {
  LogEntry,
  PushContext,
} from '../../services/alerts/alarmMatching';
import type { AttributedAlarm } from '../../types/attributedAlarm';
import type { AlarmSource, Device } from '../../types/device';
import type { Alarm } from '../../types/messages';
import type { KnownServer } from '../../types/server';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { DeviceStore } from '../devices/DeviceStore';
import type { TitleAlarmStore } from '../devices/TitleAlarmStore';
import type { DeliveryLog } from '../readiness/DeliveryLog';
import type { ServerStore } from '../servers/ServerStore';
import type { SquadStatusStore } from '../squad/SquadStatusStore';
import type { Scheduler } from '@breachbell/companion';

/** A connection subscribes to its alarms within this time of becoming live. */
const SUBSCRIPTION_DELAY_MS = 5 * SECOND_MS;

type AlarmIdentity = Pick<Alarm, 'kind' | 'entityId' | 'title' | 'occurredAt'>;

interface Dependencies {
  scheduler: Scheduler;
  servers: ServerStore;
  devices: DeviceStore;
  titleAlarms: TitleAlarmStore;
  connections: ConnectionStore;
  squadStatus: SquadStatusStore;
  deliveries: DeliveryLog;
}

/** A teammate's device is listed under their name for it, as it broadcasts. */
function getListedTitle({ deviceName, title }: Alarm): string {
  return deviceName ?? title;
}

/** Decides which alarm a message came from, and so its priority. */
export class AlarmAttributor {
  private liveSinceByServerId = new Map<string, number>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the function that stops following the connections. */
  start(): () => void {
    const { connections, scheduler } = this.dependencies;
    return reaction(
      () => connections.liveServers,
      (servers) => {
        this.liveSinceByServerId = new Map(
          servers.map(({ id }) => [
            id,
            this.liveSinceByServerId.get(id) ?? scheduler.getTime(),
          ]),
        );
      },
      { fireImmediately: true },
    );
  }

  attributeAlarm(alarm: Alarm, isBacklog = false): AttributedAlarm {
    const { servers } = this.dependencies;
    const { origin, title, occurredAt } = alarm;
    const server = servers.resolveAlarmServer(alarm.gameServer);
    // A teammate's push may come from a device that is not paired here.
    const sources = this.findSources(server.id, {
      ...alarm,
      title: getListedTitle(alarm),
    }).filter(
      ({ alarmTitle }) =>
        origin !== 'squad' || alarm.entityId !== null || alarmTitle === title,
    );
    const onlySource = getOnlyItem(sources);
    const isGuess =
      alarm.kind === 'smartAlarm' &&
      alarm.entityId === null &&
      onlySource?.alarmTitle !== title;
    const source = isGuess ? undefined : onlySource;
    const entityId =
      source && isDevice(source) ? source.entityId : alarm.entityId;
    const priority = isBacklog
      ? 'muted'
      : getAlarmPriority(sources, occurredAt);
    const isSilenced = this.isSilenced(server, alarm);
    return {
      ...alarm,
      server,
      sources,
      source,
      alarmKey: getAlarmKey({ ...alarm, entityId }),
      priority: isSilenced ? 'muted' : priority,
      isServerSilenced: isSilenced,
      isShareable: priority === 'high',
      isBacklog,
    };
  }

  getPushContext(push: LogEntry, broadcast: LogEntry): PushContext {
    const { serverId, title, occurredAt } = push;
    // A push that arrives before its broadcast lists its own title.
    const otherSources = this.findSources(serverId, push).filter((source) =>
      isDevice(source)
        ? source.entityId !== broadcast.entityId
        : source.firstAlarmAt !== occurredAt,
    );
    return {
      wasLive: this.wasLive(serverId, occurredAt),
      hasOtherDevice: otherSources.some(isDevice),
      isTitleTaken: otherSources.some(({ alarmTitle }) => alarmTitle === title),
    };
  }

  /** Returns the paired alarms whose broadcast can arrive now. */
  getLiveAlarms(serverId: string): Device[] {
    return this.liveSinceByServerId.has(serverId)
      ? this.getExistingAlarms(serverId)
      : [];
  }

  /** Returns the alarm with its source, and lists one that has no device. */
  listSource(alarm: AttributedAlarm): AttributedAlarm {
    const { server, source, sources, occurredAt } = alarm;
    if (sources.length > 0 && (!source || isDevice(source))) {
      return alarm;
    }
    const { titleAlarms } = this.dependencies;
    const title = getListedTitle(alarm);
    return {
      ...alarm,
      source: titleAlarms.recordTrip(server.id, title, occurredAt),
    };
  }

  /** Records the time of a trip. The alert does not depend on it. */
  recordTrip(alarm: AttributedAlarm): void {
    const { servers, devices, deliveries } = this.dependencies;
    const { server, source, occurredAt } = alarm;
    servers.recordAlarmTime(server, occurredAt);
    if (source && isDevice(source) && occurredAt > (source.lastAlarmAt ?? 0)) {
      devices.updateDeviceLocally(source.id, { lastAlarmAt: occurredAt });
    }
    deliveries.recordDelivery(alarm);
  }

  /** Undoes `listSource` for a push that a broadcast has now explained. */
  forgetTitleOfPush({ serverId, title, occurredAt }: LogEntry): void {
    const { titleAlarms } = this.dependencies;
    const titleAlarm = titleAlarms.findByTitle(serverId, title);
    if (titleAlarm?.firstAlarmAt === occurredAt) {
      titleAlarms.removeUnchangedAlarm(titleAlarm);
    }
  }

  updateAlarmTitle(
    serverId: string,
    entityId: string | null,
    alarmTitle: string | null,
  ): void {
    const { devices, titleAlarms } = this.dependencies;
    const device = devices.findSubscribedDevice(serverId, entityId);
    if (!device || device.alarmTitle === alarmTitle) {
      return;
    }
    const otherDevices = removeById(
      devices.getActiveDevices(serverId),
      device.id,
    );
    const name =
      alarmTitle === null
        ? device.name
        : getNameForAlarmTitle(device, alarmTitle, otherDevices);
    devices.updateAndUploadDevice(device.id, { alarmTitle, name });
    // The device's own pushes listed this title while there was no connection.
    const titleAlarm = titleAlarms.findByTitle(serverId, alarmTitle);
    if (titleAlarm) {
      titleAlarms.removeUnchangedAlarm(titleAlarm);
    }
  }

  // The player's own copy of a squad's alarm can arrive first, and the squad's
  // is then dropped as a duplicate. So the origin alone cannot decide.
  private isSilenced(
    server: KnownServer,
    { origin, occurredAt }: Alarm,
  ): boolean {
    const ringsForSquad =
      server.isDismissed &&
      (origin === 'squad' ||
        this.dependencies.squadStatus.findTeammateSource(server) !== undefined);
    return ringsForSquad
      ? isServerSnoozed(server, occurredAt)
      : isServerSilenced(server, occurredAt);
  }

  private findSources(serverId: string, alarm: AlarmIdentity): AlarmSource[] {
    const { devices, titleAlarms } = this.dependencies;
    const candidates =
      alarm.entityId === null
        ? this.getExistingAlarms(serverId).filter((device) =>
            this.couldSendWithoutBroadcast(device, alarm),
          )
        : devices.getSubscribedDevices(serverId);
    return findAlarmSources(alarm, candidates, titleAlarms.getAlarms(serverId));
  }

  private couldSendWithoutBroadcast(device: Device, push: AlarmIdentity) {
    const wouldHaveBroadcast =
      push.kind === 'smartAlarm' &&
      device.availability === 'available' &&
      this.wasLive(device.serverId, push.occurredAt);
    // An untitled removed alarm would otherwise silence every unknown title.
    const isExcluded = device.isRemoved && device.alarmTitle !== push.title;
    return !wouldHaveBroadcast && !isExcluded;
  }

  private getExistingAlarms(serverId: string): Device[] {
    return this.dependencies.devices
      .getSubscribedDevices(serverId)
      .filter(
        ({ type, availability }) =>
          type === 'alarm' && availability !== 'missing',
      );
  }

  private wasLive(serverId: string, time: number): boolean {
    const liveSince = this.liveSinceByServerId.get(serverId) ?? Infinity;
    return time >= liveSince + SUBSCRIPTION_DELAY_MS;
  }
}
