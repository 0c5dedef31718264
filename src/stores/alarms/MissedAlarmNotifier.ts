import { Timer } from '../../services/time/Timer';
import { MINUTE_MS, SECOND_MS } from '../../utils/durations';
import { joinParts } from '../../utils/formatText';
import { formatShortTime } from '../../utils/formatTime';
import type { AlertStore } from './AlertStore';
import type { AppServices } from '../../services/platform/AppServices';
import type { AlertContent } from '../../types/notification';

const MAX_SEPARATE_RAIDS = 3;
/** Stale alarms that arrive less than this far apart are one backlog. */
const BACKLOG_GAP_MS = MINUTE_MS;
/** Android drops the updates of a notification beyond about 5 per second. */
const SUMMARY_DELAY_MS = SECOND_MS;
const SUMMARY_ID = 'missed-raids';

interface Dependencies {
  services: Pick<AppServices, 'scheduler' | 'system'>;
  alerts: AlertStore;
}

interface Backlog {
  raids: AlertContent[];
  hasNormalAlarm: boolean;
  lastArrivalAt: number;
}

/** Reports a backlog of stale alarms with few notifications and one sound. */
export class MissedAlarmNotifier {
  private backlog: Backlog | null = null;
  private readonly summaryTimer;

  constructor(private readonly dependencies: Dependencies) {
    this.summaryTimer = new Timer(dependencies.services.scheduler);
  }

  stop(): void {
    this.summaryTimer.cancel();
  }

  /** `content` describes the first alarm of the raid. */
  notifyOfRaid(content: AlertContent, raidId: string): void {
    const backlog = this.extendBacklog();
    if (backlog.raids.length < MAX_SEPARATE_RAIDS) {
      this.showAlarm('Missed raid', backlog, {
        ...content,
        target: { type: 'raid', raidId },
      });
    } else {
      this.summaryTimer.start(SUMMARY_DELAY_MS, () =>
        this.showSummary(backlog.raids),
      );
    }
    backlog.raids.push(content);
  }

  /** Only the backlog's first "Notifies me" alarm has a notification. */
  notifyOfAlarm(content: AlertContent): void {
    const backlog = this.extendBacklog();
    if (!backlog.hasNormalAlarm) {
      this.showAlarm('Missed alarm', backlog, content);
      backlog.hasNormalAlarm = true;
    }
  }

  private extendBacklog(): Backlog {
    const currentTime = this.dependencies.services.scheduler.getTime();
    if (
      !this.backlog ||
      currentTime - this.backlog.lastArrivalAt >= BACKLOG_GAP_MS
    ) {
      this.backlog = { raids: [], hasNormalAlarm: false, lastArrivalAt: 0 };
    }
    this.backlog.lastArrivalAt = currentTime;
    return this.backlog;
  }

  private showAlarm(title: string, backlog: Backlog, content: AlertContent) {
    const isFirst = backlog.raids.length === 0 && !backlog.hasNormalAlarm;
    const time = this.formatTime(content.timestamp);
    this.dependencies.alerts.showAlarm(
      { ...content, title, body: joinParts(time, content.title, content.body) },
      isFirst ? 'audible' : 'silent',
    );
  }

  private showSummary(raids: readonly AlertContent[]): void {
    const { alerts } = this.dependencies;
    const timestamp = Math.max(...raids.map((raid) => raid.timestamp));
    alerts.cancelNotifications(
      raids.slice(0, MAX_SEPARATE_RAIDS).map(({ id }) => id),
    );
    alerts.showAlarm(
      {
        id: SUMMARY_ID,
        title: `${raids.length} missed raids`,
        body: `Latest: ${this.formatTime(timestamp)}. They are all in History.`,
        timestamp,
        target: { type: 'history' },
      },
      'silent',
    );
  }

  private formatTime(time: number): string {
    const { scheduler, system } = this.dependencies.services;
    return formatShortTime(time, {
      currentTime: scheduler.getTime(),
      uses24HourClock: system.uses24HourClock(),
    });
  }
}
