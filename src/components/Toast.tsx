import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme';
import { Typography } from './Typography';

const TOAST_DURATION_MS = 5_000;
/** Clears the tab bar and the map's buttons. */
const BOTTOM_OFFSET = 76;

export const Toast = observer(function Toast() {
  const { ui } = useAppStore();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast } = ui;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => ui.hideToast(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, ui]);

  return (
    toast && (
      <View style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        <View style={[styles.toast, { backgroundColor: colors.textPrimary }]}>
          <Typography variant="bodyStrong" color="background" align="center">
            {toast.message}
          </Typography>
        </View>
      </View>
    )
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
