import { useIsFocused } from '@react-navigation/native';
import { Children, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { useAppStore } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme';
import type { ReactNode } from 'react';
import type { ActionSheetRef } from 'react-native-actions-sheet';

const HANDLE_LAYOUT = { height: 4, marginTop: SPACING.sm, marginBottom: 5 };
const CONTENT_PADDING = { paddingTop: SPACING.md, paddingBottom: SPACING.lg };

/** The height that a sheet adds to its content, without the safe area. */
export const SHEET_FRAME_HEIGHT =
  HANDLE_LAYOUT.marginTop +
  HANDLE_LAYOUT.height +
  HANDLE_LAYOUT.marginBottom +
  CONTENT_PADDING.paddingTop +
  CONTENT_PADDING.paddingBottom;

interface SheetProps {
  /** The sheet is open while it has children. */
  children: ReactNode;
  /** Called on a swipe down, a backdrop press and Android's back button. */
  onClose: () => void;
  backdropOpacity?: number;
}

/** Several conditional children are a truthy array even if all are `false`. */
function hasContent(children: ReactNode): boolean {
  return Children.toArray(children).some(Boolean);
}

/** A controlled wrapper around the imperative `ActionSheet`. */
export function ModalSheet({
  children,
  onClose,
  backdropOpacity = 0.55,
}: SheetProps) {
  const { colors } = useTheme();
  // `ActionSheet` keeps its position when split screen resizes the window.
  const { width, height } = useWindowDimensions();
  const windowSize = `${width}x${height}`;
  const sheetRef = useRef<ActionSheetRef>(null);
  const isOpen = hasContent(children);
  // The last children stay mounted during the closing animation.
  const [mountedChildren, setMountedChildren] = useState(children);
  // Reruns the effect if the sheet was reopened during that animation.
  const [closeCount, setCloseCount] = useState(0);
  if (isOpen && children !== mountedChildren) {
    setMountedChildren(children);
  }

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen, closeCount, windowSize]);

  return (
    <ActionSheet
      key={windowSize}
      ref={sheetRef}
      gestureEnabled
      disableElevation
      defaultOverlayOpacity={backdropOpacity}
      containerStyle={[styles.sheet, { backgroundColor: colors.surface }]}
      indicatorStyle={[styles.indicator, { backgroundColor: colors.border }]}
      backdropProps={{ role: 'button', 'aria-label': 'Close sheet' }}
      onRequestClose={() => {
        onClose();
        return false;
      }}
      onClose={() => setCloseCount((count) => count + 1)}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {mountedChildren}
      </ScrollView>
    </ActionSheet>
  );
}

/**
 * A sheet that belongs to a screen. It hides while another screen is in front,
 * so that it cannot cover the Raid screen.
 */
export function BottomSheet({ children, ...sheetProps }: SheetProps) {
  const { ui } = useAppStore();
  const isOpen = useIsFocused() && hasContent(children);
  useEffect(() => (isOpen ? ui.registerOpenSheet() : undefined), [isOpen, ui]);
  return <ModalSheet {...sheetProps}>{isOpen && children}</ModalSheet>;
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  indicator: { ...HANDLE_LAYOUT, width: 40 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    ...CONTENT_PADDING,
  },
});
