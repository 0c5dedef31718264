import { useState } from 'react';
import { BottomSheet } from '../components/BottomSheet';
import { SignupKeyForm } from '../components/SignupKeyForm';
import { convertToBackendError } from '../services/api/BackendError';
import { useSheetDiscardGuard } from './useDiscardGuard';
import { usePendingAccount } from './usePendingAccount';
import { useRequest } from './useRequest';

interface SignupRequest {
  backendUrl: string;
  send: () => Promise<unknown>;
}

/**
 * Like `useRequest`, for a request that may create an account. If the backend
 * requires its key, `signupKeySheet` asks for it and then repeats the request.
 */
export function useSignupRequest() {
  const pendingAccount = usePendingAccount();
  const { runRequest, isPending, errorMessage } = useRequest();
  const [blockedRequest, setBlockedRequest] = useState<SignupRequest | null>(
    null,
  );
  const [keyText, setKeyText] = useState('');
  const { requestClose, discardConfirmation } = useSheetDiscardGuard(
    keyText.trim() !== '',
    cancelSignup,
  );

  function cancelSignup(): void {
    pendingAccount.discardAccount();
    setBlockedRequest(null);
  }

  function runSignupRequest(request: SignupRequest): Promise<void> {
    return runRequest(() =>
      request.send().catch((error: unknown) => {
        if (convertToBackendError(error).code !== 'signupKeyRequired') {
          throw error;
        }
        setKeyText('');
        setBlockedRequest(request);
      }),
    );
  }

  return {
    runSignupRequest,
    isPending,
    errorMessage,
    signupKeySheet: (
      <BottomSheet onClose={requestClose}>
        {blockedRequest &&
          (discardConfirmation ?? (
            <SignupKeyForm
              backendUrl={blockedRequest.backendUrl}
              text={keyText}
              onTextChange={setKeyText}
              onCancel={cancelSignup}
              onAccepted={() => {
                setBlockedRequest(null);
                void runSignupRequest(blockedRequest);
              }}
            />
          ))}
      </BottomSheet>
    ),
  };
}
