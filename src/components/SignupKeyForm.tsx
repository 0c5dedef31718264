import { MAX_SIGNUP_KEY_LENGTH, normalizeText } from '@breachbell/domain';
import { useRequest } from '../hooks/useRequest';
import { useAppStore } from '../hooks/useStores';
import { BackendError } from '../services/api/BackendError';
import { formatBackendUrl } from '../services/api/backendUrl';
import { findInvitation } from '../services/api/inviteLinks';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { TextField } from './TextField';
import { Typography } from './Typography';

interface SignupKeyFormProps {
  backendUrl: string;
  text: string;
  onTextChange: (text: string) => void;
  /** Called once the pending account exists. */
  onAccepted: () => void;
  onCancel: () => void;
}

/** Sheet content that asks for the key of a private backend. */
export function SignupKeyForm({
  backendUrl,
  text,
  onTextChange,
  onAccepted,
  onCancel,
}: SignupKeyFormProps) {
  const { pendingAccount, services } = useAppStore();
  const { runRequest, isPending, errorMessage } = useRequest();

  async function submitKey(): Promise<void> {
    const signupKey =
      findInvitation(text, services.config)?.inviteCode ?? normalizeText(text);
    if (signupKey.length > MAX_SIGNUP_KEY_LENGTH) {
      throw new BackendError('signupKeyRequired');
    }
    await pendingAccount.prepareAccount(backendUrl, signupKey);
    onAccepted();
  }

  return (
    <>
      <Typography role="heading" variant="heading">
        This service is private
      </Typography>
      <Typography color="textSecondary">
        Ask whoever runs {formatBackendUrl(backendUrl)} for its key. A squad's
        invite works too.
      </Typography>
      <TextField
        label="Key or invite code"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        errorMessage={errorMessage}
        onChangeText={onTextChange}
        onSubmitEditing={() => runRequest(submitKey)}
      />
      <ButtonRow>
        <Button label="Not now" variant="secondary" onPress={onCancel} />
        <Button
          label="Use key"
          isBusy={isPending}
          onPress={() => runRequest(submitKey)}
        />
      </ButtonRow>
    </>
  );
}
