import { isDeviceMuted } from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { MutedBanner } from '../../../components/MutedBanner';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { HOUR_MS } from '../../../utils/durations';
import type { Raid } from '../../../types/raid';

export const FalseAlarmBanner = observer(function FalseAlarmBanner({
  raid,
}: {
  raid: Raid;
}) {
  const { devices } = useStores();
  const { currentTime } = useClock();
  const device = devices.findDevice(raid.lastAlarm.deviceId);
  if (device && isDeviceMuted(device, currentTime)) {
    return <MutedBanner device={device} />;
  }
  return (
    <Banner
      tone="success"
      icon="checkmark-circle-outline"
      title="Closed as a false alarm"
      message={`If ${device?.name ?? 'the alarm'} trips again, it rings as a new raid.`}
      primaryAction={
        device && {
          label: 'Mute it for 1 hour',
          onPress: () => devices.muteDevice(device.id, HOUR_MS),
        }
      }
    />
  );
});
