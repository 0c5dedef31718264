import { useIsMounted } from '../../hooks/useIsMounted';
import { usePendingAccount } from '../../hooks/usePendingAccount';
import { useRequest } from '../../hooks/useRequest';
import { useAppStore } from '../../hooks/useStores';
import { formatBackendUrl } from '../../services/api/backendUrl';
import { verifyBackend } from '../../services/api/verifyBackend';
import { describeBackendChange } from '../BackendAddress/describeBackendChange';
import type { Invitation } from '../../services/api/inviteLinks';
import type { AppStore } from '../../stores/AppStore';

/** Returns the question to ask if joining costs the backend or the squad. */
function getConfirmation({ account, signIn }: AppStore, backendUrl: string) {
  if (account && signIn.backendUrl && signIn.backendUrl !== backendUrl) {
    return {
      title: `Move to ${formatBackendUrl(backendUrl)}?`,
      message: describeBackendChange(signIn.backendUrl),
      confirmLabel: 'Move and join',
    };
  }
  const squad = account?.squad.squad;
  return (
    squad && {
      title: `Leave ${squad.name}?`,
      message:
        "You can be in one squad at a time. This squad's alarms stop ringing your phone, and yours stop ringing theirs.",
      confirmLabel: 'Leave and join',
    }
  );
}

/** Sends the invitation's backend nothing before `joinSquad` is called. */
export function useInvitation(invitation: Invitation, closeForm: () => void) {
  const app = useAppStore();
  const isMounted = useIsMounted();
  const { runRequest, isPending, errorMessage } = useRequest();
  const { backendUrl, inviteCode } = invitation;
  const confirmation = getConfirmation(app, backendUrl);
  usePendingAccount();

  async function sendJoin(displayName: string, privateServerIds: string[]) {
    const { account, signIn, services, ui } = app;
    await verifyBackend(backendUrl, services.scheduler);
    if (!isMounted()) {
      return;
    }
    if (account && !app.needsAppAccount && signIn.backendUrl === backendUrl) {
      const shouldLeaveSquad = Boolean(confirmation);
      await account.squad.joinSquad({
        inviteCode,
        displayName,
        shouldLeaveSquad,
      });
    } else {
      await app.joinWithNewAccount(invitation, displayName);
    }
    app.account?.squad.shareServersExcept(privateServerIds);
    // On a new phone, the sign-in has replaced the whole navigator.
    if (account) {
      closeForm();
    }
    ui.showToast("You've joined the squad");
  }

  return {
    confirmation,
    isPending,
    errorMessage,
    joinSquad: (displayName: string, privateServerIds: string[]) =>
      runRequest(() => sendJoin(displayName, privateServerIds)),
  };
}
