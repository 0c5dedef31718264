import { Confirmation } from '../../../components/Confirmation';
import { describeBackendChange } from '../../BackendAddress/describeBackendChange';
import type { SignInConsequences } from '../../../stores/session/SignInStore';

const OTHER_PLAYER_MESSAGE =
  'You signed in with a different Steam account. Switching signs the current player out, and all their alerts stop. Their servers and History return when they sign in again.';

interface SignInConfirmationProps {
  consequences: SignInConsequences;
  onConfirm: () => void;
  onCancel: () => void;
}

export function SignInConfirmation({
  consequences: { isOtherPlayer, previousBackendUrl },
  ...handlers
}: SignInConfirmationProps) {
  const messages = [
    isOtherPlayer && OTHER_PLAYER_MESSAGE,
    previousBackendUrl &&
      `This Steam account used another service on this phone. ${describeBackendChange(previousBackendUrl)}`,
  ];
  return (
    <Confirmation
      title={isOtherPlayer ? 'Switch player?' : 'Move to this service?'}
      message={messages.filter(Boolean).join('\n\n')}
      confirmLabel={isOtherPlayer ? 'Switch' : 'Move'}
      cancelLabel={isOtherPlayer ? "Don't switch" : "Don't move"}
      {...handlers}
    />
  );
}
