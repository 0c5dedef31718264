import { makeAutoObservable, reaction } from 'mobx';
import { z } from 'zod';
import { ambientSoundIdSchema } from '../../types/sound';
import type { AppServices } from '../../services/platform/AppServices';
import type { AudioLoop } from '../../services/platform/audio';
import type { RecordStorage } from '../../services/storage/RecordStorage';

// The sleep sound shares the system volume with the alarm, so it is attenuated
// instead. The minimum is audible: App Review rejects silent playback.
const MIN_AMBIENT_GAIN = 0.04;
const MAX_AMBIENT_GAIN = 0.5;

const keepAwakeSettingsSchema = z.object({
  /** `null` is "Screen only". */
  ambientSound: ambientSoundIdSchema.nullable(),
  ambientVolume: z.number().min(0).max(1),
});

export type KeepAwakeSettings = z.infer<typeof keepAwakeSettingsSchema>;

/** Equal steps of `volume` sound equally large. */
function convertToGain(volume: number): number {
  return MIN_AMBIENT_GAIN * (MAX_AMBIENT_GAIN / MIN_AMBIENT_GAIN) ** volume;
}

interface Dependencies {
  services: Pick<AppServices, 'ambientPlayer' | 'system'>;
  storage: RecordStorage;
}

/**
 * Bedside mode. It is independent of its screen, which a pressed notification
 * or a render error can remove.
 */
export class KeepAwakeStore {
  isActive = false;
  private readonly record;

  constructor(private readonly dependencies: Dependencies) {
    this.record = dependencies.storage.openRecord(
      'keepAwakeSettings',
      keepAwakeSettingsSchema,
      { ambientSound: null, ambientVolume: 0.35 },
    );
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  get settings(): KeepAwakeSettings {
    return this.record.value;
  }

  /** Returns the function that ends Bedside mode and stops the store. */
  start(): () => void {
    const { system, ambientPlayer } = this.dependencies.services;
    const disposeReaction = reaction(
      () => this.ambientLoop,
      (loop) =>
        loop
          ? ambientPlayer?.startAmbientSound(loop)
          : ambientPlayer?.stopAmbientSound(),
    );
    return () => {
      disposeReaction();
      ambientPlayer?.stopAmbientSound();
      system.setKeepAwake(false);
    };
  }

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.dependencies.services.system.setKeepAwake(isActive);
  }

  updateSettings(changes: Partial<KeepAwakeSettings>): void {
    this.record.update((settings) => ({ ...settings, ...changes }));
  }

  private get ambientLoop(): AudioLoop | null {
    const { ambientSound, ambientVolume } = this.settings;
    return this.isActive && ambientSound
      ? { soundId: ambientSound, gain: convertToGain(ambientVolume) }
      : null;
  }
}
