import { createAlarmStores } from './account/createAlarmStores';
import { createGameStores } from './account/createGameStores';
import { createMonitorStores } from './account/createMonitorStores';
import { createSessionStores } from './account/createSessionStores';
import { createSquadStores } from './account/createSquadStores';
import { getPushChannels, startStores } from './account/startStores';
import type { AccountDependencies } from './account/createSessionStores';

export type AccountStores = ReturnType<typeof createAccountStores>;

/**
 * The stores of the active user, and the operations on all of them. Each layer
 * receives the layers before it, so `tsc` rejects a store that is created before
 * one of its dependencies. Nothing subscribes before `start`.
 */
export function createAccountStores(dependencies: AccountDependencies) {
  const sessionStores = createSessionStores(dependencies);
  const gameStores = createGameStores(sessionStores);
  const squadStores = createSquadStores(gameStores);
  const alarmStores = createAlarmStores(squadStores);
  const stores = createMonitorStores(alarmStores);
  const { storage, servers, companion, companionChannel } = stores;
  const pushChannels = getPushChannels(stores);
  let disposers: (() => void)[] = [];

  function stopActivity(): void {
    disposers.splice(0).forEach((dispose) => dispose());
    pushChannels.forEach((channel) => channel.close());
    stores.backend.disconnect();
  }

  return {
    ...stores,

    async start(): Promise<void> {
      await storage.waitForReads();
      disposers = startStores(stores);
    },

    /** Stops the stores. Registrations and backend-held connections remain. */
    async close(): Promise<void> {
      stopActivity();
      await storage.close();
    },

    /** Stops the stores, and drops what belongs to the backend account. */
    async leaveBackend(): Promise<void> {
      stopActivity();
      stores.backendChannel.forgetWebhook();
      stores.forwarding.forgetState();
      stores.squad.forgetSquad();
      await Promise.all(
        servers.pairedServers.map(({ id }) =>
          stores.markers.unshareMarkers(id),
        ),
      );
      await storage.close();
    },

    /** Stops the stores, and all delivery for the user. */
    async unregister(): Promise<void> {
      stores.playback.stopAllPlayback();
      stopActivity();
      await Promise.all(pushChannels.map((channel) => channel.unregister()));
      await storage.close();
    },

    /** The image cache has no namespaces, so each user deletes its own files. */
    async deleteMapImages(): Promise<void> {
      await Promise.all(
        servers.pairedServers.map(({ id }) => stores.maps.removeMap(id)),
      );
    },

    /** Call only on a user action: automatic retries risk an account lock. */
    retryRejectedRequests(): void {
      const wasRejected = companion.rejection !== null;
      companion.clearRejection();
      for (const { id, rejectionReason } of servers.pairedServers) {
        if (rejectionReason !== null) {
          servers.clearRejection(id);
        }
      }
      if (wasRejected || companionChannel?.lastRead?.type === 'failed') {
        void companionChannel?.requestRead();
      }
    },
  };
}
