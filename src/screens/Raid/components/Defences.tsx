import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ListCard } from '../../../components/Card';
import { LinkRow, ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { TextButton } from '../../../components/TextButton';
import { Toggle } from '../../../components/Toggle';
import { useStores } from '../../../hooks/useStores';
import { isDeviceUnavailable } from '../../../services/devices/deviceRules';
import type { Device } from '../../../types/device';
import type { Server } from '../../../types/server';

const DefenceRow = observer(function DefenceRow({
  device,
  isLive,
}: {
  device: Device;
  isLive: boolean;
}) {
  const { switches } = useStores();
  const isUnavailable = isDeviceUnavailable(device);
  const problem = isLive
    ? 'Not answering'
    : "Can't switch until the server is connected";
  const canSwitch = isLive && !isUnavailable;
  return (
    <ListRow
      title={device.name}
      isTitleTruncated
      subtitle={canSwitch ? undefined : problem}
      trailing={
        <Toggle
          label={device.name}
          value={switches.getValue(device)}
          isBusy={switches.isPending(device)}
          disabled={!canSwitch}
          onValueChange={(value) => switches.setValue(device, value)}
        />
      }
    />
  );
});

/** The pinned switches. Nothing here switches without a tap. */
export const Defences = observer(function Defences({
  server,
}: {
  server: Server;
}) {
  const { devices, switches, connections } = useStores();
  const navigation = useNavigation();
  const allSwitches = devices
    .getActiveDevices(server.id)
    .filter(({ type }) => type === 'switch');
  const pinnedSwitches = allSwitches.filter(({ isPinned }) => isPinned);
  const isLive = connections.getStatus(server).state === 'live';
  const offSwitches = pinnedSwitches.filter(
    (device) =>
      !isDeviceUnavailable(device) &&
      !switches.isPending(device) &&
      !switches.getValue(device),
  );
  if (allSwitches.length === 0) {
    return null;
  }
  return (
    <Section
      title="Defences"
      action={
        pinnedSwitches.length > 1 && (
          <TextButton
            label="Turn all on"
            disabled={!isLive || offSwitches.length === 0}
            onPress={() =>
              offSwitches.forEach((device) => switches.setValue(device, true))
            }
          />
        )
      }
    >
      <ListCard>
        {pinnedSwitches.map((device) => (
          <DefenceRow key={device.id} device={device} isLive={isLive} />
        ))}
        {pinnedSwitches.length === 0 && (
          <LinkRow
            title="Your switches"
            subtitle="Pin one to have it here during a raid"
            onPress={() =>
              navigation.navigate('Devices', { serverId: server.id })
            }
          />
        )}
      </ListCard>
    </Section>
  );
});
