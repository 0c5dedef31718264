import { useAlarmSettings } from '../hooks/useAlarmSettings';
import { useClock } from '../hooks/useClock';
import { formatShortTime } from '../utils/formatTime';
import { Banner } from './Banner';
import type { AlarmSource } from '../types/device';

export function MutedBanner({ device }: { device: AlarmSource }) {
  const { unmuteSource } = useAlarmSettings();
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
        onPress: () => unmuteSource(device),
      }}
    />
  );
}
