import { makeAutoObservable } from 'mobx';
import { z } from 'zod';
import {
  alertSettingsSchema,
  DEFAULT_ALERT_SETTINGS,
} from '../../types/alertSettings';
import type { AppServices } from '../../services/platform/AppServices';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { AlertSettings } from '../../types/alertSettings';

interface Dependencies {
  storage: RecordStorage;
  services: Pick<AppServices, 'cameraPermission'>;
}

export class AlertSettingsStore {
  private readonly record;
  private readonly cameraDenial;

  constructor(private readonly dependencies: Dependencies) {
    const { storage } = dependencies;
    this.record = storage.openRecord(
      'alertSettings',
      alertSettingsSchema,
      DEFAULT_ALERT_SETTINGS,
    );
    this.cameraDenial = storage.openRecord('cameraDenial', z.boolean(), false);
    makeAutoObservable(this);
  }

  get settings(): AlertSettings {
    return this.record.value;
  }

  /** The flashing light was turned off for lack of the camera permission. */
  get wasCameraDenied(): boolean {
    return this.cameraDenial.value;
  }

  updateSettings(changes: Partial<AlertSettings>): void {
    this.record.update((settings) => ({ ...settings, ...changes }));
  }

  async setFlashLight(flashLight: boolean): Promise<void> {
    const { cameraPermission } = this.dependencies.services;
    this.updateSettings({ flashLight });
    this.cameraDenial.set(false);
    if (flashLight && !(await cameraPermission.requestPermission())) {
      this.handleCameraDenial();
    }
  }

  /** The player can grant the permission in the system settings at any time. */
  async refreshCameraDenial(): Promise<void> {
    const { cameraPermission } = this.dependencies.services;
    if (this.wasCameraDenied && (await cameraPermission.isGranted())) {
      this.cameraDenial.set(false);
    }
  }

  handleCameraDenial(): void {
    this.updateSettings({ flashLight: false });
    this.cameraDenial.set(true);
  }
}
