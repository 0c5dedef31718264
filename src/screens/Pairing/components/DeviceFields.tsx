import { isSameText, MAX_DEVICE_NAME_LENGTH } from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/Card';
import { FilterChip } from '../../../components/FilterChip';
import { SectionTitle } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { ToggleRow } from '../../../components/Toggle';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { joinParts } from '../../../utils/formatText';
import type {
  DeviceChoices,
  DevicePreset,
} from '../../../stores/servers/DevicePresetStore';
import type { PairingRequest } from '../../../types/messages';

const PRIORITY_OPTIONS = [
  { value: 'high', label: 'Wakes me' },
  { value: 'normal', label: 'Notifies me' },
] as const;

function describePreset({ type, name, muted, alertPriority }: DevicePreset) {
  const isQuiet = type === 'alarm' && alertPriority === 'normal';
  return joinParts(name, muted ? 'muted' : isQuiet && 'notifies');
}

interface DeviceFieldsProps {
  gameServer: PairingRequest['gameServer'];
  device: NonNullable<PairingRequest['device']>;
  choices: DeviceChoices;
  nameError: string | null;
  onChange: (changes: DeviceChoices) => void;
}

export const DeviceFields = observer(function DeviceFields({
  gameServer,
  device,
  choices,
  nameError,
  onChange,
}: DeviceFieldsProps) {
  const { pairings, servers } = useStores();
  const { name = '', alertPriority = 'high', muted = false } = choices;
  const server = servers.findPairedServer(gameServer);
  const presets = server
    ? pairings.devicePresets.getPresets(server.id, device.type)
    : [];
  const selectedPreset = presets.find((item) => isSameText(item.name, name));
  return (
    <>
      {presets.length > 0 && (
        <View>
          <SectionTitle title="As in the last wipe" />
          <View role="radiogroup" aria-label="Last wipe" style={styles.chips}>
            {presets.map((preset) => (
              <FilterChip
                key={preset.name}
                label={describePreset(preset)}
                isSelected={preset === selectedPreset}
                onPress={() => onChange(preset)}
              />
            ))}
          </View>
        </View>
      )}
      <TextField
        label="Name (optional)"
        placeholder={device.name}
        maxCharacterCount={MAX_DEVICE_NAME_LENGTH}
        value={name}
        errorMessage={nameError}
        onChangeText={(text) => onChange({ name: text })}
      />
      {device.type === 'alarm' && (
        <SegmentedControl
          label="When it trips"
          options={PRIORITY_OPTIONS}
          value={alertPriority}
          onValueChange={(value) =>
            onChange({ alertPriority: value, muted: false })
          }
        />
      )}
      {(muted || selectedPreset?.muted) && (
        <ListCard>
          <ToggleRow
            title="Muted"
            subtitle="It only goes to History"
            value={muted}
            onValueChange={(value) => onChange({ muted: value })}
          />
        </ListCard>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
