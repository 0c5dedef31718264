import { AppEntityPayload, AppMessage } from '@breachbell/companion';
import { buildEntityPayload } from './messages';
import type { SimulatedDevice } from './GameWorld';
import type { WebSocket } from 'ws';

/** The sockets that have read an entity and so receive its broadcasts. */
export class EntitySubscriptions {
  private readonly socketsByEntityId = new Map<string, Set<WebSocket>>();

  addSubscriber(entityId: string, socket: WebSocket): void {
    const sockets = new Set(this.getSubscribers(entityId)).add(socket);
    this.socketsByEntityId.set(entityId, sockets);
  }

  getSubscribers(entityId: string): WebSocket[] {
    return [...(this.socketsByEntityId.get(entityId) ?? [])].filter(
      (socket) => socket.readyState === socket.OPEN && !socket.isPaused,
    );
  }

  broadcastChange(device: SimulatedDevice): void {
    const { entityId, type } = device;
    if (type === 'storage') {
      this.broadcastPayload(entityId, AppEntityPayload.create({ value: true }));
    }
    this.broadcastPayload(entityId, buildEntityPayload(device));
  }

  private broadcastPayload(entityId: string, payload: AppEntityPayload): void {
    const frame = AppMessage.encode(
      AppMessage.create({
        broadcast: { entityChanged: { entityId, payload } },
      }),
    ).finish();
    this.getSubscribers(entityId).forEach((socket) => socket.send(frame));
  }
}
