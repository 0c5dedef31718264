import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';
import { SPACING } from '../theme';
import { GradientFill } from './GradientFill';
import type { PropsWithChildren, ReactNode } from 'react';

/** The background and status bar of a screen. Content runs edge to edge. */
export function Screen({ children }: PropsWithChildren) {
  const { colors, colorScheme } = useTheme();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {isFocused && (
        <StatusBar
          barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
        />
      )}
      <GradientFill
        stops={[
          { offset: 0, color: colors.backgroundTop },
          { offset: 0.6, color: colors.background },
        ]}
      />
      {children}
    </View>
  );
}

/** Android draws edge to edge, so neither platform resizes for the keyboard. */
export function KeyboardInset({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView style={styles.fill} behavior="padding">
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls content clear of the home indicator and the keyboard. */
export function ScrollContent({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardInset>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        {children}
      </ScrollView>
    </KeyboardInset>
  );
}

export function ScrollScreen({
  header,
  children,
}: PropsWithChildren<{ header: ReactNode }>) {
  return (
    <Screen>
      {header}
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
