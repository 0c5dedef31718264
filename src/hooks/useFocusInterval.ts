import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Calls `callback` on focus, and then repeatedly while the screen has it. */
export function useFocusInterval(callback: () => void, intervalMs: number) {
  useFocusEffect(
    useCallback(() => {
      callback();
      const timer = setInterval(callback, intervalMs);
      return () => clearInterval(timer);
    }, [callback, intervalMs]),
  );
}
