import { isStaleAlarm } from '@breachbell/domain';
import { z } from 'zod';
import { decideAlert } from '../../services/alerts/decideAlert';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { AttributedAlarm } from '../../types/attributedAlarm';
import type { MessageOrigin } from '../../types/messages';
import type { AlertSettingsStore } from '../alarms/AlertSettingsStore';
import type { Scheduler } from '@breachbell/companion';

const MAX_DELIVERY_COUNT = 500;

const deliverySchema = z.object({
  serverId: z.string(),
  /** `game` is every origin that depends on the player's own Rust+ account. */
  sender: z.enum(['game', 'webhook', 'squad']),
  /** The device or title alarm, if the message identified one. */
  alarmId: z.string().nullable(),
  occurredAt: z.number(),
  /** The latest trip that arrived in time and with the alarm sound. */
  rangAt: z.number().nullable(),
});

export type Delivery = z.infer<typeof deliverySchema>;

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  alertSettings: AlertSettingsStore;
}

function getSender(origin: MessageOrigin): Delivery['sender'] {
  return origin === 'webhook' || origin === 'squad' ? origin : 'game';
}

/** The latest trip of each alarm from each sender, as evidence for readiness. */
export class DeliveryLog {
  private readonly record;
  private readonly drillRecord;

  constructor(private readonly dependencies: Dependencies) {
    this.record = dependencies.storage.openRecord(
      'deliveries',
      z.array(deliverySchema),
      [],
    );
    this.drillRecord = dependencies.storage.openRecord(
      'lastDrillAt',
      z.number().nullable(),
      null,
    );
  }

  get lastDrillAt(): number | null {
    return this.drillRecord.value;
  }

  getDeliveries(serverId: string, startTime: number): Delivery[] {
    return this.record.value.filter(
      (item) => item.serverId === serverId && item.occurredAt >= startTime,
    );
  }

  recordDelivery(alarm: AttributedAlarm): void {
    const { kind, server, source, origin, occurredAt } = alarm;
    // Neither shows that an alarm in the base is wired and can trip again.
    if (kind === 'death' || kind === 'destroyed') {
      return;
    }
    const sender = getSender(origin);
    const alarmId = source?.id ?? null;
    const rangAt = this.hasAlarmSound(alarm) ? occurredAt : null;
    this.record.update((deliveries) => {
      const previous = deliveries.find(
        (item) =>
          item.serverId === server.id &&
          item.sender === sender &&
          item.alarmId === alarmId,
      );
      const delivery = {
        serverId: server.id,
        sender,
        alarmId,
        occurredAt: Math.max(occurredAt, previous?.occurredAt ?? 0),
        rangAt: rangAt ?? previous?.rangAt ?? null,
      };
      const otherDeliveries = deliveries.filter((item) => item !== previous);
      return [...otherDeliveries, delivery].slice(-MAX_DELIVERY_COUNT);
    });
  }

  recordDrill(occurredAt: number): void {
    if (this.hasAlarmSound({ priority: 'high', occurredAt })) {
      this.drillRecord.set(occurredAt);
    }
  }

  private hasAlarmSound({
    priority,
    occurredAt,
  }: Pick<AttributedAlarm, 'priority' | 'occurredAt'>): boolean {
    const { scheduler, alertSettings } = this.dependencies;
    const currentTime = scheduler.getTime();
    const effects = decideAlert(
      { eventType: 'raid', priority, alarmsEnabled: true },
      alertSettings.settings,
      currentTime,
    );
    return (
      effects !== null &&
      effects.isLooping &&
      effects.sound &&
      !isStaleAlarm(occurredAt, currentTime)
    );
  }
}
