import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@breachbell/domain';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Confirmation } from '../../../components/Confirmation';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { StackHeader } from '../../../components/Header';
import { Hint } from '../../../components/Hint';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ScrollScreen } from '../../../components/Screen';
import { SharedServerPicker } from '../../../components/SharedServerList';
import { TextField } from '../../../components/TextField';
import { useScreenDiscardGuard } from '../../../hooks/useDiscardGuard';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useAppStore } from '../../../hooks/useStores';
import { formatBackendUrl } from '../../../services/api/backendUrl';
import { SPACING } from '../../../theme';
import { getFieldError } from '../../../utils/formatText';
import { useInvitation } from '../useInvitation';
import type { Invitation } from '../../../services/api/inviteLinks';

export const InvitationForm = observer(function InvitationForm({
  invitation,
}: {
  invitation: Invitation;
}) {
  const { account } = useAppStore();
  const navigation = useNavigation();
  const pressGuard = usePressGuard();
  const [displayName, setDisplayName] = useState('');
  const [privateServerIds, setPrivateServerIds] = useState<string[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const { discardSheet, closeSavedForm } = useScreenDiscardGuard(
    displayName !== '',
  );
  const { confirmation, joinSquad, isPending, errorMessage } = useInvitation(
    invitation,
    closeSavedForm,
  );
  const nameError = getFieldError(displayNameSchema, displayName, 'name');

  function confirmJoin(): void {
    setIsConfirming(false);
    void joinSquad(displayName, privateServerIds);
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (nameError) {
      return;
    }
    Keyboard.dismiss();
    if (confirmation) {
      setIsConfirming(true);
    } else {
      confirmJoin();
    }
  }

  return (
    <ScrollScreen header={<StackHeader title="Join a squad" />}>
      <EmptyState
        icon="megaphone-outline"
        title="You're invited"
        message="Join, and the squad's alarms ring this phone. You don't need to sign in with Steam."
      />
      <ListCard>
        <ListRow
          leading={<IconTile icon="server-outline" />}
          title={formatBackendUrl(invitation.backendUrl)}
          subtitle="The service that this invite uses. Join only if you trust whoever runs it."
        />
      </ListCard>
      <TextField
        label="Your name"
        placeholder="What your squad calls you"
        autoCorrect={false}
        returnKeyType="join"
        maxCharacterCount={MAX_DISPLAY_NAME_LENGTH}
        value={displayName}
        errorMessage={isSubmitted ? nameError : null}
        onChangeText={setDisplayName}
        onSubmitEditing={submitForm}
      />
      {account && (
        <SharedServerPicker
          privateServerIds={privateServerIds}
          onChange={setPrivateServerIds}
        />
      )}
      <Hint text="The squad sees your name, whether your phone would ring, your answers and what you choose to share." />
      <ErrorBanner message={errorMessage} />
      <View style={[styles.actions, pressGuard]}>
        <Button label="Join squad" isBusy={isPending} onPress={submitForm} />
        <Button label="Cancel" variant="plain" onPress={navigation.goBack} />
      </View>
      <BottomSheet onClose={() => setIsConfirming(false)}>
        {isConfirming && confirmation && (
          <Confirmation
            {...confirmation}
            cancelLabel="Stay"
            onConfirm={confirmJoin}
            onCancel={() => setIsConfirming(false)}
          />
        )}
      </BottomSheet>
      {discardSheet}
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: 'auto' },
});
