import { useEffect } from 'react';
import { useAppStore } from './useStores';

/** Leaving the calling screen cancels its sign-in, and deletes the account. */
export function usePendingAccount() {
  const { pendingAccount } = useAppStore();
  useEffect(() => () => pendingAccount.discardAccount(), [pendingAccount]);
  return pendingAccount;
}
