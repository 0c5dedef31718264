import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { StackHeader } from '../../../components/Header';
import {
  KeyboardInset,
  Screen,
  ScrollContent,
} from '../../../components/Screen';
import { TextButton } from '../../../components/TextButton';
import { useClock } from '../../../hooks/useClock';
import { useAppStore } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import {
  classifyLoginNavigation,
  findLoginOrigin,
  getLoginUrl,
} from '../../../services/companion/login';
import { formatDayAndTime } from '../../../utils/formatTime';
import { runDetached } from '../../../utils/logError';
import type { GameLogin } from '../../../types/user';

const HTTP_STATUS_LOCKED = 423;

const FAILURE_MESSAGES = {
  network: "The sign-in page didn't load. Check your connection.",
  locked: 'Facepunch has locked Rust+ for your account.',
  rejected: 'Facepunch refused the sign-in page. Try again later.',
  incomplete: "Steam didn't confirm the sign-in. Nothing was saved.",
};

type LoginFailure = keyof typeof FAILURE_MESSAGES;

export function LoginBrowser({ onLogin }: { onLogin(login: GameLogin): void }) {
  const { services, companionLock, ui } = useAppStore();
  const { config, system, LoginView } = services;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const clock = useClock();
  const { lockedUntil } = companionLock;
  const [origin, setOrigin] = useState<string>();
  const [failure, setFailure] = useState<LoginFailure | null>(null);

  useEffect(
    () => () => runDetached('clearLoginCookies', system.clearLoginCookies()),
    [system],
  );

  function shouldLoadUrl(url: string): boolean {
    const result = classifyLoginNavigation(url, config);
    if (result.type === 'completed') {
      onLogin(result.login);
    } else if (result.type === 'failed') {
      setFailure('incomplete');
    } else if (result.type === 'blocked') {
      ui.showToast(
        "Not opened: only Steam's and Facepunch's sign-in pages load here",
      );
    }
    return result.type === 'allowed';
  }

  function handleLoadError(httpStatus: number | null): void {
    if (httpStatus === HTTP_STATUS_LOCKED) {
      companionLock.startLock();
      setFailure('locked');
    } else {
      setFailure(httpStatus === null ? 'network' : 'rejected');
    }
  }

  return (
    <Screen>
      <StackHeader
        title="Sign in"
        subtitle={origin ?? 'Loading…'}
        trailing={<TextButton label="Cancel" onPress={navigation.goBack} />}
      />
      {failure ? (
        <ScrollContent>
          <EmptyState
            icon="alert-outline"
            title="You're not signed in."
            message={
              lockedUntil === null
                ? FAILURE_MESSAGES[failure]
                : `${FAILURE_MESSAGES[failure]} You can try again ${formatDayAndTime(lockedUntil, clock)}.`
            }
          />
          {failure !== 'locked' && (
            <Button label="Try again" onPress={() => setFailure(null)} />
          )}
        </ScrollContent>
      ) : (
        <KeyboardInset>
          <View style={[styles.browser, { marginBottom: insets.bottom }]}>
            <LoginView
              url={getLoginUrl(config)}
              shouldLoadUrl={shouldLoadUrl}
              onPageLoad={(url) =>
                setOrigin(findLoginOrigin(url, config) ?? url)
              }
              onLoadError={handleLoadError}
            />
            {origin === undefined && (
              <ActivityIndicator
                size="large"
                color={colors.accent}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        </KeyboardInset>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
});
