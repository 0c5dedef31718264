import { observer } from 'mobx-react-lite';
import { CachedDataBanner } from '../../components/CachedDataBanner';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Hint } from '../../components/Hint';
import { PairingCheckButton } from '../../components/PairingCheckButton';
import { PairingRequiredNotice } from '../../components/PairingRequiredNotice';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ALARM_PAIRING_STEPS, StepList } from '../../components/StepList';
import { WipeBanner } from '../../components/WipeBanner';
import { useCachedServerData } from '../../hooks/useServerData';
import { useStores } from '../../hooks/useStores';
import { hasCredentials } from '../../types/server';
import { joinParts } from '../../utils/formatText';
import { AlarmRow } from './components/AlarmRow';
import { WipedDeviceRow } from './components/DeviceLinkRow';
import { StorageRow } from './components/StorageRow';
import { SwitchRow } from './components/SwitchRow';
import { TitleAlarmSection } from './components/TitleAlarmSection';
import type { ServerProps } from '../../navigation/withServer';

const DEVICE_SECTIONS = [
  { type: 'alarm', title: 'Alarms', Row: AlarmRow },
  { type: 'switch', title: 'Switches', Row: SwitchRow },
  { type: 'storage', title: 'Storage monitors', Row: StorageRow },
] as const;

export const DevicesScreen = observer(function DevicesScreen({
  server,
}: ServerProps) {
  const { devices, deviceMonitor, titleAlarms, connections, serverInfo } =
    useStores();
  const isLive = connections.isLive(server);
  const activeDevices = devices
    .getActiveDevices(server.id)
    .map((device) => deviceMonitor.getDisplayedDevice(device));
  const sections = [
    ...DEVICE_SECTIONS.map(({ type, title, Row }) => ({
      title,
      Row,
      items: activeDevices.filter((device) => device.type === type),
    })),
    {
      title: 'From the last wipe',
      Row: WipedDeviceRow,
      items: devices.getWipedDevices(server.id),
    },
  ].filter(({ items }) => items.length > 0);
  useCachedServerData(server.id);

  return (
    <ScrollScreen
      header={
        <StackHeader
          title="Devices"
          subtitle={joinParts(server.name, isLive && 'updating live')}
        />
      }
    >
      {hasCredentials(server) && (
        <CachedDataBanner
          server={server}
          updatedAt={serverInfo.findInfo(server.id)?.updatedAt}
        />
      )}
      {server.hasWipeNotice && <WipeBanner server={server} />}
      {sections.map(({ title, Row, items }) => (
        <Section key={title} title={title}>
          <ListCard>
            {items.map((device) => (
              <Row key={device.id} device={device} isLive={isLive} />
            ))}
          </ListCard>
        </Section>
      ))}
      <TitleAlarmSection serverId={server.id} />
      {!hasCredentials(server) ? (
        <PairingRequiredNotice subject="Switches and monitors" />
      ) : sections.length > 0 || titleAlarms.getAlarms(server.id).length > 0 ? (
        <Hint text="To add a device, hold E on it in the game with a wire tool in hand and choose Pair." />
      ) : (
        <>
          <EmptyState
            icon="hardware-chip-outline"
            title="No devices yet."
            message="Pair a Smart Alarm to get raid alerts. Smart Switches and Storage Monitors pair the same way."
          />
          <StepList steps={ALARM_PAIRING_STEPS} />
        </>
      )}
      <PairingCheckButton />
    </ScrollScreen>
  );
});
