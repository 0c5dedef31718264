import { useEffect, useState } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { useAppStore } from '../../hooks/useStores';
import { LoginBrowser } from './components/LoginBrowser';
import { SignInNotice } from './components/SignInNotice';
import type { ScreenProps } from '../../navigation/routes';
import type { GameLogin } from '../../types/user';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const app = useAppStore();
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);
  const { runRequest, isPending, errorMessage } = useRequest();

  useEffect(() => () => app.session.discardPendingAccount(), [app]);

  async function openBrowser() {
    await app.prepareSignIn();
    setIsBrowserOpen(true);
  }

  async function completeSignIn(login: GameLogin | null) {
    const previousUserId = app.account?.userId;
    setIsBrowserOpen(false);
    await app.completeSignIn(login);
    // For another user, the whole navigator is replaced instead.
    if (app.account?.userId === previousUserId) {
      navigation.goBack();
    }
  }

  return isBrowserOpen ? (
    <LoginBrowser
      onLogin={(login) => runRequest(() => completeSignIn(login))}
    />
  ) : (
    <SignInNotice
      isPending={isPending}
      errorMessage={errorMessage}
      onContinue={() => runRequest(openBrowser)}
      onSkip={() => runRequest(() => completeSignIn(null))}
    />
  );
}
