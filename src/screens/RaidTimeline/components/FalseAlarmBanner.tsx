import { isDeviceMuted } from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { MutedBanner } from '../../../components/MutedBanner';
import { useAlarmSettings } from '../../../hooks/useAlarmSettings';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { HOUR_MS } from '../../../utils/durations';
import type { Raid } from '../../../types/raid';

export const FalseAlarmBanner = observer(function FalseAlarmBanner({
  raid,
}: {
  raid: Raid;
}) {
  const { devices, titleAlarms } = useStores();
  const { muteSource } = useAlarmSettings();
  const { currentTime } = useClock();
  const { deviceId } = raid.lastAlarm;
  const device =
    devices.findDevice(deviceId) ?? titleAlarms.findAlarm(deviceId);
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
          onPress: () => muteSource(device, HOUR_MS),
        }
      }
    />
  );
});
