import { createContext, useContext } from 'react';
import type { AccountStores } from '../stores/AccountStores';
import type { AppStore } from '../stores/AppStore';

export const AppStoreContext = createContext<AppStore | null>(null);
export const AccountStoresContext = createContext<AccountStores | null>(null);

export function useAppStore(): AppStore {
  const app = useContext(AppStoreContext);
  if (!app) {
    throw new Error('useAppStore requires an AppStoreContext provider');
  }
  return app;
}

/** Returns the active user's stores. Only signed-in screens may call it. */
export function useStores(): AccountStores {
  const stores = useContext(AccountStoresContext);
  if (!stores) {
    throw new Error('useStores requires a non-null AccountStoresContext');
  }
  return stores;
}
