import { useReducer } from 'react';
import { SECOND_MS } from '../utils/durations';
import { useFocusInterval } from './useFocusInterval';
import { useAppStore } from './useStores';
import type { Clock } from '../utils/formatTime';

/** Returns the current time, and renders again every `intervalMs`. */
export function useClock(intervalMs = 10 * SECOND_MS): Clock {
  const { scheduler, system } = useAppStore().services;
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useFocusInterval(requestRender, intervalMs);
  return {
    currentTime: scheduler.getTime(),
    uses24HourClock: system.uses24HourClock(),
  };
}
