import { useCallback } from 'react';
import { getReadiness } from '../stores/readiness/getReadiness';
import { SECOND_MS } from '../utils/durations';
import { useClock } from './useClock';
import { useFocusInterval } from './useFocusInterval';
import { useStores } from './useStores';
import type { Readiness } from '../stores/readiness/getReadiness';

/** The phone reports no event for a change of volume or of Do Not Disturb. */
const REFRESH_INTERVAL_MS = 3 * SECOND_MS;

/** The calling component must be an `observer`. */
export function useReadiness(): Readiness {
  const stores = useStores();
  useFocusInterval(
    useCallback(() => stores.phone.refreshStatus(), [stores]),
    REFRESH_INTERVAL_MS,
  );
  return getReadiness(stores, useClock());
}
