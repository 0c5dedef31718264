import { makeAutoObservable, reaction } from 'mobx';
import { z } from 'zod';
import { runDetached } from '../../utils/logError';
import type { ApiSchemas } from '../../services/api/apiTypes';
import type { BackendApi } from '../../services/api/BackendApi';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { RecordStorage } from '../../services/storage/RecordStorage';

export type PostResult = ApiSchemas['PostResult'];

interface Dependencies {
  storage: RecordStorage;
  api: BackendApi;
  backend: BackendSocket;
}

/** "Forward raids". The address is a secret, so the phone keeps only its host. */
export class ForwardingStore {
  /** `undefined` until the backend has answered. */
  lastResult: PostResult | null | undefined = undefined;
  private readonly hostRecord;
  private changeCount = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.hostRecord = dependencies.storage.openRecord(
      'forwardingHost',
      z.string().nullable(),
      null,
    );
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  get host(): string | null {
    return this.hostRecord.value;
  }

  get isEnabled(): boolean {
    return this.host !== null;
  }

  get hasFailed(): boolean {
    return !!this.lastResult && this.lastResult.outcome !== 'delivered';
  }

  /** Returns the function that stops the store. */
  start(): () => void {
    const { backend } = this.dependencies;
    return reaction(
      () => backend.status === 'connected',
      (isConnected) => isConnected && this.refreshState(),
    );
  }

  refreshState(): void {
    runDetached('getForwarding', this.loadState());
  }

  async saveUrl(forwardingUrl: string): Promise<void> {
    this.applyState(await this.dependencies.api.saveForwarding(forwardingUrl));
  }

  async sendTest(): Promise<void> {
    this.applyState(await this.dependencies.api.testForwarding());
  }

  async removeUrl(): Promise<void> {
    await this.dependencies.api.deleteForwarding();
    this.forgetState();
  }

  forgetState(): void {
    this.applyState({ forwarding: null });
  }

  private async loadState(): Promise<void> {
    const { changeCount } = this;
    const state = await this.dependencies.api.getForwarding();
    // A change that was answered in the meantime is newer.
    if (changeCount === this.changeCount) {
      this.applyState(state);
    }
  }

  private applyState({ forwarding }: ApiSchemas['ForwardingState']): void {
    const { clock } = this.dependencies.api;
    const result = forwarding?.lastResult;
    this.changeCount += 1;
    this.hostRecord.set(forwarding?.host ?? null);
    this.lastResult = result
      ? { ...result, attemptedAt: clock.convertToLocalTime(result.attemptedAt) }
      : null;
  }
}
