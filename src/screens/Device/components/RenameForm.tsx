import { deviceNameSchema, MAX_DEVICE_NAME_LENGTH } from '@breachbell/domain';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { TextField } from '../../../components/TextField';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { getFieldError } from '../../../utils/formatText';
import type { Device } from '../../../types/device';

interface RenameFormProps {
  device: Device;
  name: string;
  onNameChange: (name: string) => void;
  onClose: () => void;
}

export function RenameForm({
  device,
  name,
  onNameChange,
  onClose,
}: RenameFormProps) {
  const { devices } = useStores();
  const errorMessage = getFieldError(deviceNameSchema, name, 'name');

  function saveName(): void {
    if (errorMessage === null) {
      devices.updateAndUploadDevice(device.id, {
        name: deviceNameSchema.parse(name),
      });
      onClose();
    }
  }

  return (
    <>
      <Typography role="heading" variant="heading">
        Rename device
      </Typography>
      <TextField
        label="Name"
        value={name}
        maxCharacterCount={MAX_DEVICE_NAME_LENGTH}
        errorMessage={errorMessage}
        selectTextOnFocus
        onChangeText={onNameChange}
        onSubmitEditing={saveName}
      />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Save" onPress={saveName} />
      </ButtonRow>
    </>
  );
}
