import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme';
import type { PropsWithChildren } from 'react';
import type { FallbackProps } from 'react-error-boundary';

/** Renders without navigation, which may be what failed. */
function RecoveryLayout({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export const RenderErrorScreen = observer(function RenderErrorScreen({
  resetErrorBoundary,
}: FallbackProps) {
  const { account } = useAppStore();
  const playback = account?.playback;
  return (
    <RecoveryLayout>
      <EmptyState
        icon="construct-outline"
        title="This screen broke."
        message="Your alerts still work and nothing was lost."
      />
      <Button label="Reload" onPress={resetErrorBoundary} />
      {playback?.isPlaying && (
        <Button
          label="Silence"
          variant="secondary"
          icon="volume-mute-outline"
          onPress={() => playback.stopAllPlayback()}
        />
      )}
    </RecoveryLayout>
  );
});

export function KeychainErrorScreen() {
  return (
    <RecoveryLayout>
      <EmptyState
        icon="lock-closed-outline"
        title="Can't read your sign-in."
        message="Your phone's secure storage isn't available, so alerts are paused. Breachbell keeps trying. If this stays, restart your phone."
      />
    </RecoveryLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
