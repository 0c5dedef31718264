import { BACKOFF_DELAYS_MS, getBackoffDelay } from '../backoff';
import { AppEntityPayload, type AppResponse } from '../generated/companion';
import type { GameConnection } from './GameConnection';
import type { TrackedDevice } from './TrackedDevice';
import type { CancelTimer } from '../Scheduler';

// The game does not broadcast the removal of a device, so it has to be read.
const CHECK_INTERVAL_MS = 5 * 60_000;
const CHECK_AFTER_ALARM_MS = 30_000;
const RESTART_CHECK_INTERVAL_MS = 10_000;
const UNAVAILABLE_DELAYS_MS = [
  10_000,
  10_000,
  30_000,
  60_000,
  120_000,
  CHECK_INTERVAL_MS,
];
const MISSING_NOT_FOUND_COUNT = 3;
const STORAGE_THROTTLE_MS = 2_000;
const REJECTION_ERRORS = [
  'access_denied',
  'too_many_subscribers',
  'not_enabled',
];

/** Keeps one device subscribed on one connection, and detects its removal. */
export class DeviceSubscription {
  /** Whether the game has reported the device on this connection. */
  isFound = false;
  private isStarted = false;
  private isCancelled = false;
  private isCheckPending = false;
  private failureCount = 0;
  private notFoundCount = 0;
  private throttledPayload: AppEntityPayload | null = null;
  private cancelCheckTimer: CancelTimer | null = null;

  constructor(
    readonly device: TrackedDevice,
    private readonly connection: GameConnection,
    private readonly isRestartSuspected: () => boolean,
  ) {}

  start(): void {
    if (!this.isStarted) {
      this.isStarted = true;
      this.checkDevice();
    }
  }

  cancel(): void {
    this.isCancelled = true;
    this.throttledPayload = null;
    this.cancelCheckTimer?.();
  }

  /** Call after a getInfo response: a rejected token also gives not_found. */
  confirmRemoval(): void {
    if (this.notFoundCount >= MISSING_NOT_FOUND_COUNT) {
      this.device.markUnavailable('missing');
    }
  }

  /** Reads the device, which also starts its broadcasts. */
  checkDevice(): void {
    if (this.isCheckPending) {
      return;
    }
    this.isCheckPending = true;
    this.connection.sendRequest(
      { entityId: this.device.entityId, getEntityInfo: {} },
      this.device.type === 'alarm' ? 'alarm' : 'background',
      (response) => {
        this.isCheckPending = false;
        if (!this.isCancelled) {
          this.handleResponse(response);
        }
      },
    );
  }

  handleBroadcast(payload: AppEntityPayload): void {
    if (this.device.type === 'storage') {
      this.throttleStorageBroadcast(payload);
      return;
    }
    if (this.device.type === 'alarm' && payload.value) {
      // Raiders are most likely to destroy an alarm soon after it triggers.
      this.scheduleCheck(CHECK_AFTER_ALARM_MS);
    }
    this.applyPayload(payload, true);
  }

  private handleResponse({ entityInfo, error }: AppResponse): void {
    if (entityInfo) {
      this.throttledPayload = null;
      this.scheduleCheck(CHECK_INTERVAL_MS);
      this.applyPayload(entityInfo.payload ?? AppEntityPayload.create(), false);
    } else if (error?.error === 'not_found') {
      this.handleNotFound();
    } else if (error && REJECTION_ERRORS.includes(error.error)) {
      this.notFoundCount = 0;
      this.scheduleRetry(UNAVAILABLE_DELAYS_MS);
      this.device.markUnavailable('refused');
    } else {
      this.scheduleRetry(BACKOFF_DELAYS_MS);
    }
  }

  private handleNotFound(): void {
    if (!this.isFound && this.isRestartSuspected()) {
      this.scheduleCheck(RESTART_CHECK_INTERVAL_MS);
      return;
    }
    this.notFoundCount += 1;
    this.scheduleCheck(
      getBackoffDelay(UNAVAILABLE_DELAYS_MS, this.notFoundCount),
    );
    if (this.notFoundCount === MISSING_NOT_FOUND_COUNT) {
      this.connection.requestProbe();
    }
  }

  private throttleStorageBroadcast(payload: AppEntityPayload): void {
    // Each change is broadcast twice, first as `value: true` without contents.
    if (payload.value) {
      return;
    }
    if (!this.throttledPayload) {
      this.connection.scheduleTimer(STORAGE_THROTTLE_MS, () =>
        this.flushStorageBroadcast(),
      );
    }
    this.throttledPayload = payload;
  }

  private flushStorageBroadcast(): void {
    const payload = this.throttledPayload;
    this.throttledPayload = null;
    if (payload?.capacity === 0) {
      // A tool cupboard's broadcast can be incomplete and look like decay.
      this.checkDevice();
    } else if (payload) {
      this.applyPayload(payload, true);
    }
  }

  private applyPayload(payload: AppEntityPayload, isBroadcast: boolean): void {
    const isFirstOnConnection = !this.isFound;
    this.isFound = true;
    this.failureCount = 0;
    this.notFoundCount = 0;
    this.device.applyPayload(payload, { isBroadcast, isFirstOnConnection });
  }

  private scheduleRetry(delaysMs: readonly number[]): void {
    this.failureCount += 1;
    this.scheduleCheck(getBackoffDelay(delaysMs, this.failureCount));
  }

  private scheduleCheck(delayMs: number): void {
    this.cancelCheckTimer?.();
    this.cancelCheckTimer = this.connection.scheduleTimer(delayMs, () =>
      this.checkDevice(),
    );
  }
}
