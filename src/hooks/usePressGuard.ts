import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewStyle } from 'react-native';

const GUARD_DURATION_MS = 500;

/**
 * Returns the style for a container of controls. It ignores touches for 500 ms
 * after mounting and after each change of `layoutKey`, so that the second half
 * of a double tap cannot press a control that the first half revealed.
 */
export function usePressGuard(layoutKey: unknown = null): ViewStyle | null {
  const [settledLayout, setSettledLayout] = useState<{ key: unknown } | null>(
    null,
  );

  useEffect(() => {
    const timer = setTimeout(
      () => setSettledLayout({ key: layoutKey }),
      GUARD_DURATION_MS,
    );
    return () => {
      clearTimeout(timer);
      setSettledLayout(null);
    };
  }, [layoutKey]);

  return settledLayout && settledLayout.key === layoutKey
    ? null
    : styles.guarded;
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
