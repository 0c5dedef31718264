import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@breachbell/domain';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { TextField } from '../../../components/TextField';
import { Typography } from '../../../components/Typography';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';
import { getFieldError } from '../../../utils/formatText';

interface DisplayNameFormProps {
  name: string;
  onNameChange: (name: string) => void;
  onClose: () => void;
}

export function DisplayNameForm({
  name,
  onNameChange,
  onClose,
}: DisplayNameFormProps) {
  const { squad } = useStores();
  const { runRequest, isPending, errorMessage } = useRequest();
  const fieldError = getFieldError(displayNameSchema, name, 'name');

  async function saveName(): Promise<void> {
    if (fieldError === null) {
      await squad.updateOwnMember({ displayName: name });
      onClose();
    }
  }

  return (
    <>
      <Typography role="heading" variant="heading">
        Change your name
      </Typography>
      <TextField
        label="Your name"
        value={name}
        maxCharacterCount={MAX_DISPLAY_NAME_LENGTH}
        errorMessage={fieldError ?? errorMessage}
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={onNameChange}
        onSubmitEditing={() => runRequest(saveName)}
      />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button
          label="Save"
          isBusy={isPending}
          onPress={() => runRequest(saveName)}
        />
      </ButtonRow>
    </>
  );
}
