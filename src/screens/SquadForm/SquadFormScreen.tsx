import {
  displayNameSchema,
  inviteCodeSchema,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_SQUAD_NAME_LENGTH,
  squadNameSchema,
} from '@breachbell/domain';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { SharedServerPicker } from '../../components/SharedServerList';
import { SquadVisibilityBanner } from '../../components/SquadVisibilityBanner';
import { TextField } from '../../components/TextField';
import { useScreenDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import {
  extractInviteCode,
  findInvitation,
} from '../../services/api/inviteLinks';
import { getFieldError } from '../../utils/formatText';
import type { ScreenProps } from '../../navigation/routes';

export function SquadFormScreen({ route }: ScreenProps<'SquadForm'>) {
  const { squad, api, services, ui } = useStores();
  const isJoining = route.params.mode === 'join';
  const [name, setName] = useState('');
  const [inviteCode, setInviteCode] = useState('');
  const [displayName, setDisplayName] = useState('');
  const [privateServerIds, setPrivateServerIds] = useState<string[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { runRequest, isPending, errorMessage } = useRequest();
  const { discardSheet, closeSavedForm } = useScreenDiscardGuard(
    name + inviteCode + displayName !== '' || privateServerIds.length > 0,
  );
  const squadError = isJoining
    ? getFieldError(inviteCodeSchema, inviteCode, 'code')
    : getFieldError(squadNameSchema, name, 'squad name');
  const displayNameError = getFieldError(
    displayNameSchema,
    displayName,
    'name',
  );

  function changeInviteCode(text: string): void {
    const invitation = findInvitation(text, services.config);
    if (invitation && invitation.backendUrl !== api.backendUrl) {
      ui.setInvitation(invitation);
    } else {
      setInviteCode(extractInviteCode(text));
    }
  }

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (squadError || displayNameError) {
      return;
    }
    squad.shareServersExcept(privateServerIds);
    await (isJoining
      ? squad.joinSquad({ inviteCode, displayName })
      : squad.createSquad({ name, displayName }));
    closeSavedForm();
  }

  return (
    <ScrollScreen
      header={
        <StackHeader title={isJoining ? 'Join a squad' : 'Create a squad'} />
      }
    >
      {isJoining ? (
        <TextField
          label="Invite code"
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoCorrect={false}
          value={inviteCode}
          errorMessage={isSubmitted ? squadError : null}
          onChangeText={changeInviteCode}
        />
      ) : (
        <TextField
          label="Squad name"
          maxCharacterCount={MAX_SQUAD_NAME_LENGTH}
          value={name}
          errorMessage={isSubmitted ? squadError : null}
          onChangeText={setName}
        />
      )}
      <TextField
        label="Your name"
        placeholder="What your squad calls you"
        autoCorrect={false}
        maxCharacterCount={MAX_DISPLAY_NAME_LENGTH}
        value={displayName}
        errorMessage={isSubmitted ? displayNameError : null}
        onChangeText={setDisplayName}
      />
      <SharedServerPicker
        privateServerIds={privateServerIds}
        onChange={setPrivateServerIds}
      />
      <SquadVisibilityBanner />
      <ErrorBanner message={errorMessage} />
      <Button
        label={isJoining ? 'Join squad' : 'Create squad'}
        isBusy={isPending}
        onPress={() => runRequest(submitForm)}
      />
      {discardSheet}
    </ScrollScreen>
  );
}
