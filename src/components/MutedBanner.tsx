import { useClock } from '../hooks/useClock';
import { useStores } from '../hooks/useStores';
import { formatShortTime } from '../utils/formatTime';
import { Banner } from './Banner';
import type { Device } from '../types/device';

export function MutedBanner({ device }: { device: Device }) {
  const { devices } = useStores();
  const clock = useClock();
  const { mutedUntil } = device;
  const end =
    mutedUntil === null ? 'you unmute it' : formatShortTime(mutedUntil, clock);
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={`Muted until ${end}`}
      message={`${device.name} only goes to History.`}
      inlineAction={{
        label: 'Unmute',
        onPress: () => devices.unmuteDevice(device.id),
      }}
    />
  );
}
