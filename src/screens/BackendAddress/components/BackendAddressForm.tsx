import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Confirmation } from '../../../components/Confirmation';
import { EmptyState } from '../../../components/EmptyState';
import { StackHeader } from '../../../components/Header';
import { Hint } from '../../../components/Hint';
import { ScrollScreen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useScreenDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsMounted } from '../../../hooks/useIsMounted';
import { useSignupRequest } from '../../../hooks/useSignupRequest';
import { useAppStore } from '../../../hooks/useStores';
import {
  formatBackendUrl,
  parseBackendUrl,
} from '../../../services/api/backendUrl';
import { findInvitation } from '../../../services/api/inviteLinks';
import { verifyBackend } from '../../../services/api/verifyBackend';
import { describeBackendChange } from '../describeBackendChange';

const PROBLEM_MESSAGES = {
  empty: 'Enter an address, or paste an invite link.',
  invalid: "That isn't an address. Type it like raids.example.com.",
  insecure: 'Breachbell only connects securely. Start it with https://.',
};

interface BackendAddressFormProps {
  title: string;
  closesWhenSaved?: boolean;
}

export const BackendAddressForm = observer(function BackendAddressForm({
  title,
  closesWhenSaved = false,
}: BackendAddressFormProps) {
  const app = useAppStore();
  const { config, scheduler } = app.services;
  const currentUrl = app.signIn.backendUrl;
  const isMounted = useIsMounted();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const [unconfirmedUrl, setUnconfirmedUrl] = useState<string | null>(null);
  const { runSignupRequest, isPending, errorMessage, signupKeySheet } =
    useSignupRequest();
  const { backendUrl, problem } = parseBackendUrl(text, config);
  const { discardSheet, closeSavedForm } = useScreenDiscardGuard(
    text.trim() !== '',
  );
  const onSaved = closesWhenSaved ? closeSavedForm : null;
  const fieldError = problem ? PROBLEM_MESSAGES[problem] : errorMessage;

  async function changeBackend(url: string): Promise<void> {
    await app.changeBackend(url);
    onSaved?.();
  }

  async function verifyAddress(url: string): Promise<void> {
    await verifyBackend(url, scheduler);
    if (!isMounted()) {
      return;
    }
    if (url === currentUrl) {
      onSaved?.();
    } else if (app.account && currentUrl) {
      setUnconfirmedUrl(url);
    } else {
      await changeBackend(url);
    }
  }

  function submitAddress(): void {
    const invitation = findInvitation(text, config);
    Keyboard.dismiss();
    if (invitation) {
      app.ui.setInvitation(invitation);
      return;
    }
    setSubmittedText(text);
    if (backendUrl) {
      void runSignupRequest({
        backendUrl,
        send: () => verifyAddress(backendUrl),
      });
    }
  }

  function confirmChange(url: string): void {
    setUnconfirmedUrl(null);
    void runSignupRequest({ backendUrl: url, send: () => changeBackend(url) });
  }

  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <EmptyState
        icon="server-outline"
        title="Which service do you use?"
        message={
          currentUrl
            ? `You use ${formatBackendUrl(currentUrl)} now. A squad shares one service.`
            : 'Each group runs its own. Ask whoever set it up, or paste your invite link.'
        }
      />
      <TextField
        label="Address or invite link"
        placeholder="raids.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        errorMessage={text === submittedText ? fieldError : null}
        onChangeText={setText}
        onSubmitEditing={submitAddress}
      />
      <Hint text="Use a service only if you trust whoever runs it. It sees your servers and alarms, but never your Steam login." />
      <View style={styles.actions}>
        <Button label="Continue" isBusy={isPending} onPress={submitAddress} />
      </View>
      <BottomSheet onClose={() => setUnconfirmedUrl(null)}>
        {unconfirmedUrl && currentUrl && (
          <Confirmation
            title={`Move to ${formatBackendUrl(unconfirmedUrl)}?`}
            message={describeBackendChange(currentUrl)}
            confirmLabel="Move"
            onConfirm={() => confirmChange(unconfirmedUrl)}
            onCancel={() => setUnconfirmedUrl(null)}
          />
        )}
      </BottomSheet>
      {signupKeySheet}
      {discardSheet}
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({ actions: { marginTop: 'auto' } });
