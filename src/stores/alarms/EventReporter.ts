import { isDeviceMuted } from '@breachbell/domain';
import { v4 as createUuid } from 'uuid';
import { isServerSilenced } from '../../services/alerts/snooze';
import { joinParts } from '../../utils/formatText';
import type { AlertStore } from './AlertStore';
import type { HistoryStore } from './HistoryStore';
import type { Device } from '../../types/device';
import type { HistoryEvent, EventType } from '../../types/historyEvent';
import type { ServerStore } from '../servers/ServerStore';
import type { Scheduler } from '@breachbell/companion';

interface EventDetails {
  type: Exclude<EventType, 'raid'>;
  serverId: string;
  device?: Device;
  title: string;
  message: string;
}

interface Dependencies {
  scheduler: Scheduler;
  servers: ServerStore;
  history: HistoryStore;
  alerts: AlertStore;
}

/** Creates the History events that are not raid alarms. */
export class EventReporter {
  constructor(private readonly dependencies: Dependencies) {}

  /** Stores an event that the player caused, without a notification. */
  recordEvent(details: EventDetails): void {
    this.dependencies.history.addEvent({
      ...this.createEvent(details),
      read: true,
    });
  }

  /** Stores an event and notifies of it. Returns the event's ID. */
  reportEvent(details: EventDetails): string {
    const { servers, history, alerts } = this.dependencies;
    const { serverId, device } = details;
    const server = servers.findKnownServer(serverId);
    const event = this.createEvent(details);
    const isMuted = device && isDeviceMuted(device, event.occurredAt);
    alerts.showAlert(
      {
        id: event.id,
        title: event.title,
        body: event.message,
        subtitle: joinParts(server?.name, device?.name),
        timestamp: event.occurredAt,
        target: { type: 'server', serverId },
      },
      {
        eventType: event.type,
        priority: isMuted ? 'muted' : 'normal',
        alarmsEnabled: !server || !isServerSilenced(server, event.occurredAt),
      },
    );
    history.addEvent(event);
    return event.id;
  }

  private createEvent({ device, ...details }: EventDetails): HistoryEvent {
    const currentTime = this.dependencies.scheduler.getTime();
    return {
      ...details,
      id: createUuid(),
      deviceId: device?.id ?? null,
      deviceName: device?.name ?? null,
      senderName: null,
      raidId: null,
      occurredAt: currentTime,
      receivedAt: currentTime,
      source: details.type === 'pairing' ? 'push' : 'live',
      read: false,
    };
  }
}
