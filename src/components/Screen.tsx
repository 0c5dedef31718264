import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTheme } from '../hooks/useTheme';
import { SPACING } from '../theme';
import { GradientFill } from './GradientFill';
import { StorageFailureBanner } from './StorageFailureBanner';
import type { PropsWithChildren, ReactNode } from 'react';

interface ScreenProps extends PropsWithChildren {
  hasGradient?: boolean;
}

/** The background and status bar of a screen. Content runs edge to edge. */
export function Screen({ hasGradient = true, children }: ScreenProps) {
  const { colors, colorScheme } = useTheme();
  const navigation = useNavigation();

  useLayoutEffect(() => {
    // Only the native stack applies this option, and it is a tab's parent.
    (navigation.getParent() ?? navigation).setOptions({
      statusBarStyle: colorScheme === 'dark' ? 'light' : 'dark',
    });
  }, [navigation, colorScheme]);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {hasGradient && (
        <GradientFill
          stops={[
            { offset: 0, color: colors.backgroundTop },
            { offset: 0.6, color: colors.background },
          ]}
        />
      )}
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
  const bottomInset = useBottomInset();
  return (
    <KeyboardInset>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomInset + SPACING.lg },
        ]}
      >
        {children}
      </ScrollView>
    </KeyboardInset>
  );
}

interface ScrollScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Stays visible above the tab bar. */
  footer?: ReactNode;
}

export function ScrollScreen({ header, footer, children }: ScrollScreenProps) {
  return (
    <Screen>
      {header}
      <ScrollContent>
        <StorageFailureBanner />
        {children}
      </ScrollContent>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
