import { alertOutcomeSchema, isStaleAlarm } from '@breachbell/domain';
import {
  compareStructural,
  makeAutoObservable,
  observableRef,
  reaction,
} from 'mobx';
import { z } from 'zod';
import { getAlertOutcome } from './alertOutcome';
import { SquadTask } from './SquadTask';
import type { OutcomeSources } from './alertOutcome';
import type { SquadStore } from './SquadStore';
import type { BackendApi } from '../../services/api/BackendApi';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Alarm } from '../../types/messages';
import type { AlertContent } from '../../types/notification';
import type { Drill } from '../../types/squad';
import type { AlertStore } from '../alarms/AlertStore';
import type { PlaybackStore } from '../alarms/PlaybackStore';
import type { RaidStore } from '../alarms/RaidStore';
import type { UiStore } from '../session/UiStore';

const NOTIFICATION_ID = 'drill';

const receivedDrillSchema = z.object({
  id: z.string(),
  senderName: z.string().nullable(),
  occurredAt: z.number(),
  alertOutcome: alertOutcomeSchema,
  respondedAt: z.number().nullable(),
});

type ReceivedDrill = z.infer<typeof receivedDrillSchema>;

interface Dependencies extends OutcomeSources {
  storage: RecordStorage;
  api: BackendApi;
  backend: BackendSocket;
  ui: UiStore;
  alerts: AlertStore;
  playback: PlaybackStore;
  raids: RaidStore;
  squad: SquadStore;
}

/** A drill rings as a test alert, so it creates no raid and no History event. */
export class DrillStore {
  /** The squad's latest drill, with each member's result. */
  latestDrill: Drill | null = null;
  /** The last drill that reached this phone. */
  private readonly record;
  private readonly fetchTask;
  private readonly uploadTask;

  constructor(private readonly dependencies: Dependencies) {
    this.record = dependencies.storage.openRecord(
      'drill',
      receivedDrillSchema.nullable(),
      null,
    );
    this.uploadTask = new SquadTask(dependencies, () => this.uploadReport());
    this.fetchTask = new SquadTask(dependencies, () => this.fetchDrill());
    makeAutoObservable(this, { latestDrill: observableRef });
  }

  /** Returns the function that stops the store. */
  start(): () => void {
    this.fetchTask.start('members', 'drill');
    this.uploadTask.start();
    const disposers = [
      reaction(
        () => this.dependencies.squad.squad?.id,
        () => {
          this.stopRinging();
          this.record.set(null);
          this.setLatestDrill(null);
          void this.fetchTask.run();
        },
      ),
      reaction(
        () => this.report,
        (report) => {
          if (report) {
            this.updateDrill({ alertOutcome: report.alertOutcome });
            void this.uploadTask.run();
          }
        },
        { equals: compareStructural },
      ),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }

  get isRinging(): boolean {
    const { playback } = this.dependencies;
    return playback.testAlert?.id === NOTIFICATION_ID && playback.isPlaying;
  }

  /** Returns the drill that waits for this player's response, if any. */
  findUnansweredDrill(currentTime: number): ReceivedDrill | null {
    const drill = this.record.value;
    return drill &&
      drill.respondedAt === null &&
      !isStaleAlarm(drill.occurredAt, currentTime)
      ? drill
      : null;
  }

  async startDrill(): Promise<void> {
    await this.dependencies.api.startDrill();
    this.stopRinging();
    this.record.set(null);
    await this.fetchTask.run();
  }

  receiveDrill(
    id: string,
    { title, message, senderName, occurredAt }: Alarm,
  ): void {
    const { scheduler, alerts, playback, raids, phone, ui } = this.dependencies;
    const content: AlertContent = {
      id: NOTIFICATION_ID,
      title,
      body: message,
      timestamp: occurredAt,
      target: { type: 'drill' },
      actions: [{ id: 'confirmed', label: "I'm awake" }],
    };
    const alertOutcome = phone.areNotificationsOff ? 'hidden' : 'silent';
    this.record.set({
      id,
      senderName,
      occurredAt,
      alertOutcome,
      respondedAt: null,
    });
    if (raids.getActiveRaids(scheduler.getTime()).length > 0) {
      alerts.showAlarm(content, 'silent');
    } else {
      phone.refreshStatus();
      playback.showTestAlert(title, message, content);
      ui.setNavigationTarget(content.target);
    }
  }

  stopRinging(): void {
    const { alerts, playback } = this.dependencies;
    if (playback.testAlert?.id === NOTIFICATION_ID) {
      playback.closeTestAlert();
    } else {
      alerts.cancelNotifications([NOTIFICATION_ID]);
    }
  }

  respondToDrill(): void {
    this.stopRinging();
    this.updateDrill({ respondedAt: this.dependencies.scheduler.getTime() });
  }

  private get report() {
    const drill = this.record.value;
    return (
      drill && {
        id: drill.id,
        respondedAt: drill.respondedAt,
        alertOutcome: getAlertOutcome(this.dependencies, {
          isActive: this.isRinging,
          lastOutcome: drill.alertOutcome,
        }),
      }
    );
  }

  private updateDrill(changes: Partial<ReceivedDrill>): void {
    this.record.update((drill) => drill && { ...drill, ...changes });
  }

  private setLatestDrill(drill: Drill | null): void {
    const { clock } = this.dependencies.api;
    this.latestDrill = drill && {
      ...drill,
      startedAt: clock.convertToLocalTime(drill.startedAt),
      members: drill.members.map(({ respondedAt, ...member }) => ({
        ...member,
        respondedAt: respondedAt && clock.convertToLocalTime(respondedAt),
      })),
    };
  }

  private async fetchDrill(): Promise<void> {
    const { api, squad } = this.dependencies;
    this.setLatestDrill(squad.squad && (await api.getDrill()).drill);
  }

  private async uploadReport(): Promise<void> {
    const { api, scheduler } = this.dependencies;
    const drill = this.record.value;
    if (!drill || !this.report) {
      return;
    }
    const { id, alertOutcome, respondedAt } = this.report;
    await api.saveDrillReport(id, {
      alertOutcome,
      respondedAt: respondedAt && api.clock.convertToRemoteTime(respondedAt),
    });
    if (
      this.record.value === drill &&
      isStaleAlarm(drill.occurredAt, scheduler.getTime())
    ) {
      this.record.set(null);
    }
  }
}
