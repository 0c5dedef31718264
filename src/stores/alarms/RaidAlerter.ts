import { isStaleAlarm } from '@breachbell/domain';
import { RAID_RESPONSE_LABELS } from '../../services/alerts/raidResponseLabels';
import { isRaidAcknowledged } from '../../services/alerts/raidRules';
import { joinParts } from '../../utils/formatText';
import { formatShortTime } from '../../utils/formatTime';
import type { AlertStore } from './AlertStore';
import type { AppServices } from '../../services/platform/AppServices';
import type { HistoryEvent } from '../../types/historyEvent';
import type {
  AlertContent,
  NotificationActionId,
} from '../../types/notification';
import type { Raid } from '../../types/raid';
import type { KnownServer } from '../../types/server';
import type { UiStore } from '../session/UiStore';
import type { SquadStore } from '../squad/SquadStore';
import type { AlertPriority } from '@breachbell/domain';

const ACTION_LABELS = { ...RAID_RESPONSE_LABELS, silence: 'Silence' };

function createActions(...actionIds: NotificationActionId[]) {
  return actionIds.map((id) => ({ id, label: ACTION_LABELS[id] }));
}

const SQUAD_ACTIONS = createActions('confirmed', 'unavailable', 'falseAlarm');
const SOLO_ACTIONS = createActions('silence', 'confirmed', 'falseAlarm');

interface RaidAlarm {
  event: HistoryEvent;
  server: KnownServer;
  raid: Raid;
  priority: AlertPriority;
}

interface Dependencies {
  services: AppServices;
  alerts: AlertStore;
  squad: SquadStore;
  ui: UiStore;
}

/** Builds a raid's notifications. A looping alert also opens the Raid screen. */
export class RaidAlerter {
  constructor(private readonly dependencies: Dependencies) {}

  alertForAlarm(alarm: RaidAlarm): void {
    const { event, raid } = alarm;
    if (isStaleAlarm(event.occurredAt, event.receivedAt)) {
      this.alertForStaleAlarm(alarm);
    } else {
      this.showAlert(alarm, isRaidAcknowledged(raid, event.receivedAt));
    }
  }

  /** "Ring again" overrides a silenced raid, but not an answered one. */
  alertForResend(alarm: RaidAlarm): void {
    if (alarm.raid.answer === null) {
      this.showAlert(alarm, false, {
        body: `${alarm.event.senderName} is waiting for your answer`,
        subtitle: alarm.server.name,
      });
    }
  }

  private alertForStaleAlarm(alarm: RaidAlarm): void {
    const { event } = alarm;
    const time = formatShortTime(event.occurredAt, {
      currentTime: event.receivedAt,
      uses24HourClock: this.dependencies.services.system.uses24HourClock(),
    });
    this.showAlert({ ...alarm, priority: 'normal' }, false, {
      title: 'Missed raid',
      body: joinParts(time, event.title, event.message),
      actions: [],
    });
  }

  private showAlert(
    { event, server, raid, priority }: RaidAlarm,
    isAcknowledged: boolean,
    contentOverrides?: Partial<AlertContent>,
  ): void {
    const { alerts, squad, ui } = this.dependencies;
    const { senderName } = event;
    const content: AlertContent = {
      id: event.id,
      title: event.title,
      body: event.message,
      subtitle: joinParts(server.name, senderName && `from ${senderName}`),
      timestamp: event.occurredAt,
      target: { type: 'raid', raidId: raid.id },
      actions: squad.squad ? SQUAD_ACTIONS : SOLO_ACTIONS,
      ...contentOverrides,
    };
    const effects = alerts.showAlert(content, {
      eventType: 'raid',
      priority,
      alarmsEnabled: server.alarmsEnabled,
      isAcknowledged,
    });
    if (effects?.isLooping) {
      ui.setNavigationTarget(content.target);
    }
  }
}
