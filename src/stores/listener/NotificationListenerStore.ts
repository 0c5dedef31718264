import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import { z } from 'zod';
import { NotificationListenerChannel } from '../../services/push/NotificationListenerChannel';
import { Timer } from '../../services/time/Timer';
import { MINUTE_MS, SECOND_MS } from '../../utils/durations';
import { runDetached } from '../../utils/logError';
import { assignListenerServer } from './assignListenerServer';
import { getListenerStatus, LISTENER_PROBLEMS } from './getListenerStatus';
import type { ListenerStatus } from './getListenerStatus';
import type { AppServices } from '../../services/platform/AppServices';
import type { ListenerDiagnostics } from '../../services/platform/NotificationListener';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Alarm } from '../../types/messages';
import type { AlertStore } from '../alarms/AlertStore';
import type { ServerStore } from '../servers/ServerStore';
import type { PhoneStore } from '../session/PhoneStore';
import type { SquadStore } from '../squad/SquadStore';

/** Android sends no event when Rust+ is uninstalled. */
const CHECK_INTERVAL_MS = 15 * MINUTE_MS;
/** Android binds the service again by itself after an update or a crash. */
const REBIND_TIMEOUT_MS = 60 * SECOND_MS;
const NOTIFICATION_ID = 'listener-problem';

const progressSchema = z.object({
  hasListened: z.boolean(),
  isProblemReported: z.boolean(),
  lastAlarmAt: z.number().nullable(),
});

const INITIAL_PROGRESS: z.infer<typeof progressSchema> = {
  hasListened: false,
  isProblemReported: false,
  lastAlarmAt: null,
};

interface Dependencies {
  services: Pick<AppServices, 'notificationListener' | 'scheduler'>;
  storage: RecordStorage;
  phone: PhoneStore;
  alerts: AlertStore;
  servers: ServerStore;
  squad: SquadStore;
}

/** The state of "Rust+ app alerts". It notifies when they stop working. */
export class NotificationListenerStore {
  /** `null` where the app has no notification listener. */
  readonly channel;
  diagnostics: ListenerDiagnostics | null = null;
  private readonly progress;
  private readonly checkTimer;
  private readonly reportTimer;

  constructor(private readonly dependencies: Dependencies) {
    const { storage, services } = dependencies;
    const { notificationListener: listener, scheduler } = services;
    this.channel =
      listener &&
      new NotificationListenerChannel({ listener, scheduler, storage });
    this.progress = storage.openRecord(
      'listenerProgress',
      progressSchema,
      INITIAL_PROGRESS,
    );
    this.checkTimer = new Timer(scheduler);
    this.reportTimer = new Timer(scheduler);
    makeAutoObservable(this, { channel: false, diagnostics: observableRef });
  }

  get status(): ListenerStatus {
    return this.channel
      ? getListenerStatus({
          ...this.progress.value,
          diagnostics: this.diagnostics,
          isEnabled: this.channel.isEnabled,
        })
      : 'unavailable';
  }

  /** Whether an alarm that the Rust+ app shows now reaches Breachbell. */
  get isListening(): boolean {
    return this.status === 'awaitingAlarm' || this.status === 'working';
  }

  get lastAlarmAt(): number | null {
    return this.progress.value.lastAlarmAt;
  }

  /** Returns the function that stops it. */
  start(): () => void {
    const { services, phone } = this.dependencies;
    const disposers = [
      services.notificationListener?.onConnectionChange(() =>
        this.refreshDiagnostics(),
      ),
      reaction(
        () => phone.isForeground,
        () => this.refreshDiagnostics(),
        { fireImmediately: true },
      ),
      reaction(
        () => this.status,
        (status) => this.handleStatus(status),
        { fireImmediately: true },
      ),
    ];
    return () => {
      disposers.forEach((dispose) => dispose?.());
      this.checkTimer.cancel();
      this.reportTimer.cancel();
    };
  }

  enable(): void {
    this.channel?.enable();
    this.refreshDiagnostics();
  }

  disable(): void {
    this.channel?.disable();
  }

  /** Records that the route works. Returns `alarm` with its server. */
  acceptAlarm(alarm: Alarm): Alarm {
    const lastAlarmAt = Math.max(alarm.occurredAt, this.lastAlarmAt ?? 0);
    this.updateProgress({ lastAlarmAt });
    return assignListenerServer(this.dependencies, alarm);
  }

  refreshDiagnostics(): void {
    runDetached('readDiagnostics', this.readDiagnostics());
  }

  private async readDiagnostics(): Promise<void> {
    const { notificationListener } = this.dependencies.services;
    const diagnostics = (await notificationListener?.getDiagnostics()) ?? null;
    runInAction(() => {
      this.diagnostics = diagnostics;
    });
  }

  private handleStatus(status: ListenerStatus): void {
    this.reportTimer.cancel();
    if (status === 'off' || status === 'unavailable') {
      this.checkTimer.cancel();
      this.clearProblem({ hasListened: false });
      return;
    }
    this.scheduleCheck();
    if (this.isListening) {
      this.clearProblem({ hasListened: true });
    } else if (status === 'disconnected') {
      this.reportTimer.start(REBIND_TIMEOUT_MS, () => this.reportProblem());
    } else {
      this.reportProblem();
    }
  }

  private scheduleCheck(): void {
    this.checkTimer.start(CHECK_INTERVAL_MS, () => {
      // Enabling it again also asks Android to bind the service.
      this.enable();
      this.scheduleCheck();
    });
  }

  private reportProblem(): void {
    const { alerts, services } = this.dependencies;
    const { hasListened, isProblemReported } = this.progress.value;
    const body = LISTENER_PROBLEMS[this.status];
    if (body && hasListened && !isProblemReported) {
      this.updateProgress({ isProblemReported: true });
      alerts.showAlert(
        {
          id: NOTIFICATION_ID,
          title: 'Rust+ app alerts stopped',
          body,
          timestamp: services.scheduler.getTime(),
          target: { type: 'notificationListener' },
        },
        { eventType: 'connection', priority: 'normal', alarmsEnabled: true },
      );
    }
  }

  private clearProblem({ hasListened }: { hasListened: boolean }): void {
    const progress = this.progress.value;
    if (progress.isProblemReported) {
      this.dependencies.alerts.cancelNotifications([NOTIFICATION_ID]);
    }
    if (progress.isProblemReported || progress.hasListened !== hasListened) {
      this.updateProgress({ hasListened, isProblemReported: false });
    }
  }

  private updateProgress(changes: Partial<typeof INITIAL_PROGRESS>): void {
    this.progress.update((progress) => ({ ...progress, ...changes }));
  }
}
