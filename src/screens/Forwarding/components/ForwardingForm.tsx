import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Section } from '../../../components/Section';
import { StepList } from '../../../components/StepList';
import { TextField } from '../../../components/TextField';
import { useScreenDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';
import { convertToBackendError } from '../../../services/api/BackendError';
import type { BackendErrorCode } from '../../../services/api/BackendError';

const INVALID_URL_MESSAGE =
  'Paste one whole web address that starts with https://.';

const FIELD_ERRORS: Partial<Record<BackendErrorCode, string>> = {
  validationFailed: INVALID_URL_MESSAGE,
  payloadTooLarge: INVALID_URL_MESSAGE,
  addressNotAllowed:
    'That address is on a private network. Use one that works from the internet.',
};

const STEPS = [
  {
    title: 'Create a webhook address',
    subtitle: 'In your chat app, ntfy, Gotify or Home Assistant',
  },
  {
    title: 'Paste it above',
    subtitle: "It's stored encrypted, and not shown again",
  },
  { title: 'Send a test', subtitle: 'To see that it arrives' },
];

export function ForwardingForm() {
  const { forwarding, backendChannel } = useStores();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string | null>(null);
  const { runRequest, isPending, errorMessage } = useRequest();
  const url = text.trim();
  const { discardSheet } = useScreenDiscardGuard(url !== '');

  async function saveUrl(): Promise<void> {
    const { webhookUrl } = backendChannel;
    if (webhookUrl && url.startsWith(webhookUrl)) {
      setFieldError("That's your own alert link. Raids already reach it.");
      return;
    }
    try {
      await forwarding.saveUrl(url);
      Keyboard.dismiss();
    } catch (error) {
      const message = FIELD_ERRORS[convertToBackendError(error).code];
      if (!message) {
        throw error;
      }
      setFieldError(message);
    }
  }

  return (
    <>
      <TextField
        label="Address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        errorMessage={fieldError}
        onChangeText={(newText) => {
          setText(newText);
          setFieldError(null);
        }}
        onSubmitEditing={() => runRequest(saveUrl)}
      />
      <ErrorBanner message={errorMessage} />
      <Button
        label="Save address"
        isBusy={isPending}
        onPress={() => runRequest(saveUrl)}
      />
      <Section title="How to use it">
        <StepList steps={STEPS} />
      </Section>
      {discardSheet}
    </>
  );
}
