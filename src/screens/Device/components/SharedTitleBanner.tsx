import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { useStores } from '../../../hooks/useStores';
import { isDevice } from '../../../types/device';
import { formatCount, shortenName } from '../../../utils/formatText';
import type { AlarmSource } from '../../../types/device';

function describeOthers([first, ...others]: AlarmSource[]): string {
  return others.length === 0 && first && isDevice(first)
    ? `${shortenName(first.name)} has`
    : formatCount(others.length + 1, 'other alarm has', 'other alarms have');
}

export const SharedTitleBanner = observer(function SharedTitleBanner({
  device,
}: {
  device: AlarmSource;
}) {
  const { devices, titleAlarms } = useStores();
  const { id, serverId, alarmTitle } = device;
  const namesakes = [
    ...devices.getWorkingAlarms(serverId),
    ...titleAlarms.getAlarms(serverId),
  ].filter((alarm) => alarm.alarmTitle === alarmTitle);
  const others = namesakes.filter((alarm) => alarm.id !== id);
  if (
    alarmTitle === null ||
    others.length === 0 ||
    others.length === namesakes.length
  ) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      title="Shared title"
      message={`${describeOthers(others)} the title “${shortenName(alarmTitle)}” too. Without a live connection Breachbell can't tell them apart, so the loudest setting applies. Give each its own title in the game.`}
    />
  );
});
