import { reaction } from 'mobx';
import { RAID_RESPONSE_LABELS } from '../../services/alerts/raidResponseLabels';
import { joinParts } from '../../utils/formatText';
import { MissedAlarmNotifier } from './MissedAlarmNotifier';
import type { AlertStore } from './AlertStore';
import type { RaidAlert, RaidStore } from './RaidStore';
import type { RaidAlarm } from '../../services/alerts/raidRules';
import type { AppServices } from '../../services/platform/AppServices';
import type {
  AlertContent,
  NotificationActionId,
} from '../../types/notification';
import type { AlarmSummary, Raid } from '../../types/raid';
import type { ServerStore } from '../servers/ServerStore';
import type { UiStore } from '../session/UiStore';
import type { SquadStore } from '../squad/SquadStore';
import type { RaidAlertLevel } from '@breachbell/domain';

/** More than `AlertStore` keeps displayed. */
const MAX_UPDATABLE_ALARMS = 32;
const ACTION_LABELS = { ...RAID_RESPONSE_LABELS, silence: 'Silence' };

function createActions(...actionIds: NotificationActionId[]) {
  return actionIds.map((id) => ({ id, label: ACTION_LABELS[id] }));
}

const SQUAD_ACTIONS = createActions('confirmed', 'unavailable', 'falseAlarm');
const SOLO_ACTIONS = createActions('silence', 'confirmed', 'falseAlarm');

type NotifiedAlarm = Omit<RaidAlarm, 'alarmKey'>;

interface Dependencies {
  services: Pick<AppServices, 'scheduler' | 'system'>;
  servers: ServerStore;
  raids: RaidStore;
  alerts: AlertStore;
  squad: SquadStore;
  ui: UiStore;
}

function getLastAlarm(raid: Raid): NotifiedAlarm {
  const { serverId, lastAlarmAt, lastAlarm } = raid;
  return { serverId, occurredAt: lastAlarmAt, summary: lastAlarm };
}

export function describeResend(senderName: string | null): string {
  return `${senderName} is waiting for your answer`;
}

/** Builds the notifications of alarms, and opens the raid that rings. */
export class RaidAlerter {
  private notifiedAlarms: NotifiedAlarm[] = [];
  private readonly missedAlarms;

  constructor(private readonly dependencies: Dependencies) {
    this.missedAlarms = new MissedAlarmNotifier(dependencies);
  }

  /** Returns the function that stops the alerter. */
  start(): () => void {
    const { raids, ui } = this.dependencies;
    // These raids were ringing when the last process ended.
    for (const raid of raids.ringingRaids) {
      this.showRaidAlert(getLastAlarm(raid), raid, 'ringing');
    }
    const disposeReaction = reaction(
      () => raids.ringingRaids[0]?.id,
      (raidId) => raidId && ui.setNavigationTarget({ type: 'raid', raidId }),
      { fireImmediately: true },
    );
    return () => {
      disposeReaction();
      this.missedAlarms.stop();
    };
  }

  alertForAlarm(alarm: RaidAlarm, { raid, level }: RaidAlert): void {
    if (level !== 'missed') {
      this.showRaidAlert(alarm, raid, level);
    } else if (raid.alarmCount === 1) {
      this.missedAlarms.notifyOfRaid(this.createContent(alarm), raid.id);
    }
  }

  alertForResend(raid: Raid, senderName: string | null): void {
    const alarm = getLastAlarm(raid);
    const message = describeResend(senderName);
    const summary = { ...alarm.summary, senderName: null, message };
    this.showRaidAlert({ ...alarm, summary }, raid, 'ringing');
  }

  /** Shows the ordinary notification of a "Notifies me" alarm. */
  notifyOfAlarm(alarm: RaidAlarm, { isStale }: { isStale: boolean }): void {
    const content = this.createContent(alarm);
    if (isStale) {
      this.missedAlarms.notifyOfAlarm(content);
    } else {
      this.rememberAlarm(alarm);
      this.dependencies.alerts.showAlarm(content, 'audible');
    }
  }

  updateAlert(eventId: string, changes: Partial<AlarmSummary>): void {
    const oldAlarm = this.notifiedAlarms.find(
      ({ summary }) => summary.eventId === eventId,
    );
    if (oldAlarm) {
      const summary = { ...oldAlarm.summary, ...changes };
      const alarm = { ...oldAlarm, summary };
      this.rememberAlarm(alarm);
      this.dependencies.alerts.updateText(this.createContent(alarm));
    }
  }

  private showRaidAlert(
    alarm: NotifiedAlarm,
    raid: Raid,
    level: RaidAlertLevel,
  ): void {
    const { alerts, squad } = this.dependencies;
    this.rememberAlarm(alarm);
    alerts.showAlarm(
      {
        ...this.createContent(alarm),
        target: { type: 'raid', raidId: raid.id },
        actions: squad.squad ? SQUAD_ACTIONS : SOLO_ACTIONS,
      },
      level,
    );
  }

  private createContent(alarm: NotifiedAlarm): AlertContent {
    const { eventId, deviceName, senderName, title, message } = alarm.summary;
    const server = this.dependencies.servers.findKnownServer(alarm.serverId);
    return {
      id: eventId,
      title,
      body: message,
      subtitle: joinParts(
        deviceName !== title && deviceName,
        server?.name,
        senderName && `from ${senderName}`,
      ),
      timestamp: alarm.occurredAt,
      target: { type: 'history' },
    };
  }

  private rememberAlarm(alarm: NotifiedAlarm): void {
    this.notifiedAlarms = [alarm, ...this.notifiedAlarms].slice(
      0,
      MAX_UPDATABLE_ALARMS,
    );
  }
}
