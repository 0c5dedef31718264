import { isDeviceMuted } from '@breachbell/domain';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ActionRow } from '../../../components/ListRow';
import { MutedBanner } from '../../../components/MutedBanner';
import { Section } from '../../../components/Section';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { HOUR_MS } from '../../../utils/durations';
import type { Device } from '../../../types/device';

const MUTE_OPTIONS = [
  { title: 'Mute for 1 hour', icon: 'timer-outline', durationMs: HOUR_MS },
  { title: 'Mute for 8 hours', icon: 'moon-outline', durationMs: 8 * HOUR_MS },
  {
    title: 'Mute until I unmute it',
    icon: 'notifications-off-outline',
    durationMs: null,
  },
] as const;

export function MuteSection({ device }: { device: Device }) {
  const { devices } = useStores();
  const isMuted = isDeviceMuted(device, useClock().currentTime);
  return (
    <Section title="Mute">
      {isMuted ? (
        <MutedBanner device={device} />
      ) : (
        <ListCard>
          {MUTE_OPTIONS.map(({ title, icon, durationMs }) => (
            <ActionRow
              key={title}
              leading={<IconTile icon={icon} />}
              title={title}
              onPress={() => devices.muteDevice(device.id, durationMs)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
