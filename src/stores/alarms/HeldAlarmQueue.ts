import { z } from 'zod';
import { COUNTERPART_DELAY_MS } from '../../services/alerts/alarmMatching';
import { alarmSchema } from '../../types/messages';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Alarm } from '../../types/messages';
import type { CancelTimer, Scheduler } from '@breachbell/companion';

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
}

/**
 * Holds pushes for at most 3 s. They are stored, because their source has been
 * told that they were processed.
 */
export class HeldAlarmQueue {
  private readonly record;
  private readonly timers = new Map<Alarm, CancelTimer>();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly onRelease: (alarm: Alarm) => void,
  ) {
    this.record = dependencies.storage.openRecord(
      'heldAlarms',
      z.array(alarmSchema),
      [],
    );
  }

  /** Releases what the last process held. Returns the function that stops. */
  start(): () => void {
    this.record.value.forEach((alarm) => this.releaseAlarm(alarm));
    return () => {
      this.timers.forEach((cancelTimer) => cancelTimer());
      this.timers.clear();
    };
  }

  holdAlarm(alarm: Alarm): void {
    const { scheduler } = this.dependencies;
    this.record.update((alarms) => [...alarms, alarm]);
    this.timers.set(
      alarm,
      scheduler.scheduleTimer(COUNTERPART_DELAY_MS, () =>
        this.releaseAlarm(alarm),
      ),
    );
  }

  releaseAlarms(isReady: (alarm: Alarm) => boolean): void {
    for (const alarm of [...this.timers.keys()]) {
      if (isReady(alarm)) {
        this.releaseAlarm(alarm);
      }
    }
  }

  private releaseAlarm(alarm: Alarm): void {
    this.timers.get(alarm)?.();
    this.timers.delete(alarm);
    this.record.update((alarms) => alarms.filter((other) => other !== alarm));
    this.onRelease(alarm);
  }
}
