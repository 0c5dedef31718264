import type {
  PushChannel,
  PushMessageHandler,
} from '../../src/services/push/PushChannel';
import type { PushMessage } from '../../src/types/messages';

/** Delivers scripted messages, including duplicates. */
export class FakePushChannel implements PushChannel {
  isRegistered = false;
  private handler: PushMessageHandler | null = null;

  register(): void {
    this.isRegistered = true;
  }

  onMessage(handler: PushMessageHandler): void {
    this.handler = handler;
  }

  close(): void {
    this.handler = null;
  }

  async unregister(): Promise<void> {
    this.close();
    this.isRegistered = false;
  }

  /** Resolves to whether the app stored `message`. */
  async deliverMessage(message: PushMessage): Promise<boolean> {
    return (await this.handler?.(message)) ?? false;
  }
}
