import { BackendApi } from '../../services/api/BackendApi';
import { BackendSocket } from '../../services/api/BackendSocket';
import { CompanionApi } from '../../services/companion/CompanionApi';
import { BackendPushChannel } from '../../services/push/BackendPushChannel';
import { CompanionPushChannel } from '../../services/push/CompanionPushChannel';
import { RecordStorage } from '../../services/storage/RecordStorage';
import { SyncQueue } from '../../services/sync/SyncQueue';
import { CompanionStore } from '../session/CompanionStore';
import { getUserNamespace } from '../session/userNamespace';
import type { AppServices } from '../../services/platform/AppServices';
import type { User } from '../../types/user';
import type { CompanionLockStore } from '../session/CompanionLockStore';
import type { PhoneStore } from '../session/PhoneStore';
import type { SessionStore } from '../session/SessionStore';
import type { UiStore } from '../session/UiStore';

export interface AccountDependencies {
  services: AppServices;
  session: SessionStore;
  companionLock: CompanionLockStore;
  phone: PhoneStore;
  ui: UiStore;
  user: User;
}

export type SessionStores = ReturnType<typeof createSessionStores>;

/** The user's storage, and the clients of the backend and of Facepunch. */
export function createSessionStores({
  services,
  session,
  companionLock,
  phone,
  ui,
  user,
}: AccountDependencies) {
  const { config, scheduler } = services;
  const storage = new RecordStorage(services, getUserNamespace(user));
  const backend = new BackendSocket(services, user);
  const api = new BackendApi(services, user, () => backend.reportTimeout());
  const syncQueue = new SyncQueue({ api, backend, scheduler, storage });
  const backendChannel = new BackendPushChannel({
    api,
    backend,
    services,
    storage,
  });
  const companion = new CompanionStore({
    services,
    storage,
    session,
    companionLock,
  });
  const companionChannel = user.companionToken
    ? new CompanionPushChannel({
        api: new CompanionApi(config.companionUrl, scheduler, user.id),
        access: companion,
        config: config.historyPolling,
        scheduler,
        storage,
      })
    : null;
  return {
    userId: user.id,
    platformId: user.platformId,
    session,
    services,
    scheduler,
    ui,
    phone,
    storage,
    api,
    backend,
    syncQueue,
    backendChannel,
    companion,
    companionChannel,
  };
}
