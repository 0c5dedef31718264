import { useNavigation, useRoute } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/Card';
import { ConfirmedActionRow } from '../../components/ConfirmedActionRow';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useClock } from '../../hooks/useClock';
import { useSheetDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStores } from '../../hooks/useStores';
import { removeDevice } from '../../stores/servers/serverActions';
import { isBeforeWipe } from '../../utils/isBeforeWipe';
import { describeDevice } from '../Devices/describeDevice';
import { DefenceSection } from './components/DefenceSection';
import { MuteSection } from './components/MuteSection';
import { PrioritySection } from './components/PrioritySection';
import { RenameForm } from './components/RenameForm';
import { SharedTitleBanner } from './components/SharedTitleBanner';
import type { ScreenProps } from '../../navigation/routes';
import type { ServerProps } from '../../navigation/withServer';

export const DeviceScreen = observer(function DeviceScreen({
  server,
}: ServerProps) {
  const stores = useStores();
  const navigation = useNavigation();
  const clock = useClock();
  const { deviceId } = useRoute<ScreenProps<'Device'>['route']>().params;
  // Held here, because the sheet unmounts while the Raid screen is in front.
  const [nameDraft, setNameDraft] = useState<string | null>(null);
  const closeSheet = () => setNameDraft(null);
  const device = stores.devices.findDevice(deviceId);
  const { requestClose, discardConfirmation } = useSheetDiscardGuard(
    nameDraft !== device?.name,
    closeSheet,
  );
  if (!device) {
    return (
      <ScrollScreen
        header={<StackHeader title="Device" subtitle={server.name} />}
      >
        <EmptyState
          icon="hardware-chip-outline"
          title="This device is gone."
          message="It was removed, or cleared after a wipe. You can pair it again in the game."
        />
      </ScrollScreen>
    );
  }
  const isWiped = isBeforeWipe(device.pairedAt, server);
  const state = isWiped
    ? 'From the last wipe'
    : describeDevice(stores.deviceMonitor.getDisplayedDevice(device), clock);

  return (
    <ScrollScreen header={<StackHeader title={device.name} subtitle={state} />}>
      {!isWiped && device.type === 'alarm' && (
        <>
          <SharedTitleBanner device={device} />
          <PrioritySection device={device} />
        </>
      )}
      {!isWiped && device.type === 'switch' && (
        <DefenceSection device={device} />
      )}
      {!isWiped && <MuteSection device={device} />}
      <Section title="Device">
        <ListCard>
          {!isWiped && (
            <LinkRow
              leading={<IconTile icon="pencil-outline" />}
              title="Rename"
              onPress={() => setNameDraft(device.name)}
            />
          )}
          <ConfirmedActionRow
            icon="trash-outline"
            label="Remove device"
            isDestructive
            title={`Remove ${device.name}?`}
            message={
              device.type === 'alarm' && !isWiped
                ? 'If it still trips, it only goes to History while the server is live. Without a live connection it may ring. You can pair it again in the game.'
                : 'You can pair it again in the game.'
            }
            confirmLabel="Remove"

            onConfirm={() => {
              navigation.goBack();
              removeDevice(stores, server, device);
            }}
          />
        </ListCard>
      </Section>
      <BottomSheet onClose={requestClose}>
        {nameDraft !== null &&
          (discardConfirmation ?? (
            <RenameForm
              device={device}
              name={nameDraft}
              onNameChange={setNameDraft}
              onClose={closeSheet}
            />
          ))}
      </BottomSheet>
    </ScrollScreen>
  );
});
