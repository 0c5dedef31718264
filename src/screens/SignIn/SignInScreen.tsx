import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSignupRequest } from '../../hooks/useSignupRequest';
import { useAppStore } from '../../hooks/useStores';
import { BackendAddressForm } from '../BackendAddress/components/BackendAddressForm';
import { LoginBrowser } from './components/LoginBrowser';
import { SignInChoices } from './components/SignInChoices';
import { SignInConfirmation } from './components/SignInConfirmation';
import type { SignInChoice } from './components/SignInChoices';
import type { GameLogin } from '../../types/user';

export const SignInScreen = observer(function SignInScreen() {
  const { backendUrl } = useAppStore().signIn;
  return backendUrl === null ? (
    <BackendAddressForm title="Sign in" />
  ) : (
    <SignInSteps backendUrl={backendUrl} />
  );
});

function SignInSteps({ backendUrl }: { backendUrl: string }) {
  const app = useAppStore();
  const closeScreen = useCloseScreen();
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);
  const [unconfirmedLogin, setUnconfirmedLogin] = useState<GameLogin | null>(
    null,
  );
  const { runSignupRequest, isPending, errorMessage, signupKeySheet } =
    useSignupRequest();
  const consequences =
    unconfirmedLogin && app.signIn.getConsequences(unconfirmedLogin);

  async function openBrowser() {
    await app.prepareSignIn();
    setIsBrowserOpen(true);
  }

  async function completeSignIn(login: GameLogin | null) {
    const previousUserId = app.account?.userId;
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

  function confirmLogin(login: GameLogin): void {
    setUnconfirmedLogin(null);
    void runSignupRequest({ backendUrl, send: () => completeSignIn(login) });
  }

  function handleLogin(login: GameLogin): void {
    setIsBrowserOpen(false);
    if (app.signIn.getConsequences(login)) {
      setUnconfirmedLogin(login);
    } else {
      confirmLogin(login);
    }
  }

  const choiceActions: Record<SignInChoice, () => Promise<void>> = {
    notificationListener: openListenerSetup,
    steam: openBrowser,
    withoutSteam: () => completeSignIn(null),
  };

  if (isBrowserOpen) {
    return <LoginBrowser onLogin={handleLogin} />;
  }
  return (
    <>
      <SignInChoices
        backendUrl={backendUrl}
        isPending={isPending}
        errorMessage={errorMessage}
        onChoose={(choice) =>
          runSignupRequest({ backendUrl, send: choiceActions[choice] })
        }
      />
      <BottomSheet onClose={() => setUnconfirmedLogin(null)}>
        {consequences && (
          <SignInConfirmation
            consequences={consequences}
            onConfirm={() => confirmLogin(unconfirmedLogin)}
            onCancel={() => setUnconfirmedLogin(null)}
          />
        )}
      </BottomSheet>
      {signupKeySheet}
    </>
  );
}
