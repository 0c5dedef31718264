import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import type { PropsWithChildren } from 'react';

/** Scrolls between `RaidHeader` and `RaidFooter`, which apply the insets. */
export function RaidContent({ children }: PropsWithChildren) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
