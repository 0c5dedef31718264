import { makeAutoObservable } from 'mobx';
import { z } from 'zod';
import { Timer } from '../../services/time/Timer';
import { alarmSchema } from '../../types/messages';
import { SECOND_MS } from '../../utils/durations';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Alarm } from '../../types/messages';
import type { Scheduler } from '@breachbell/companion';

const CONFIRMATION_TIMEOUT_MS = 30 * SECOND_MS;

export interface TripDecision {
  isTestTrip: boolean;
}

type ReleaseListener = (alarm: Alarm, decision: TripDecision) => void;

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
}

/**
 * Holds the trips that can be either the player's test or a raid. They become
 * real alarms unless the player confirms them by `deadline`.
 */
export class HeldTripStore {
  /** Set by the first held trip, so that further trips cannot delay a raid. */
  deadline: number | null = null;
  /** Stored, because their source has been told that they were processed. */
  private readonly record;
  private readonly timer;
  private onRelease: ReleaseListener | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const { storage, scheduler } = dependencies;
    this.record = storage.openRecord('heldTestTrips', z.array(alarmSchema), []);
    this.timer = new Timer(scheduler);
    makeAutoObservable<this, 'onRelease'>(this, { onRelease: false });
  }

  /** Releases what the last process held. Returns the function that stops. */
  start(onRelease: ReleaseListener): () => void {
    this.onRelease = onRelease;
    this.releaseTrips({ isTestTrip: false });
    return () => {
      this.onRelease = null;
      this.timer.cancel();
    };
  }

  /** One title per trip, although a second origin can have repeated it. */
  get titles(): string[] {
    const alarms = this.record.value;
    return [...new Set(alarms.map(({ title }) => title))].flatMap((title) => {
      const origins = alarms
        .filter((alarm) => alarm.title === title)
        .map(({ origin }) => origin);
      const tripCounts = origins.map(
        (origin) => origins.filter((other) => other === origin).length,
      );
      return Array<string>(Math.max(...tripCounts)).fill(title);
    });
  }

  holdTrip(alarm: Alarm, testEndsAt: number): void {
    this.record.update((alarms) => [...alarms, alarmSchema.parse(alarm)]);
    if (this.deadline === null) {
      const currentTime = this.dependencies.scheduler.getTime();
      this.deadline = Math.min(
        currentTime + CONFIRMATION_TIMEOUT_MS,
        testEndsAt,
      );
      this.timer.start(this.deadline - currentTime, () =>
        this.releaseTrips({ isTestTrip: false }),
      );
    }
  }

  releaseTrips(decision: TripDecision): void {
    const { onRelease } = this;
    const alarms = this.record.value;
    if (onRelease && alarms.length > 0) {
      this.timer.cancel();
      this.deadline = null;
      this.record.set([]);
      alarms.forEach((alarm) => onRelease(alarm, decision));
    }
  }
}
