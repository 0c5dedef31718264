import { action, makeObservable, observableRef } from 'mobx';
import { runDetached } from '../../utils/logError';
import { Timer } from '../time/Timer';
import type { AppServices } from '../platform/AppServices';

/** 2 Hz for 10 s. */
const PHASE_DURATION_MS = 250;
const PHASE_COUNT = 40;

type Services = Pick<
  AppServices,
  'torch' | 'cameraPermission' | 'scheduler' | 'appLifecycle'
>;

/** Blinks the torch, or the screen on a phone without one. */
export class FlashingLight {
  isScreenLit = false;
  private isTorchLit = false;
  /** Invalidates a `start` that is still waiting for its checks. */
  private generation = 0;
  private readonly timer;

  constructor(
    private readonly services: Services,
    private readonly onPermissionDenied: () => void,
  ) {
    this.timer = new Timer(services.scheduler);
    makeObservable<this, 'showPhase'>(this, {
      isScreenLit: observableRef,
      stop: action,
      showPhase: action,
    });
  }

  async start(): Promise<void> {
    const { torch, cameraPermission } = this.services;
    this.stop();
    const { generation } = this;
    const [isPermitted, hasTorch] = await Promise.all([
      cameraPermission.isGranted(),
      torch.isAvailable(),
    ]);
    if (!isPermitted) {
      this.onPermissionDenied();
    } else if (generation === this.generation) {
      this.showPhase(0, hasTorch);
    }
  }

  stop(): void {
    this.generation += 1;
    this.timer.cancel();
    this.isScreenLit = false;
    this.setTorchLit(false);
  }

  private showPhase(phaseIndex: number, hasTorch: boolean): void {
    const isLit = phaseIndex % 2 === 0;
    if (hasTorch) {
      this.setTorchLit(isLit);
    } else {
      this.isScreenLit = isLit && this.services.appLifecycle.isForeground();
    }
    if (phaseIndex + 1 < PHASE_COUNT) {
      this.timer.start(PHASE_DURATION_MS, () =>
        this.showPhase(phaseIndex + 1, hasTorch),
      );
    }
  }

  private setTorchLit(isLit: boolean): void {
    if (isLit !== this.isTorchLit) {
      this.isTorchLit = isLit;
      runDetached('torch.setEnabled', this.services.torch.setEnabled(isLit));
    }
  }
}
