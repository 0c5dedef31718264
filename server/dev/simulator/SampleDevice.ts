import { z } from 'zod';
import { scheduleAction } from './scheduleAction';
import type { CompanionAccount } from './companion/CompanionAccount';
import type { SimulatedDevice } from './game/GameWorld';
import type { DeviceDefinition } from './sampleData';
import type { SampleServer } from './SampleServer';

export const HOUR_MS = 3_600_000;

// Larger than the range of the sample entity IDs, so that IDs never collide.
const REBUILD_ENTITY_ID_STEP = 100;

// A pairing never carries the name that the player gave a device.
const PAIRING_FIELDS = {
  switch: { entityType: '1', entityName: 'Smart Switch' },
  alarm: { entityType: '2', entityName: 'Smart Alarm' },
  storage: { entityType: '3', entityName: 'Storage Monitor' },
};

export const durationSchema = z
  .int()
  .min(0)
  .max(7 * 24 * HOUR_MS);

export const triggerOptionsSchema = z.strictObject({
  title: z.string().optional(),
  message: z.string().optional(),
  omitBroadcast: z.boolean().default(false),
  omitHistory: z.boolean().default(false),
  broadcastDelayMs: durationSchema.default(0),
  historyDelayMs: durationSchema.default(0),
  /** Backdates the history entry. */
  ageMs: durationSchema.default(0),
  pulseDurationMs: durationSchema.default(2_000),
});

type TriggerOptions = z.infer<typeof triggerOptionsSchema>;

/** What a player or a raider can do to one device in the game. */
export class SampleDevice {
  entityId: string;
  readonly pairedAccounts = new Set<CompanionAccount>();
  triggerCount = 0;
  private notifiedAt = -Infinity;
  private cancelPulse = () => {};

  constructor(
    readonly definition: DeviceDefinition,
    private readonly server: SampleServer,
    private readonly alarmCooldownMs: number,
  ) {
    this.entityId = definition.entityId;
    this.addToWorld();
  }

  /** Undefined while the device is destroyed. */
  get state(): SimulatedDevice | undefined {
    return this.server.gameServer.world.devices.get(this.entityId);
  }

  /**
   * Pairs without a notification. A destroyed device is rebuilt first, which
   * gives it a new entity ID.
   */
  registerPairing(account: CompanionAccount) {
    if (!this.state) {
      this.entityId = String(Number(this.entityId) + REBUILD_ENTITY_ID_STEP);
      this.addToWorld();
    }
    this.pairedAccounts.add(account);
    const { type } = this.definition;
    return {
      entityId: this.entityId,
      type,
      name: PAIRING_FIELDS[type].entityName,
    };
  }

  pair(account: CompanionAccount): void {
    this.registerPairing(account);
    const fields = PAIRING_FIELDS[this.definition.type];
    this.server.sendPairing(account, {
      title: fields.entityName,
      message: 'Tap to pair with this device.',
      data: { type: 'entity', entityId: this.entityId, ...fields },
    });
  }

  destroy(): void {
    this.server.gameServer.world.devices.delete(this.entityId);
    this.pairedAccounts.clear();
  }

  setUpkeep(hours: number): void {
    this.server.gameServer.updateDevice(this.entityId, {
      upkeepExpiresAt: Date.now() + Math.round(hours * HOUR_MS),
    });
  }

  setValue(value: boolean): void {
    if (this.state?.value !== value) {
      this.server.gameServer.updateDevice(this.entityId, { value });
    }
  }

  /** The game sends no broadcast for it. `null` ends the error. */
  setErrorCode(errorCode: string | null): void {
    if (this.state) {
      this.state.errorCode = errorCode;
    }
  }

  trigger(options: TriggerOptions): void {
    const triggeredAt = Date.now();
    this.triggerCount += 1;
    if (!options.omitBroadcast) {
      scheduleAction(options.broadcastDelayMs, () =>
        this.startPulse(options.pulseDurationMs),
      );
    }
    const isCoolingDown = triggeredAt - this.notifiedAt < this.alarmCooldownMs;
    if (!options.omitHistory && !isCoolingDown) {
      this.notifiedAt = triggeredAt;
      scheduleAction(options.historyDelayMs, () =>
        this.sendAlarm(options, triggeredAt - options.ageMs),
      );
    }
  }

  private addToWorld(): void {
    const { upkeepHours } = this.definition;
    this.server.gameServer.world.addDevice({
      ...this.definition,
      entityId: this.entityId,
    });
    if (upkeepHours) {
      this.setUpkeep(upkeepHours);
    }
  }

  private startPulse(durationMs: number): void {
    this.cancelPulse();
    this.setValue(false);
    this.setValue(true);
    this.cancelPulse = scheduleAction(durationMs, () => this.setValue(false));
  }

  private sendAlarm({ title, message }: TriggerOptions, sentAt: number): void {
    for (const account of this.pairedAccounts) {
      this.server.sendNotification(account, {
        channel: 'alarm',
        sentAt,
        title: title ?? this.definition.name,
        message: message ?? this.definition.message ?? '',
        data: { type: 'alarm' },
      });
    }
  }
}
