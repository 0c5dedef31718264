import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Toast } from './src/components/Toast';
import { AppStoreContext } from './src/hooks/useStores';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { useInvitationLinks } from './src/navigation/useInvitationLinks';
import {
  KeychainErrorScreen,
  RenderErrorScreen,
} from './src/screens/Recovery/RecoveryScreen';
import { ThemeContext, THEMES } from './src/theme';
import type { AppStore } from './src/stores/AppStore';

export default observer(function App({ app }: { app: AppStore }) {
  const { account, loadStatus } = app;
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preference = app.themePreference.value;
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  useInvitationLinks(app);

  useEffect(() => {
    if (loadStatus !== 'loading') {
      app.services.system.hideSplashScreen();
    }
  }, [app, loadStatus]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppStoreContext value={app}>
          <ThemeContext value={theme}>
            <ErrorBoundary FallbackComponent={RenderErrorScreen}>
              {loadStatus === 'keychainUnavailable' && <KeychainErrorScreen />}
              {loadStatus === 'loaded' && (
                <NavigationRoot key={account?.userId} account={account} />
              )}
              <Toast />
            </ErrorBoundary>
          </ThemeContext>
        </AppStoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});
