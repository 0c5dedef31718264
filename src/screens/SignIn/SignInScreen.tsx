import { useEffect, useState } from 'react';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useRequest } from '../../hooks/useRequest';
import { useAppStore } from '../../hooks/useStores';
import { LoginBrowser } from './components/LoginBrowser';
import { SignInChoices } from './components/SignInChoices';
import type { SignInChoice } from './components/SignInChoices';
import type { GameLogin } from '../../types/user';

export function SignInScreen() {
  const app = useAppStore();
  const closeScreen = useCloseScreen();
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);
  const { runRequest, isPending, errorMessage } = useRequest();

  useEffect(() => () => app.pendingAccount.discardAccount(), [app]);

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
      closeScreen();
    }
  }

  async function openListenerSetup() {
    if (app.needsAppAccount) {
      await completeSignIn(null);
    } else {
      closeScreen();
    }
    app.ui.setNavigationTarget({ type: 'notificationListener' });
  }

  const choiceActions: Record<SignInChoice, () => Promise<void>> = {
    notificationListener: openListenerSetup,
    steam: openBrowser,
    withoutSteam: () => completeSignIn(null),
  };

  return isBrowserOpen ? (
    <LoginBrowser
      onLogin={(login) => runRequest(() => completeSignIn(login))}
    />
  ) : (
    <SignInChoices
      isPending={isPending}
      errorMessage={errorMessage}
      onChoose={(choice) => runRequest(choiceActions[choice])}
    />
  );
}
